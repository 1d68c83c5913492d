import { sumBy } from './collections.ts';
import type { DateString } from './dates.ts';
import { addDays, listDates } from './dates.ts';
import type { GroupRecords } from './groupRecords.ts';
import { listByAnimal, listRecentCompletions } from './groupRecords.ts';
import { OVERDUE_WINDOW_DAYS } from './limits.ts';
import { isParticipatingOn } from './participants.ts';
import { isScheduledOn } from './recurrence.ts';
import type { RoutineDetails } from './schedule.ts';
import { getRevisionOn } from './schedule.ts';

/** `open` is today with a time slot still to do. */
export type CareDayStatus = 'done' | 'skipped' | 'missed' | 'open' | 'notDue';
export type CareDay = { date: DateString; status: CareDayStatus };
/** `dueCount` leaves out today's open items. */
type CareRecord = { days: CareDay[]; doneCount: number; dueCount: number };

type DayCounts = { doneCount: number; skippedCount: number; openCount: number };

function getDayStatus({ doneCount, skippedCount, openCount }: DayCounts, isToday: boolean): CareDayStatus {
  if (openCount > 0) return isToday ? 'open' : 'missed';
  if (skippedCount > 0) return 'skipped';
  return doneCount > 0 ? 'done' : 'notDue';
}

/** One animal's last 30 days on one routine. A day takes the status of its worst time slot. */
export function getCareRecord(
  records: GroupRecords,
  { routine, revisions, assignments }: RoutineDetails,
  animalId: string,
  today: DateString,
): CareRecord {
  const participant = {
    assignments: assignments.filter((assignment) => assignment.animalId === animalId),
    archivePeriods: listByAnimal(records.archivePeriods, animalId),
  };

  const routineCompletions = listRecentCompletions(records, animalId).filter(
    ({ routineId }) => routineId === routine.id,
  );
  const countedDays = listDates(addDays(today, 1 - OVERDUE_WINDOW_DAYS), today).map((date) => {
    const completions = routineCompletions.filter(({ dueDate }) => dueDate === date);
    const revision = getRevisionOn(revisions, date);
    const isDue =
      revision && isScheduledOn(revision, routine.startDate, date) && isParticipatingOn(participant, date);
    const openSlots = isDue
      ? revision.timeSlots.filter(({ id }) => !completions.some(({ timeSlotId }) => timeSlotId === id))
      : [];
    const doneCount = completions.filter(({ status }) => status === 'done').length;
    return { date, doneCount, skippedCount: completions.length - doneCount, openCount: openSlots.length };
  });

  return {
    days: countedDays.map((day) => ({ date: day.date, status: getDayStatus(day, day.date === today) })),
    doneCount: sumBy(countedDays, (day) => day.doneCount),
    dueCount: sumBy(
      countedDays,
      (day) => day.doneCount + day.skippedCount + (day.date === today ? 0 : day.openCount),
    ),
  };
}
