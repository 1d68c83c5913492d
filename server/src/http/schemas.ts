import { z } from 'zod';

import { FORBIDDEN_TEXT_PATTERN, LIMITS } from '../domain/limits.ts';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const groupParamsSchema = z.object({ groupId: idSchema });

const DATE_RANGE_MESSAGE = `must be from ${LIMITS.earliestDate} to ${LIMITS.latestDate}`;
const isWithinDateRange = (value: string): boolean =>
  value >= LIMITS.earliestDate && value.slice(0, 10) <= LIMITS.latestDate;

export const dateSchema = z.iso.date().refine(isWithinDateRange, DATE_RANGE_MESSAGE);
export const timestampSchema = z.iso.datetime({ offset: true }).refine(isWithinDateRange, DATE_RANGE_MESSAGE);
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm');

export function hasNoDuplicates(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

/** Trimmed text without control characters. Add `.min(1)` for a required value. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !FORBIDDEN_TEXT_PATTERN.test(text), 'must not contain control characters');
}

export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
export const titleSchema = createTextSchema(LIMITS.titleLength).min(1);
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const checklistSchema = z.array(titleSchema).max(LIMITS.checklistStepCount);
export const checklistDoneSchema = z.array(z.boolean()).max(LIMITS.checklistStepCount);
export const idListSchema = z.array(idSchema).max(LIMITS.batchSize);

/** `syncVersion` is the group version that contains the write. */
export const writeResultSchema = z.object({ syncVersion: z.int() }).meta({ id: 'WriteResult' });
export const creationResultSchema = writeResultSchema.extend({ id: idSchema }).meta({ id: 'CreationResult' });

export const problemSchema = z
  .looseObject({
    title: z.string(),
    status: z.int(),
    code: z.string(),
    detail: z.string(),
    errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
    remainingAttempts: z.int().optional(),
    retryAfterSeconds: z.int().optional(),
    completedByName: z.string().optional(),
  })
  .meta({ id: 'Problem' });
