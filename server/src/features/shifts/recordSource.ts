import { z } from 'zod';

import { hasPermission } from '../../domain/permissions.ts';
import type { Shift, ShiftSignup } from '../../domain/records/index.ts';
import { ATTENDANCE_VALUES } from '../../domain/records/index.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import type { RecordSource } from '../sync/recordSource.ts';
import { ShiftModel, ShiftSignupModel } from './model.ts';

export const shiftSource: RecordSource<Shift> = {
  model: ShiftModel,
  schema: z
    .object({
      id: idSchema,
      title: z.string().nullable(),
      start: timestampSchema,
      end: timestampSchema,
      slotsNeeded: z.int(),
      checklist: z.array(z.string()),
      notes: z.string(),
      cancelledAt: timestampSchema.nullable(),
    })
    .meta({ id: 'Shift' }),
};

export const shiftSignupSource: RecordSource<ShiftSignup> = {
  model: ShiftSignupModel,
  schema: z
    .object({
      id: idSchema,
      shiftId: idSchema,
      userId: idSchema.nullable(),
      cancelledAt: timestampSchema.nullable(),
      attendance: z.enum(ATTENDANCE_VALUES).nullable(),
      submittedAt: timestampSchema.nullable(),
      submittedChecklist: z.array(z.string()),
      checklistDone: z.array(z.boolean()),
      note: z.string(),
    })
    .meta({ id: 'ShiftSignup' }),
  // Other members learn who holds a slot, and nothing about cancellations, attendance or the checklist.
  redact(signup, { role, userId }) {
    if (signup.userId === userId || hasPermission(role, 'coordinateVolunteers')) return signup;
    if (signup.cancelledAt) return null;
    return {
      ...signup,
      attendance: null,
      submittedAt: null,
      submittedChecklist: [],
      checklistDone: [],
      note: '',
    };
  },
};
