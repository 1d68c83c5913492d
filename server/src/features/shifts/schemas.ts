import { z } from 'zod';

import { LIMITS } from '../../domain/limits.ts';
import { ATTENDANCE_VALUES } from '../../domain/records/index.ts';
import { SHIFT_LIMITS } from '../../domain/shifts.ts';
import {
  checklistDoneSchema,
  checklistSchema,
  createTextSchema,
  idListSchema,
  idSchema,
  noteSchema,
  timestampSchema,
} from '../../http/schemas.ts';

const shiftFieldsSchema = z.strictObject({
  title: createTextSchema(LIMITS.titleLength).nullable().optional(),
  start: timestampSchema,
  end: timestampSchema,
  slotsNeeded: z.int().min(1).max(SHIFT_LIMITS.slotCount),
  checklist: checklistSchema.optional(),
  notes: noteSchema.optional(),
});

export const shiftCreationSchema = shiftFieldsSchema
  .extend({
    id: idSchema,
    groupId: idSchema,
    weekCount: z
      .int()
      .min(1)
      .max(SHIFT_LIMITS.weekCount)
      .optional()
      .describe("The number of weekly shifts, the first included, at the same time in the user's time zone"),
  })
  .meta({ id: 'ShiftCreation' });

export const shiftUpdateSchema = shiftFieldsSchema.partial().meta({ id: 'ShiftUpdate' });

export const attendanceUpdateSchema = z
  .strictObject({ signupIds: idListSchema.min(1), attendance: z.enum(ATTENDANCE_VALUES).nullable() })
  .meta({ id: 'AttendanceUpdate' });

export const checklistSubmissionSchema = z
  .strictObject({
    checklist: checklistSchema
      .optional()
      .describe("The steps that the phone showed; defaults to the shift's"),
    checklistDone: checklistDoneSchema,
    note: noteSchema.optional(),
  })
  .meta({ id: 'ChecklistSubmission' });

export type ShiftCreation = z.infer<typeof shiftCreationSchema>;
export type ShiftUpdate = z.infer<typeof shiftUpdateSchema>;
export type AttendanceUpdate = z.infer<typeof attendanceUpdateSchema>;
export type ChecklistSubmission = z.infer<typeof checklistSubmissionSchema>;
