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
const DAYS_PER_UNIT = { days: 1, weeks: 7 } as const;

type IntervalValues = { intervalCount: string; intervalUnit: keyof typeof DAYS_PER_UNIT };

export function getMaximumIntervalCount(intervalUnit: IntervalValues['intervalUnit']): number {
  return Math.floor(LIMITS.intervalDays / DAYS_PER_UNIT[intervalUnit]);
}

/** Null unless `intervalCount` is an integer in the range for `intervalUnit`. */
function parseIntervalDays({ intervalCount, intervalUnit }: IntervalValues): number | null {
  const count = Number(intervalCount);
  const isValid = Number.isInteger(count) && count >= 1 && count <= getMaximumIntervalCount(intervalUnit);
  return isValid ? count * DAYS_PER_UNIT[intervalUnit] : null;
}

function toIntervalValues(intervalDays: number): IntervalValues {
  const intervalUnit = intervalDays % DAYS_PER_UNIT.weeks === 0 ? 'weeks' : 'days';
  return { intervalCount: String(intervalDays / DAYS_PER_UNIT[intervalUnit]), intervalUnit };
}

const routineFormSchema = z
  .object({
    title: createTextSchema(LIMITS.titleLength, 'Give the routine a title.'),
    instructions: createTextSchema(LIMITS.noteLength),
    animalIds: z.array(z.string()),
    recurrence: z.enum(RECURRENCES),
    weekdays: z.array(z.number()),
    intervalCount: z.string(),
    intervalUnit: z.enum(['days', 'weeks']),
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
  .superRefine((values, context) => {
    if (values.recurrence !== 'everyNDays' || parseIntervalDays(values) !== null) return;
    context.addIssue({
      code: 'custom',
      path: ['intervalCount'],
      message: `Enter a whole number from 1 to ${getMaximumIntervalCount(values.intervalUnit)}.`,
    });
  })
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
    ...toIntervalValues(DEFAULT_INTERVAL_DAYS),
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
    ...toIntervalValues(intervalDays ?? DEFAULT_INTERVAL_DAYS),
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
  intervalCount,
  intervalUnit,
  ...settings
}: RoutineFormValues): Omit<RoutineSettings, 'active' | 'resumeDate'> {
  const validIntervalDays = parseIntervalDays({ intervalCount, intervalUnit });
  return { ...settings, intervalDays: settings.recurrence === 'everyNDays' ? validIntervalDays : null };
}

/** A new routine is never paused. */
export function toNewRoutineSettings(values: RoutineFormValues): RoutineSettings {
  return { ...toRoutineSettings(values), active: true, resumeDate: null };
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

/**
 * Sends only what changed. Animal lists over the batch limit continue in further writes. A new start date
 * has a write of its own, because the server refuses it if it holds a completion too old for the phone's cache.
 */
export function buildUpdateWrites(
  id: string,
  initialValues: RoutineFormValues,
  values: RoutineFormValues,
  createId: () => string,
): Write[] {
  const changedSettings = pickChangedFields(toRoutineSettings(initialValues), toRoutineSettings(values));
  const { endDate, ...otherSettings } = changedSettings;
  // The server validates the two dates against each other, so they change together.
  const settingChanges =
    values.startDate === initialValues.startDate
      ? [changedSettings]
      : [{ startDate: values.startDate, ...(endDate !== undefined && { endDate }) }, otherSettings];
  const listChunksMissingFrom = (animalIds: string[], otherIds: string[]): string[][] => {
    const otherIdSet = new Set(otherIds);
    return splitIntoChunks(
      animalIds.filter((animalId) => !otherIdSet.has(animalId)),
      LIMITS.batchSize,
    );
  };
  return [
    ...settingChanges,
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
