import { indexBy, splitIntoChunks } from '@domain/collections';
import type { Timestamp } from '@domain/dates';
import type { RoutineTask } from '@domain/dueItems';
import { listRoutineTasks } from '@domain/dueItems';
import type { GroupRecords } from '@domain/groupRecords';
import { LIMITS } from '@domain/limits';
import { memoize } from '@domain/memoize';
import type { Completion } from '@domain/records';
import type { Write } from '@/services/sync/writes';
import type { CompletionCreation } from '@/services/sync/writes/completionWrites';
import { toDeviceInstant } from '@/utils/deviceTime';

import type { RoutineOccurrence } from './agendaTasks';

export type CompletionDetails = Pick<CompletionCreation, 'status' | 'note' | 'checklistDone' | 'completedAt'>;
export type CheckOff = {
  occurrence: RoutineOccurrence;
  animalId: string;
  details: CompletionDetails;
};

const indexTasksByKey = memoize((tasks: readonly RoutineTask[]) => indexBy(tasks, ({ key }) => key));

export function getScheduledTime({ dueDate, timeSlot }: RoutineOccurrence, timezone: string): Timestamp {
  return toDeviceInstant(dueDate, timeSlot.timeOfDay, timezone).toISOString();
}

export function findItemCompletion(
  records: GroupRecords,
  { key, dueDate }: RoutineOccurrence,
  animalId: string,
): Completion | undefined {
  return indexTasksByKey(listRoutineTasks(records, dueDate)).get(key)?.completionsByAnimalId.get(animalId);
}

/** Leaves out the items that `records` already has a completion for. */
export function buildCompletions(
  records: GroupRecords,
  checkOffs: CheckOff[],
  createId: () => string,
): CompletionCreation[] {
  return checkOffs
    .filter(({ occurrence, animalId }) => !findItemCompletion(records, occurrence, animalId))
    .map(({ occurrence: { revision, timeSlot, dueDate }, animalId, details }) => ({
      id: createId(),
      animalId,
      routineId: revision.routineId,
      revisionId: revision.id,
      timeSlotId: timeSlot.id,
      dueDate,
      ...details,
    }));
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
