import { z } from 'zod';

import type { DateString } from '@domain/dates';
import { LIMITS } from '@domain/limits';
import type { HealthEntry, HealthEntryType, WeightUnit } from '@domain/records';
import { HEALTH_ENTRY_TYPES } from '@domain/records';
import { fromKilograms, isWithinWeightLimits, parseWeight } from '@domain/weights';
import { createTextSchema } from '@/utils/formSchemas';

import { addInterval, measureInterval } from './dueIntervals';

export type EntryFields = Omit<HealthEntry, 'id' | 'animalId' | 'createdAt' | 'createdBy'>;

type FieldLabels = {
  title: string;
  example: string;
  dose: string | null;
  vetName: string;
  nextDueDate: string;
};

/** A null label means that the type has no such field. */
export const FIELD_LABELS: Record<Exclude<HealthEntryType, 'weight'>, FieldLabels> = {
  vaccine: { title: 'Vaccine', example: 'Rabies', dose: 'Dose', vetName: 'Vet', nextDueDate: 'Next due' },
  treatment: {
    title: 'Treatment',
    example: 'Worming',
    dose: 'Dose',
    vetName: 'Vet',
    nextDueDate: 'Next due',
  },
  medication: {
    title: 'Medication',
    example: 'Meloxicam',
    dose: 'Dose',
    vetName: 'Prescribed by',
    nextDueDate: 'Next dose',
  },
  vetVisit: {
    title: 'Reason',
    example: 'Annual check-up',
    dose: null,
    vetName: 'Vet',
    nextDueDate: 'Follow-up',
  },
};

const WEIGHT_RANGE_MESSAGES: Record<WeightUnit, string> = {
  kg: 'Enter a weight from 0.001 to 2,000 kg.',
  lb: 'Enter a weight from 0.003 to 4,409 lb.',
};

const entryFormSchema = z.object({
  animalIds: z.array(z.string()).min(1, 'Choose at least one animal.'),
  type: z.enum(HEALTH_ENTRY_TYPES),
  date: z.string(),
  title: createTextSchema(LIMITS.titleLength),
  dose: createTextSchema(LIMITS.titleLength),
  weight: z.string(),
  nextDueDate: z.string().nullable(),
  vetName: createTextSchema(LIMITS.titleLength),
  notes: createTextSchema(LIMITS.noteLength),
});

export type EntryFormValues = z.infer<typeof entryFormSchema>;

/** A stored `initialWeight` stays valid even when rounding it for display moves it past a limit. */
export function createEntryFormSchema(
  latestDate: DateString,
  unit: WeightUnit,
  initialWeight: string,
): typeof entryFormSchema {
  return entryFormSchema.superRefine(({ type, date, title, weight, nextDueDate }, context) => {
    const addError = (field: keyof EntryFormValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (date > latestDate) addError('date', "The date can't be in the future.");
    if (type === 'weight') {
      const weightKg = parseWeight(weight, unit);
      if (weightKg === null) addError('weight', 'Enter the weight as a number, such as 4.25.');
      else if (weight !== initialWeight && !isWithinWeightLimits(weightKg))
        addError('weight', WEIGHT_RANGE_MESSAGES[unit]);
      return;
    }
    if (!title) addError('title', `Enter the ${FIELD_LABELS[type].title.toLowerCase()}.`);
    if (nextDueDate && nextDueDate < date) addError('nextDueDate', "This can't be before the entry's date.");
  });
}

/** Empties the fields that the chosen type does not show, so that they are neither validated nor saved. */
export function clearHiddenFields(values: EntryFormValues): EntryFormValues {
  if (values.type === 'weight') return { ...values, title: '', dose: '', nextDueDate: null, vetName: '' };
  return { ...values, weight: '', dose: FIELD_LABELS[values.type].dose ? values.dose : '' };
}

export function toEntryFields(values: EntryFormValues, unit: WeightUnit): EntryFields {
  const { animalIds, weight, dose, vetName, ...fields } = clearHiddenFields(values);
  return { ...fields, weightKg: parseWeight(weight, unit), dose: dose || null, vetName: vetName || null };
}

export function createBlankValues(
  animalIds: string[],
  type: HealthEntryType,
  date: DateString,
): EntryFormValues {
  return {
    animalIds,
    type,
    date,
    title: '',
    dose: '',
    weight: '',
    nextDueDate: null,
    vetName: '',
    notes: '',
  };
}

export function toEntryFormValues(entry: HealthEntry, unit: WeightUnit): EntryFormValues {
  return {
    ...createBlankValues([entry.animalId], entry.type, entry.date),
    title: entry.title,
    dose: entry.dose ?? '',
    weight: entry.weightKg === null ? '' : String(fromKilograms(entry.weightKg, unit)),
    nextDueDate: entry.nextDueDate,
    vetName: entry.vetName ?? '',
    notes: entry.notes,
  };
}

/** Repeats `entries` today. A dose or vet is suggested only when all agree, so no animal gets another's dose. */
export function createRepeatValues(
  entries: [HealthEntry, ...HealthEntry[]],
  today: DateString,
): EntryFormValues {
  const [first] = entries;
  const getSharedText = (field: 'dose' | 'vetName'): string =>
    entries.every((entry) => entry[field] === first[field]) ? (first[field] ?? '') : '';
  const interval = measureInterval(first);
  const animalIds = entries.map(({ animalId }) => animalId);
  return {
    ...createBlankValues(animalIds, first.type, today),
    title: first.title,
    dose: getSharedText('dose'),
    vetName: getSharedText('vetName'),
    nextDueDate: interval && addInterval(today, interval),
  };
}
