import { z } from 'zod';

import { LIMITS } from '../../domain/limits.ts';
import { RECURRENCES } from '../../domain/records/index.ts';
import {
  checklistSchema,
  dateSchema,
  hasNoDuplicates,
  idListSchema,
  idSchema,
  noteSchema,
  timeOfDaySchema,
  titleSchema,
} from '../../http/schemas.ts';

const settingsSchema = z.strictObject({
  title: titleSchema,
  recurrence: z.enum(RECURRENCES),
  timeSlots: z
    .array(z.strictObject({ id: idSchema, timeOfDay: timeOfDaySchema }))
    .min(1)
    .max(LIMITS.timeSlotCount)
    .refine((slots) => hasNoDuplicates(slots.map(({ id }) => id)), 'must have distinct ids')
    .refine((slots) => hasNoDuplicates(slots.map(({ timeOfDay }) => timeOfDay)), 'must have distinct times'),
  instructions: noteSchema.optional(),
  checklist: checklistSchema.optional(),
  weekdays: z.array(z.int().min(0).max(6)).max(7).refine(hasNoDuplicates, 'must be distinct').optional(),
  intervalDays: z.int().min(1).max(LIMITS.intervalDays).nullable().optional(),
  anchorDate: dateSchema.nullable().optional(),
  endDate: dateSchema.nullable().optional(),
  active: z.boolean().optional(),
  resumeDate: dateSchema.nullable().optional(),
});

export const routineCreationSchema = settingsSchema
  .extend({ id: idSchema, groupId: idSchema, startDate: dateSchema, animalIds: idListSchema.min(1) })
  .meta({ id: 'RoutineCreation' });

export const routineUpdateSchema = settingsSchema
  .partial()
  .extend({
    revisionId: idSchema,
    effectiveDate: dateSchema
      .optional()
      .describe("Raised to the user's today and to the latest revision's date"),
    startDate: dateSchema.optional().describe('Can be corrected until the first completion'),
    addAnimalIds: idListSchema.optional(),
    removeAnimalIds: idListSchema.optional(),
  })
  .meta({ id: 'RoutineUpdate' });
