import type { LocalTime } from '@domain/dates';
import { countDaysBetween } from '@domain/dates';
import { memoize } from '@domain/memoize';
import type { Shift } from '@domain/records';
import { capitalizeText, formatCount } from '@domain/text';
import type { LocalDay } from '@/services/device/ClockContext';
import { formatLongWeekday, formatRelativeDay, formatShortWeekday, formatTime } from '@/utils/dateFormat';
import { toDeviceLocalTime } from '@/utils/deviceTime';

/** Cached, because time zone conversion is slow on Hermes. */
export const getLocalPeriod = memoize(
  (shift: Shift, { timezone }: LocalDay): { start: LocalTime; end: LocalTime } => ({
    start: toDeviceLocalTime(shift.start, timezone),
    end: toDeviceLocalTime(shift.end, timezone),
  }),
);

/** "08:00–10:00", or "22:00–Sat 06:00" across midnight. */
export function formatTimeRange(shift: Shift, localDay: LocalDay): string {
  const { start, end } = getLocalPeriod(shift, localDay);
  const endWeekday = end.date === start.date ? '' : `${formatShortWeekday(end.date)} `;
  return `${formatTime(start.timeOfDay)}–${endWeekday}${formatTime(end.timeOfDay)}`;
}

/** "Today, 08:00–10:00", "Thursday, 08:00–10:00" within the coming week, or with the date. */
export function formatDayAndTimes(shift: Shift, localDay: LocalDay): string {
  const { date } = getLocalPeriod(shift, localDay).start;
  const dayOffset = countDaysBetween(localDay.today, date);
  const day =
    dayOffset > 1 && dayOffset < 7 ? formatLongWeekday(date) : formatRelativeDay(date, localDay.today);
  return `${capitalizeText(day)}, ${formatTimeRange(shift, localDay)}`;
}

/** Elapsed time, which differs from the wall-clock difference across a daylight saving change. */
export function formatDuration({ start, end }: Shift): string {
  const totalMinutes = Math.ceil((Date.parse(end) - Date.parse(start)) / 60_000);
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  return [hours && `${hours}\u00a0h`, minutes && `${minutes}\u00a0min`].filter(Boolean).join(' ');
}

export function formatStepProgress(checklistDone: readonly boolean[]): string {
  return `${checklistDone.filter(Boolean).length} of ${checklistDone.length} done`;
}

/** Neither a notification nor an e-mail is certain to arrive in time. */
export function describeChangeNotice(recipientCount: number): string {
  return `${formatCount(recipientCount, 'person', 'people')} will be sent a notification and an e-mail. These can be delayed, so at short notice, call them too.`;
}
