import { indexBy } from '@domain/collections';
import type { GroupRecords } from '@domain/groupRecords';
import { findCompletion, getCompletionTitle } from '@domain/groupRecords';
import type { Completion, HealthEntry } from '@domain/records';
import { formatCount, joinDetails } from '@domain/text';
import type { ApiSchemas } from '@/services/api/client';
import { readData } from '@/services/api/client';

import type {
  CompletionConflict,
  WriteDefinitions,
  WriteOrigin,
  WriteOutcome,
  WriteSummary,
} from './writeDefinition';
import { getAnimalName } from './writeDefinition';

export type CompletionCreation = ApiSchemas['CompletionCreation'];

export type CompletionPayloads = {
  /** At most `LIMITS.batchSize` completions. */
  createCompletions: { completions: CompletionCreation[] };
  updateCompletion: { id: string; changes: ApiSchemas['CompletionUpdate'] };
  /** At most `LIMITS.batchSize` IDs. */
  deleteCompletions: { ids: string[] };
};

function buildCompletion({ newHealthEntry, ...creation }: CompletionCreation, userId: string): Completion {
  const defaults = {
    routineId: null,
    revisionId: null,
    timeSlotId: null,
    healthEntryId: null,
    note: '',
    checklistDone: [],
  };
  return { ...defaults, status: 'done', ...creation, completedBy: userId };
}

function buildFollowUpEntries(
  { newHealthEntry, animalId }: CompletionCreation,
  { userId, createdAt }: WriteOrigin,
): HealthEntry[] {
  const defaults = { dose: null, weightKg: null, nextDueDate: null, vetName: null, notes: '' };
  return newHealthEntry ? [{ ...defaults, ...newHealthEntry, animalId, createdAt, createdBy: userId }] : [];
}

function buildOutcome(
  completions: CompletionCreation[],
  syncVersion: number,
  results: ApiSchemas['CompletionResult'][],
): WriteOutcome<CompletionPayloads['createCompletions']> {
  const resultsById = indexBy(results, ({ id }) => id);
  const conflicts = completions.flatMap((own): CompletionConflict[] => {
    const result = resultsById.get(own.id);
    if (result?.outcome !== 'duplicate') return [];
    const { completedAt, completedByName, status } = result;
    const item = {
      animalId: own.animalId,
      revisionId: own.revisionId ?? null,
      healthEntryId: own.healthEntryId ?? null,
      dueDate: own.dueDate,
    };
    const ownDetails = {
      ownCompletedAt: own.completedAt,
      ownStatus: own.status ?? 'done',
      ownNote: own.note ?? '',
    };
    return [{ completionId: own.id, ...item, ...ownDetails, completedAt, completedByName, status }];
  });
  const rejection = results.find((result) => result.outcome === 'rejected');
  const rejectedCompletions = completions.filter(({ id }) => resultsById.get(id)?.outcome === 'rejected');
  return {
    syncVersion,
    conflicts,
    rejectedPart: rejection && { payload: { completions: rejectedCompletions }, errorCode: rejection.code },
  };
}

function summarizeCompletions(
  records: GroupRecords,
  verb: string,
  completions: (Completion | CompletionCreation)[],
): WriteSummary {
  const [first] = completions;
  if (!first) return { title: `${verb} a care item`, text: '' };
  const subject =
    completions.length === 1
      ? `for ${getAnimalName(records, first.animalId)}`
      : `(${formatCount(completions.length, 'item')})`;
  const entry = 'newHealthEntry' in first ? first.newHealthEntry : undefined;
  return {
    title: `${verb} ${getCompletionTitle(records, first)} ${subject}`,
    text: joinDetails([first.note, entry?.title, entry?.dose, entry?.vetName, entry?.notes]),
  };
}

export const completionWrites: WriteDefinitions<CompletionPayloads> = {
  createCompletions: {
    async send(api, { completions }, { groupId, headers }) {
      const { syncVersion, results } = await readData(
        api.POST('/completions/batch', { body: { groupId, completions }, headers }),
      );
      return buildOutcome(completions, syncVersion, results);
    },
    predict(records, payload, origin) {
      const completions = payload.completions.filter(({ animalId }) => records.animals.has(animalId));
      return {
        records: {
          completions: completions.map((completion) => buildCompletion(completion, origin.userId)),
          healthEntries: completions.flatMap((completion) => buildFollowUpEntries(completion, origin)),
        },
      };
    },
    summarize: (records, { completions }) =>
      summarizeCompletions(records, completions[0]?.status === 'skipped' ? 'Skip' : 'Check off', completions),
  },

  updateCompletion: {
    send: (api, { id, changes }, { headers }) =>
      readData(api.PATCH('/completions/{id}', { params: { path: { id } }, body: changes, headers })),
    predict(records, { id, changes }) {
      const completion = findCompletion(records, id);
      return completion ? { records: { completions: [{ ...completion, ...changes }] } } : {};
    },
    summarize(records, { id, changes }) {
      const completion = findCompletion(records, id);
      return {
        ...summarizeCompletions(records, 'Correct', completion ? [completion] : []),
        text: changes.note ?? '',
      };
    },
  },

  deleteCompletions: {
    send: (api, { ids }, { groupId, headers }) =>
      readData(api.POST('/completions/batch-delete', { body: { groupId, ids }, headers })),
    predict: (_records, { ids }) => ({ deletions: ids.map((id) => ({ type: 'completions', id })) }),
    summarize: (records, { ids }) =>
      summarizeCompletions(
        records,
        'Uncheck',
        ids.flatMap((id) => findCompletion(records, id) ?? []),
      ),
  },
};
