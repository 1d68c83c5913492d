import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { creationResultSchema, idParamsSchema, writeResultSchema } from '../../http/schemas.ts';
import { runGroupWrite, runRecordWrite } from '../sync/groupWrite.ts';
import { deleteAnimal } from './deletion.ts';
import { AnimalModel } from './model.ts';
import { animalCreationSchema, animalUpdateSchema } from './schemas.ts';
import { createAnimal, updateAnimal } from './service.ts';

export const animalRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/animals',
    operationId: 'createAnimal',
    summary: 'Adds an animal',
    body: animalCreationSchema,
    response: { status: 201, schema: creationResultSchema },
    handle: ({ body }, context) =>
      runGroupWrite(context, { groupId: body.groupId, permission: 'editRecords' }, async (access) => {
        await createAnimal(access, body, context.dependencies.getNow());
        return { id: body.id };
      }),
  }),
  defineRoute({
    method: 'patch',
    path: '/animals/:id',
    operationId: 'updateAnimal',
    summary: 'Changes the given fields of an animal',
    params: idParamsSchema,
    body: animalUpdateSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params, body }, context) =>
      runRecordWrite(
        context,
        { model: AnimalModel, id: params.id, permission: 'editRecords' },
        (animal, access) => updateAnimal(access, animal, body, context.dependencies.getNow()),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/animals/:id',
    operationId: 'deleteAnimal',
    summary: 'Deletes an animal with its records, its files and the routines that no other animal used',
    params: idParamsSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params }, context) => deleteAnimal(context, params.id),
  }),
];
