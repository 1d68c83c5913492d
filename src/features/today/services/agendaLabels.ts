import type { DateString, LocalTime } from '@domain/dates';
import { countDaysBetween, toMinuteOfDay } from '@domain/dates';
import type { Completion, TimeSlot } from '@domain/records';
import { formatCount, joinDetails } from '@domain/text';
import type { Tone } from '@/constants';
import type { LocalDay } from '@/services/device/ClockContext';
import { formatDate, formatRelativeDay, formatShortWeekday, formatTime } from '@/utils/dateFormat';
import { toDeviceLocalTime } from '@/utils/deviceTime';
import { preventLineBreaks } from '@/utils/preventLineBreaks';

import type { Occurrence } from './agendaTasks';

const DAYS_PER_WEEK = 7;

export type Lateness = { label: string; tone: Tone };

/** "1 day late" for an earlier date, "3 h late" from an hour past today's time, and null otherwise. */
export function getLateness(occurrence: Occurrence, now: LocalTime): Lateness | null {
  const dayCount = countDaysBetween(occurrence.dueDate, now.date);
  if (dayCount > 0) return { label: `${formatCount(dayCount, 'day')} late`, tone: 'danger' };
  if (dayCount < 0 || occurrence.kind === 'health') return null;
  const hourCount = Math.floor(
    (toMinuteOfDay(now.timeOfDay) - toMinuteOfDay(occurrence.timeSlot.timeOfDay)) / 60,
  );
  return hourCount >= 1 ? { label: `${hourCount} h late`, tone: 'warning' } : null;
}

/** "08:00" today, "Tue 08:00" within a week, "2 Jan 08:00" otherwise. Null for a health item. */
export function formatDueTime(occurrence: Occurrence, today: DateString): string | null {
  if (occurrence.kind === 'health') return null;
  const time = formatTime(occurrence.timeSlot.timeOfDay);
  if (occurrence.dueDate === today) return time;
  const isThisWeek = Math.abs(countDaysBetween(occurrence.dueDate, today)) < DAYS_PER_WEEK;
  return `${isThisWeek ? formatShortWeekday(occurrence.dueDate) : formatDate(occurrence.dueDate, today)} ${time}`;
}

/**
 * The subtitle of an open row. A late row's status no longer shows its time, so the subtitle does, and
 * `details` start a new line, which keeps a dose such as "2 units" together.
 */
export function formatOpenSubtitle(subject: string, lateTime: string | null, details: string): string {
  if (!lateTime) return joinDetails([subject, details]);
  return [joinDetails([subject, preventLineBreaks(lateTime)]), details].filter(Boolean).join('\n');
}

/** Adds the time to the title of a routine with several a day: "Insulin (07:00)". */
export function formatDoneTitle(occurrence: Occurrence): string {
  return occurrence.kind === 'routine' && occurrence.revision.timeSlots.length > 1
    ? `${occurrence.title} (${formatTime(occurrence.timeSlot.timeOfDay)})`
    : occurrence.title;
}

/** "Due today at 08:00", or "Due yesterday" without a `timeSlot`. */
export function formatDueDayAndTime(
  dueDate: DateString,
  timeSlot: TimeSlot | undefined,
  today: DateString,
): string {
  return `Due ${formatRelativeDay(dueDate, today)}${timeSlot ? ` at ${formatTime(timeSlot.timeOfDay)}` : ''}`;
}

/** "by Sam at 07:04" on `impliedDate`, and "by Sam yesterday at 19:10" on any other. */
export function formatAuthorAndTime(
  authorName: string,
  { completedAt }: Pick<Completion, 'completedAt'>,
  { today, timezone }: LocalDay,
  impliedDate = today,
): string {
  const { date, timeOfDay } = toDeviceLocalTime(completedAt, timezone);
  return [
    `by ${authorName}`,
    date !== impliedDate && formatRelativeDay(date, today),
    `at ${formatTime(timeOfDay)}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** "Done by Sam at 07:04 · 2 skipped", with the time of the latest of `completions`. */
export function describeCompletions(
  occurrence: Occurrence,
  completions: readonly Completion[],
  authorNames: string,
  localDay: LocalDay,
): string {
  const latest = completions.reduce((first, second) =>
    second.completedAt > first.completedAt ? second : first,
  );
  const impliedDate = occurrence.kind === 'routine' ? occurrence.dueDate : localDay.today;
  const authorAndTime = formatAuthorAndTime(authorNames, latest, localDay, impliedDate);
  const skippedCount = completions.filter(({ status }) => status === 'skipped').length;
  if (skippedCount === completions.length) return `Skipped ${authorAndTime}`;
  return joinDetails([`Done ${authorAndTime}`, skippedCount > 0 && `${skippedCount} skipped`]);
}
