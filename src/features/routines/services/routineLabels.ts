import { getOpenArchivePeriod } from '@domain/animals';
import type { DateString } from '@domain/dates';
import type { GroupRecords } from '@domain/groupRecords';
import type { Animal } from '@domain/records';
import type { RecurrenceRule } from '@domain/recurrence';
import { isPausedOn, listNextDates } from '@domain/recurrence';
import type { SummaryFormat } from '@domain/routineSummary';
import { describeSchedule } from '@domain/routineSummary';
import type { RoutineDetails } from '@domain/schedule';
import type { Tone } from '@/constants';
import {
  formatDate,
  formatRelativeDay,
  formatShortWeekday,
  formatTime,
  getWeekdayDate,
  listWeekdays,
} from '@/utils/dateFormat';
import { preventLineBreaks } from '@/utils/preventLineBreaks';

const NEXT_DATE_COUNT = 3;

export const DEVICE_SUMMARY_FORMAT: SummaryFormat = {
  formatTime,
  formatWeekday: (weekday) => formatShortWeekday(getWeekdayDate(weekday)),
  weekdayOrder: listWeekdays(),
};

export function describeRoutineSchedule({ routine, latestRevision }: RoutineDetails): string {
  return describeSchedule(latestRevision, routine.startDate, DEVICE_SUMMARY_FORMAT);
}

/** The animals with an open assignment, archived ones included. */
export function listAssignedAnimals(records: GroupRecords, { assignments }: RoutineDetails): Animal[] {
  return assignments.flatMap(
    ({ animalId, endDate }) => (endDate === null && records.animals.get(animalId)) || [],
  );
}

export function listActiveAssignedAnimals(records: GroupRecords, details: RoutineDetails): Animal[] {
  return listAssignedAnimals(records, details).filter(({ id }) => !getOpenArchivePeriod(records, id));
}

export function hasRoutineEnded({ latestRevision }: RoutineDetails, today: DateString): boolean {
  return latestRevision.endDate !== null && latestRevision.endDate < today;
}

/** Why the routine has nothing due, or null while it runs. */
export function getInactiveStatus(
  records: GroupRecords,
  details: RoutineDetails,
  today: DateString,
): { label: string; tone: Tone } | null {
  const { latestRevision, routine } = details;
  if (hasRoutineEnded(details, today)) return { label: 'Ended', tone: 'neutral' };
  if (isPausedOn(latestRevision, today)) {
    return {
      label: latestRevision.resumeDate
        ? `Paused until ${formatDate(latestRevision.resumeDate, today)}`
        : 'Paused',
      tone: 'warning',
    };
  }
  if (listAssignedAnimals(records, details).length === 0) return { label: 'No animals', tone: 'neutral' };
  if (listActiveAssignedAnimals(records, details).length === 0)
    return { label: 'All animals archived', tone: 'neutral' };
  return routine.startDate > today
    ? { label: `Starts ${formatDate(routine.startDate, today)}`, tone: 'action' }
    : null;
}

/** "Next: today, Fri 15 Jan, Mon 18 Jan", or why there is no next date. */
export function describeNextDates(rule: RecurrenceRule, startDate: DateString, today: DateString): string {
  const nextDates = listNextDates(rule, startDate, today, NEXT_DATE_COUNT).map((date) =>
    preventLineBreaks(formatRelativeDay(date, today)),
  );
  if (nextDates.length > 0) return `Next: ${nextDates.join(', ')}`;
  return isPausedOn(rule, today) ? 'Paused, so nothing is due.' : 'No more dates before its end.';
}
