import { splitIntoChunks } from '@domain/collections';
import type { Timestamp } from '@domain/dates';
import { LIMITS } from '@domain/limits';
import type { HealthEntry, WeightUnit } from '@domain/records';
import type { Write } from '@/services/sync/writes';
import type { CompletionCreation } from '@/services/sync/writes/completionWrites';
import { pickChangedFields } from '@/utils/pickChangedFields';

import type { EntryFields, EntryFormValues } from './entryForm';
import { toEntryFields, toEntryFormValues } from './entryForm';

/** Each completion repeats the entry's notes, and this many of the longest fit the 1 MB request limit. */
const FOLLOW_UP_BATCH_SIZE = 25;

export function buildCreationWrites(
  values: EntryFormValues,
  unit: WeightUnit,
  createId: () => string,
): Write[] {
  const fields = toEntryFields(values, unit);
  return splitIntoChunks(values.animalIds, LIMITS.batchSize).map((animalIds) => ({
    kind: 'createHealthEntries',
    payload: { ...fields, entries: animalIds.map((animalId) => ({ id: createId(), animalId })) },
  }));
}

/** Compares with the entry as the form showed it, so that an untouched weight is not rounded. */
export function buildUpdateWrites(entry: HealthEntry, values: EntryFormValues, unit: WeightUnit): Write[] {
  const shownFields = toEntryFields(toEntryFormValues(entry, unit), unit);
  const changes = pickChangedFields(shownFields, toEntryFields(values, unit));
  return Object.keys(changes).length > 0
    ? [{ kind: 'updateHealthEntry', payload: { id: entry.id, changes } }]
    : [];
}

type CheckOffOptions = { completedAt: Timestamp; followUp?: EntryFields; createId: () => string };

/** With `followUp`, each completion also logs that entry for its animal. */
export function buildCheckOffWrites(
  dueEntries: readonly HealthEntry[],
  { completedAt, followUp, createId }: CheckOffOptions,
): Write[] {
  function buildNewEntry({ type, weightKg, ...fields }: EntryFields): CompletionCreation['newHealthEntry'] {
    return type === 'weight' ? undefined : { ...fields, type, id: createId() };
  }
  const completions = dueEntries.flatMap(({ id, animalId, nextDueDate: dueDate }): CompletionCreation[] => {
    const newHealthEntry = followUp && buildNewEntry(followUp);
    return dueDate
      ? [{ id: createId(), healthEntryId: id, animalId, dueDate, completedAt, newHealthEntry }]
      : [];
  });
  return splitIntoChunks(completions, followUp ? FOLLOW_UP_BATCH_SIZE : LIMITS.batchSize).map((chunk) => ({
    kind: 'createCompletions',
    payload: { completions: chunk },
  }));
}

/** The writes that revert one write of `buildCreationWrites` or `buildCheckOffWrites`. */
export function buildUndoWrites(write: Write): Write[] {
  if (write.kind === 'createHealthEntries')
    return [{ kind: 'deleteHealthEntries', payload: { ids: write.payload.entries.map(({ id }) => id) } }];
  if (write.kind !== 'createCompletions') return [];

  const { completions } = write.payload;
  const entryIds = completions.flatMap(({ newHealthEntry }) => newHealthEntry?.id ?? []);
  const writes: Write[] = [{ kind: 'deleteCompletions', payload: { ids: completions.map(({ id }) => id) } }];
  if (entryIds.length > 0) writes.push({ kind: 'deleteHealthEntries', payload: { ids: entryIds } });
  return writes;
}
