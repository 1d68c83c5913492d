import { z } from 'zod';

import { splitIntoChunks } from '@domain/collections';
import type { DateString } from '@domain/dates';
import { getWeekday } from '@domain/dates';
import { LIMITS } from '@domain/limits';
import type { RoutineSettings } from '@domain/records';
import { RECURRENCES } from '@domain/records';
import type { RoutineDetails } from '@domain/schedule';
import { checklistFormSchema } from '@/components/form/ChecklistEditor';
import type { Write } from '@/services/sync/writes';
import { createTextSchema } from '@/utils/formSchemas';
import { pickChangedFields } from '@/utils/pickChangedFields';

const DEFAULT_INTERVAL_DAYS = 2;
const intervalDaysSchema = z.coerce.number().int().min(1).max(LIMITS.intervalDays);

const routineFormSchema = z
  .object({
    title: createTextSchema(LIMITS.titleLength, 'Give the routine a title.'),
    instructions: createTextSchema(LIMITS.noteLength),
    animalIds: z.array(z.string()),
    recurrence: z.enum(RECURRENCES),
    weekdays: z.array(z.number()),
    intervalDays: z.string(),
    anchorDate: z.string().nullable(),
    timeSlots: z
      .array(z.object({ id: z.string(), timeOfDay: z.string() }))
      .refine(
        (slots) => new Set(slots.map(({ timeOfDay }) => timeOfDay)).size === slots.length,
        'Two of the times are the same.',
      ),
    startDate: z.string(),
    endDate: z.string().nullable(),
    checklist: checklistFormSchema,
  })
  .refine((values) => values.recurrence !== 'weekly' || values.weekdays.length > 0, {
    path: ['weekdays'],
    error: 'Choose at least one day.',
  })
  .refine(
    (values) =>
      values.recurrence !== 'everyNDays' || intervalDaysSchema.safeParse(values.intervalDays).success,
    {
      path: ['intervalDays'],
      error: `Enter a whole number from 1 to ${LIMITS.intervalDays}.`,
    },
  )
  .refine((values) => !values.endDate || values.endDate >= values.startDate, {
    path: ['endDate'],
    error: "The end can't be before the start.",
  });

export type RoutineFormValues = z.input<typeof routineFormSchema>;

/** A routine whose animals are all archived stays editable without choosing another. */
export function createRoutineFormSchema(hasArchivedAnimals: boolean): typeof routineFormSchema {
  return routineFormSchema.refine((values) => hasArchivedAnimals || values.animalIds.length > 0, {
    path: ['animalIds'],
    error: 'Choose at least one animal.',
  });
}

export function createBlankFormValues(today: DateString, timeSlotId: string): RoutineFormValues {
  return {
    title: '',
    instructions: '',
    animalIds: [],
    recurrence: 'daily',
    weekdays: [getWeekday(today)],
    intervalDays: String(DEFAULT_INTERVAL_DAYS),
    anchorDate: null,
    timeSlots: [{ id: timeSlotId, timeOfDay: '08:00' }],
    startDate: today,
    endDate: null,
    checklist: [],
  };
}

export function toRoutineFormValues(
  { routine, latestRevision }: RoutineDetails,
  animalIds: string[],
): RoutineFormValues {
  const {
    title,
    instructions,
    recurrence,
    weekdays,
    intervalDays,
    anchorDate,
    timeSlots,
    endDate,
    checklist,
  } = latestRevision;
  const { startDate } = routine;
  return {
    title,
    instructions,
    animalIds,
    recurrence,
    weekdays,
    intervalDays: String(intervalDays ?? DEFAULT_INTERVAL_DAYS),
    anchorDate,
    timeSlots,
    startDate,
    endDate,
    checklist,
  };
}

export function toRoutineSettings({
  animalIds,
  startDate,
  intervalDays,
  ...settings
}: RoutineFormValues): Omit<RoutineSettings, 'active' | 'resumeDate'> {
  const validIntervalDays = intervalDaysSchema.safeParse(intervalDays).data ?? null;
  return { ...settings, intervalDays: settings.recurrence === 'everyNDays' ? validIntervalDays : null };
}

export function buildCreationWrites(id: string, values: RoutineFormValues, createId: () => string): Write[] {
  const [animalIds = [], ...remainingChunks] = splitIntoChunks(values.animalIds, LIMITS.batchSize);
  return [
    {
      kind: 'createRoutine',
      payload: { ...toRoutineSettings(values), id, startDate: values.startDate, animalIds },
    },
    ...remainingChunks.map((addAnimalIds): Write => ({
      kind: 'updateRoutine',
      payload: { id, changes: { revisionId: createId(), addAnimalIds } },
    })),
  ];
}

/** Sends only what changed. Animal lists over the batch limit continue in further writes. */
export function buildUpdateWrites(
  id: string,
  initialValues: RoutineFormValues,
  values: RoutineFormValues,
  createId: () => string,
): Write[] {
  const toFields = (formValues: RoutineFormValues): object => ({
    ...toRoutineSettings(formValues),
    startDate: formValues.startDate,
  });
  const listChunksMissingFrom = (animalIds: string[], otherIds: string[]): string[][] => {
    const otherIdSet = new Set(otherIds);
    return splitIntoChunks(
      animalIds.filter((animalId) => !otherIdSet.has(animalId)),
      LIMITS.batchSize,
    );
  };
  return [
    pickChangedFields(toFields(initialValues), toFields(values)),
    ...listChunksMissingFrom(values.animalIds, initialValues.animalIds).map((addAnimalIds) => ({
      addAnimalIds,
    })),
    ...listChunksMissingFrom(initialValues.animalIds, values.animalIds).map((removeAnimalIds) => ({
      removeAnimalIds,
    })),
  ]
    .filter((changes) => Object.keys(changes).length > 0)
    .map((changes) => ({
      kind: 'updateRoutine',
      payload: { id, changes: { ...changes, revisionId: createId() } },
    }));
}
