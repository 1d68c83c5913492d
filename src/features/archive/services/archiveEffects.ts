import { getOpenArchivePeriod } from '@domain/animals';
import { buildUnarchiveChanges } from '@domain/archiveChanges';
import { sumBy } from '@domain/collections';
import type { DateString } from '@domain/dates';
import { countOverdueItemsByAnimal, listHealthDueItems } from '@domain/dueItems';
import type { GroupRecords } from '@domain/groupRecords';
import { applyRecordChanges } from '@domain/groupRecords';
import type { Animal, HealthEntry, RoutineAssignment } from '@domain/records';
import type { RoutineDetails } from '@domain/schedule';
import { getRoutinesById } from '@domain/schedule';
import { compareNames } from '@domain/text';
import { hasRoutineEnded } from '@/features/routines/services/routineLabels';

export type AffectedRoutine = {
  details: RoutineDetails;
  /** The open assignments of the selected animals. */
  assignments: RoutineAssignment[];
  /** Whether an active animal outside the selection is on the routine. */
  isShared: boolean;
};

/** The care that a selection of animals has while it is active. */
export type ArchiveEffects = { routines: AffectedRoutine[]; dueEntries: HealthEntry[]; overdueCount: number };

/** What stops when the active `animals` are archived. Routines are sorted by title. */
export function getArchiveEffects(
  records: GroupRecords,
  animals: readonly Animal[],
  today: DateString,
): ArchiveEffects {
  const animalIds = new Set(animals.map(({ id }) => id));
  const routines = [...getRoutinesById(records).values()]
    .filter((details) => !hasRoutineEnded(details, today))
    .map((details) => {
      const openAssignments = details.assignments.filter(({ endDate }) => endDate === null);
      return {
        details,
        assignments: openAssignments.filter(({ animalId }) => animalIds.has(animalId)),
        isShared: openAssignments.some(
          ({ animalId }) => !animalIds.has(animalId) && !getOpenArchivePeriod(records, animalId),
        ),
      };
    })
    .filter(({ assignments }) => assignments.length > 0)
    .sort((first, second) =>
      compareNames(first.details.latestRevision.title, second.details.latestRevision.title),
    );
  const overdueCounts = countOverdueItemsByAnimal(records, today);
  return {
    routines,
    dueEntries: listHealthDueItems(records)
      .filter(({ animal }) => animalIds.has(animal.id))
      .map(({ entry }) => entry),
    overdueCount: sumBy(animals, ({ id }) => overdueCounts.get(id) ?? 0),
  };
}

/** What resumes when the archived `animals` are unarchived on `today`. */
export function getUnarchiveEffects(
  records: GroupRecords,
  animals: readonly Animal[],
  today: DateString,
): ArchiveEffects {
  const periodIds = animals.flatMap(({ id }) => getOpenArchivePeriod(records, id)?.id ?? []);
  const changes = buildUnarchiveChanges(records, { periodIds, date: today }, null);
  return getArchiveEffects(applyRecordChanges(records, { records: changes }), animals, today);
}
