import { groupBy, splitIntoChunks } from '@domain/collections';
import type { DateString } from '@domain/dates';
import { LIMITS } from '@domain/limits';
import type { Animal, ArchivePeriod, RoutineAssignment } from '@domain/records';
import type { Write } from '@/services/sync/writes';

import type { ArchiveFormValues } from './archiveForm';

/** One request of an action, and the request that reverts it. */
export type UndoableWrite = { write: Write; undoWrite: Write };

export function buildArchiveWrites(
  animals: readonly Animal[],
  { startDate, reason, note }: ArchiveFormValues,
  createId: () => string,
): UndoableWrite[] {
  const allPeriods = animals.map((animal) => ({ id: createId(), animalId: animal.id }));
  return splitIntoChunks(allPeriods, LIMITS.batchSize).map((periods) => ({
    write: { kind: 'archiveAnimals', payload: { periods, date: startDate, reason, note } },
    undoWrite: { kind: 'deleteArchivePeriods', payload: { ids: periods.map(({ id }) => id) } },
  }));
}

/** An animal's period and its ended assignments always share a request. */
export function buildUnarchiveWrites(
  periods: ArchivePeriod[],
  endedAssignments: RoutineAssignment[],
  date: DateString,
): UndoableWrite[] {
  const assignmentsByAnimalId = groupBy(endedAssignments, ({ animalId }) => animalId);
  const routineCount = new Set(endedAssignments.map(({ routineId }) => routineId)).size;
  const chunkSize =
    endedAssignments.length > LIMITS.batchSize
      ? Math.max(1, Math.floor(LIMITS.batchSize / routineCount))
      : LIMITS.batchSize;
  return splitIntoChunks(periods, chunkSize).map((chunk) => {
    const periodIds = chunk.map(({ id }) => id);
    const assignmentIds = chunk
      .flatMap(({ animalId }) => assignmentsByAnimalId.get(animalId) ?? [])
      .map(({ id }) => id);
    return {
      write: { kind: 'unarchiveAnimals', payload: { periodIds, date, endAssignmentIds: assignmentIds } },
      undoWrite: { kind: 'reopenArchivePeriods', payload: { periodIds, assignmentIds } },
    };
  });
}
