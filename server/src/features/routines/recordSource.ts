import { z } from 'zod';

import type { Routine, RoutineAssignment, RoutineRevision } from '../../domain/records/index.ts';
import { RECURRENCES } from '../../domain/records/index.ts';
import { dateSchema, idSchema, timeOfDaySchema, timestampSchema } from '../../http/schemas.ts';
import type { RecordSource } from '../sync/recordSource.ts';
import { RoutineAssignmentModel, RoutineModel, RoutineRevisionModel } from './model.ts';

export const routineSource: RecordSource<Routine> = {
  model: RoutineModel,
  schema: z
    .object({
      id: idSchema,
      startDate: dateSchema,
      deletedAt: timestampSchema.nullable(),
    })
    .meta({ id: 'Routine' }),
};

export const routineRevisionSource: RecordSource<RoutineRevision> = {
  model: RoutineRevisionModel,
  schema: z
    .object({
      id: idSchema,
      routineId: idSchema,
      sequence: z.int(),
      effectiveDate: dateSchema,
      title: z.string(),
      instructions: z.string(),
      checklist: z.array(z.string()),
      recurrence: z.enum(RECURRENCES),
      weekdays: z.array(z.int()),
      intervalDays: z.int().nullable(),
      anchorDate: dateSchema.nullable(),
      timeSlots: z.array(z.object({ id: idSchema, timeOfDay: timeOfDaySchema })),
      endDate: dateSchema.nullable(),
      active: z.boolean(),
      resumeDate: dateSchema.nullable(),
    })
    .meta({ id: 'RoutineRevision' }),
};

export const routineAssignmentSource: RecordSource<RoutineAssignment> = {
  model: RoutineAssignmentModel,
  schema: z
    .object({
      id: idSchema,
      routineId: idSchema,
      animalId: idSchema,
      startDate: dateSchema.nullable(),
      endDate: dateSchema.nullable(),
    })
    .meta({ id: 'RoutineAssignment' }),
};
