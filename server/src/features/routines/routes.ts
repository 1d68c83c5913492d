import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { creationResultSchema, idParamsSchema, writeResultSchema } from '../../http/schemas.ts';
import { runGroupWrite, runRecordWrite } from '../sync/groupWrite.ts';
import { RoutineModel } from './model.ts';
import { routineCreationSchema, routineUpdateSchema } from './schemas.ts';
import { createRoutine, updateRoutine } from './service.ts';

export const routineRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/routines',
    operationId: 'createRoutine',
    summary: 'Creates a routine with its first revision and assignments',
    body: routineCreationSchema,
    response: { status: 201, schema: creationResultSchema },
    handle: ({ body: { groupId, ...creation } }, context) =>
      runGroupWrite(context, { groupId, permission: 'editRecords' }, async (access) => {
        await createRoutine(access, creation);
        return { id: creation.id };
      }),
  }),
  defineRoute({
    method: 'patch',
    path: '/routines/:id',
    operationId: 'updateRoutine',
    summary: 'Appends a revision: edits, pauses or resumes a routine, or changes its animals',
    params: idParamsSchema,
    body: routineUpdateSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params, body }, context) =>
      runRecordWrite(
        context,
        { model: RoutineModel, id: params.id, permission: 'editRecords' },
        (routine, access) => updateRoutine(access, routine, body),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/routines/:id',
    operationId: 'deleteRoutine',
    summary: 'Removes a routine from the schedule and keeps its completions',
    params: idParamsSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params }, context) =>
      runRecordWrite(
        context,
        { model: RoutineModel, id: params.id, permission: 'editRecords' },
        async (routine) => {
          await routine.update({ deletedAt: routine.deletedAt ?? context.dependencies.getNow() });
        },
      ),
  }),
];
