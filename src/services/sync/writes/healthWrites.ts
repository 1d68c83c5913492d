import type { GroupRecords } from '@domain/groupRecords';
import { formatCount, joinDetails } from '@domain/text';
import { formatWeight } from '@domain/weights';
import type { ApiSchemas } from '@/services/api/client';
import { readData } from '@/services/api/client';

import type { WriteDefinitions } from './writeDefinition';
import { getAnimalName } from './writeDefinition';

type EntryChanges = ApiSchemas['HealthEntryUpdate'];

export type HealthPayloads = {
  /** The same fields for at most `LIMITS.batchSize` animals. */
  createHealthEntries: Omit<ApiSchemas['HealthEntryBatch'], 'groupId'>;
  updateHealthEntry: { id: string; changes: EntryChanges };
  deleteHealthEntries: { ids: string[] };
};

const ENTRY_DEFAULTS = { title: '', dose: null, weightKg: null, nextDueDate: null, vetName: null, notes: '' };

function listTypedText({ title, weightKg, date, dose, nextDueDate, vetName, notes }: EntryChanges): string {
  const weight = weightKg ? formatWeight(weightKg, 'kg') : null;
  return joinDetails([title, weight, date, dose, nextDueDate && `Next due ${nextDueDate}`, vetName, notes]);
}

function describeEntry(records: GroupRecords, id: string): string {
  const entry = records.healthEntries.get(id);
  return entry
    ? `${entry.title || 'a weight'} for ${getAnimalName(records, entry.animalId)}`
    : 'a health entry';
}

export const healthWrites: WriteDefinitions<HealthPayloads> = {
  createHealthEntries: {
    send(api, { entries, ...fields }, { groupId, headers }) {
      const [entry] = entries;
      // The batch route skips deleted animals. The single route reports one, which keeps the typed text.
      return entry && entries.length === 1
        ? readData(api.POST('/health-entries', { body: { ...entry, ...fields }, headers }))
        : readData(api.POST('/health-entries/batch', { body: { groupId, entries, ...fields }, headers }));
    },
    predict: (records, { entries, ...fields }, { userId, createdAt }) => ({
      records: {
        healthEntries: entries
          .filter(({ id, animalId }) => records.animals.has(animalId) && !records.healthEntries.has(id))
          .map((entry) => ({ ...ENTRY_DEFAULTS, ...fields, ...entry, createdAt, createdBy: userId })),
      },
    }),
    summarize(records, { entries, ...fields }) {
      const [entry] = entries;
      const subject =
        entry && entries.length === 1
          ? getAnimalName(records, entry.animalId)
          : formatCount(entries.length, 'animal');
      return { title: `Log ${fields.title || 'a weight'} for ${subject}`, text: listTypedText(fields) };
    },
  },

  updateHealthEntry: {
    send: (api, { id, changes }, { headers }) =>
      readData(api.PATCH('/health-entries/{id}', { params: { path: { id } }, body: changes, headers })),
    predict(records, { id, changes }) {
      const entry = records.healthEntries.get(id);
      return entry ? { records: { healthEntries: [{ ...entry, ...changes }] } } : {};
    },
    summarize: (records, { id, changes }) => ({
      title: `Edit ${describeEntry(records, id)}`,
      text: listTypedText(changes),
    }),
    errorMessages: {
      not_found: 'Someone has deleted this entry.',
      due_before_date: "Someone changed this entry's dates, so it would be due before it was given.",
    },
  },

  deleteHealthEntries: {
    send: (api, { ids }, { groupId, headers }) =>
      readData(api.POST('/health-entries/batch-delete', { body: { groupId, ids }, headers })),
    predict: (_records, { ids }) => ({ deletions: ids.map((id) => ({ type: 'healthEntries', id })) }),
    summarize: (records, { ids }) => ({
      title: `Delete ${ids.length > 1 ? `${ids.length} health entries` : describeEntry(records, ids[0] ?? '')}`,
      text: '',
    }),
  },
};
