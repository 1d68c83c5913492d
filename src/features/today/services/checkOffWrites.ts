import { splitIntoChunks } from '@domain/collections';
import { listRoutineTasks } from '@domain/dueItems';
import type { GroupRecords } from '@domain/groupRecords';
import { listRecentCompletions } from '@domain/groupRecords';
import { LIMITS } from '@domain/limits';
import type { Completion } from '@domain/records';
import type { Write } from '@/services/sync/writes';
import type { CompletionCreation } from '@/services/sync/writes/completionWrites';

import type { RoutineOccurrence } from './agendaTasks';

export type CompletionDetails = Pick<CompletionCreation, 'status' | 'note' | 'checklistDone' | 'completedAt'>;
export type CheckOff = {
  occurrence: RoutineOccurrence;
  animalIds: readonly string[];
  details: CompletionDetails;
};

export function findItemCompletion(
  records: GroupRecords,
  { key, dueDate }: RoutineOccurrence,
  animalId: string,
): Completion | undefined {
  return listRoutineTasks(records, dueDate)
    .find((task) => task.key === key)
    ?.completionsByAnimalId.get(animalId);
}

/** Leaves out the items that `records` already has a completion for. */
export function buildCompletions(
  records: GroupRecords,
  checkOffs: CheckOff[],
  createId: () => string,
): CompletionCreation[] {
  return checkOffs.flatMap(({ occurrence, animalIds, details }) => {
    const { revision, timeSlot, dueDate } = occurrence;
    const item = { routineId: revision.routineId, revisionId: revision.id, timeSlotId: timeSlot.id, dueDate };
    return animalIds
      .filter((animalId) => !findItemCompletion(records, occurrence, animalId))
      .map((animalId) => ({ id: createId(), animalId, ...item, ...details }));
  });
}

export function buildCheckWrites(completions: CompletionCreation[]): Write[] {
  return splitIntoChunks(completions, LIMITS.batchSize).map((chunk) => ({
    kind: 'createCompletions',
    payload: { completions: chunk },
  }));
}

export function buildUncheckWrites(completionIds: string[]): Write[] {
  return splitIntoChunks(completionIds, LIMITS.batchSize).map((ids) => ({
    kind: 'deleteCompletions',
    payload: { ids },
  }));
}

/** Searches the completions that the phone holds. Skipped items do not count. */
export function findLastDoneCompletion(
  records: GroupRecords,
  routineId: string,
  animalId: string,
): Completion | undefined {
  return listRecentCompletions(records, animalId).find(
    (completion) => completion.routineId === routineId && completion.status === 'done',
  );
}
