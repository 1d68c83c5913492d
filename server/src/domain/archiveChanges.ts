// The server stores the records that these functions build; the phone shows them while the write is queued.
import { getOpenArchivePeriod } from './animals.ts';
import { indexBy } from './collections.ts';
import type { DateString, Timestamp } from './dates.ts';
import { compareAscending, getLaterDate } from './dates.ts';
import type { GroupRecords } from './groupRecords.ts';
import { listByAnimal } from './groupRecords.ts';
import type { ArchivePeriod, ArchiveReason, RoutineAssignment } from './records/index.ts';

type PeriodRecords = Pick<GroupRecords, 'archivePeriods'>;
type ArchiveRecords = Pick<GroupRecords, 'archivePeriods' | 'routineAssignments'>;

export type ArchiveRequest = {
  periods: { id: string; animalId: string }[];
  date: DateString;
  reason?: ArchiveReason | null;
  note?: string;
};
export type UnarchiveRequest = { periodIds: string[]; date: DateString; endAssignmentIds?: string[] };
export type ReopenRequest = { periodIds: string[]; assignmentIds?: string[] };
export type ArchiveChanges = { archivePeriods: ArchivePeriod[]; routineAssignments: RoutineAssignment[] };

function comparePeriods(first: ArchivePeriod, second: ArchivePeriod): number {
  return (
    compareAscending(first.startDate, second.startDate) ||
    Number(first.endDate === null) - Number(second.endDate === null) ||
    compareAscending(first.endDate ?? '', second.endDate ?? '') ||
    compareAscending(first.createdAt, second.createdAt)
  );
}

/** Oldest first. */
function listPeriods(records: PeriodRecords, animalId: string): ArchivePeriod[] {
  return [...listByAnimal(records.archivePeriods, animalId)].sort(comparePeriods);
}

/** The date on which an active animal last left the archive. Its next period cannot start earlier. */
export function getLastReturnDate(records: PeriodRecords, animalId: string): DateString | undefined {
  return listPeriods(records, animalId).at(-1)?.endDate ?? undefined;
}

/** The inclusive bounds within which `period.startDate` can be corrected without an overlap. */
export function getStartDateRange(
  records: PeriodRecords,
  period: Pick<ArchivePeriod, 'id' | 'animalId' | 'endDate'>,
  today: DateString,
): { minimumDate: DateString | undefined; maximumDate: DateString } {
  const periods = listPeriods(records, period.animalId);
  const previousPeriod = periods[periods.findIndex(({ id }) => id === period.id) - 1];
  return { minimumDate: previousPeriod?.endDate ?? undefined, maximumDate: period.endDate ?? today };
}

/**
 * Opens one period for each animal that is active. A date before the animal's last return is raised
 * to it, because a phone that was offline cannot know of that return.
 */
export function buildOpenedPeriods(
  records: PeriodRecords,
  { periods, date, reason = null, note = '' }: ArchiveRequest,
  { userId, createdAt }: { userId: string; createdAt: Timestamp },
): ArchivePeriod[] {
  return periods
    .filter(({ id, animalId }) => !records.archivePeriods.has(id) && !getOpenArchivePeriod(records, animalId))
    .map(({ id, animalId }) => ({
      id,
      animalId,
      startDate: getLaterDate(date, getLastReturnDate(records, animalId) ?? date),
      endDate: null,
      reason,
      note,
      createdAt,
      archivedBy: userId,
      unarchivedBy: null,
    }));
}

/** Closes the periods that are open, and ends only the assignments of their animals. */
export function buildUnarchiveChanges(
  records: ArchiveRecords,
  { periodIds, date, endAssignmentIds = [] }: UnarchiveRequest,
  unarchivedBy: string | null,
): ArchiveChanges {
  const archivePeriods = periodIds
    .flatMap((id) => records.archivePeriods.get(id) ?? [])
    .filter((period) => period.endDate === null)
    .map((period) => ({ ...period, endDate: getLaterDate(date, period.startDate), unarchivedBy }));
  const periodsByAnimalId = indexBy(archivePeriods, (period) => period.animalId);
  const routineAssignments = endAssignmentIds
    .flatMap((id) => records.routineAssignments.get(id) ?? [])
    .flatMap((assignment) => {
      const period = periodsByAnimalId.get(assignment.animalId);
      return period && assignment.endDate === null ? [{ ...assignment, endDate: period.endDate }] : [];
    });
  return { archivePeriods, routineAssignments };
}

/** Reverts `buildUnarchiveChanges`, for periods that `userId` closed and that no later period follows. */
export function buildReopenChanges(
  records: ArchiveRecords,
  { periodIds, assignmentIds = [] }: ReopenRequest,
  userId: string,
): ArchiveChanges {
  const periods = periodIds
    .flatMap((id) => records.archivePeriods.get(id) ?? [])
    .filter(
      (period) => period.unarchivedBy === userId && listPeriods(records, period.animalId).at(-1) === period,
    );
  const periodsByAnimalId = indexBy(periods, (period) => period.animalId);
  const isAssignedAgain = ({ animalId, routineId }: RoutineAssignment): boolean =>
    listByAnimal(records.routineAssignments, animalId).some(
      (assignment) => assignment.routineId === routineId && assignment.endDate === null,
    );
  const assignments = assignmentIds
    .flatMap((id) => records.routineAssignments.get(id) ?? [])
    .filter((assignment) => assignment.endDate === periodsByAnimalId.get(assignment.animalId)?.endDate)
    .filter((assignment) => !isAssignedAgain(assignment));
  return {
    archivePeriods: periods.map((period) => ({ ...period, endDate: null, unarchivedBy: null })),
    routineAssignments: assignments.map((assignment) => ({ ...assignment, endDate: null })),
  };
}
