import { z } from 'zod';

import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import {
  creationResultSchema,
  idListSchema,
  idParamsSchema,
  idSchema,
  writeResultSchema,
} from '../../http/schemas.ts';
import { AnimalModel } from '../animals/model.ts';
import { findGroupId, runGroupWrite, runRecordDeletion, runRecordWrite } from '../sync/groupWrite.ts';
import { CompletionModel } from './model.ts';
import {
  completionBatchResultSchema,
  completionBatchSchema,
  completionCreationSchema,
  completionUpdateSchema,
} from './schemas.ts';
import { createCompletion, createCompletions } from './service.ts';

export const completionRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/completions',
    operationId: 'createCompletion',
    summary: 'Checks off one item; 409 names the member who was first',
    body: completionCreationSchema,
    response: { status: 201, schema: creationResultSchema },
    async handle({ body }, context) {
      const groupId = await findGroupId(AnimalModel, body.animalId);
      return createCompletion(context, groupId, body);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/completions/batch',
    operationId: 'createCompletions',
    summary: 'Checks off many items in one transaction, with a result per item',
    body: completionBatchSchema,
    response: { status: 200, schema: completionBatchResultSchema },
    handle: ({ body }, context) => createCompletions(context, body.groupId, body.completions),
  }),
  defineRoute({
    method: 'post',
    path: '/completions/batch-delete',
    operationId: 'deleteCompletions',
    summary: 'Unchecks many completions; ids that do not exist are ignored',
    body: z.strictObject({ groupId: idSchema, ids: idListSchema.min(1) }),
    response: { status: 200, schema: writeResultSchema },
    handle: ({ body: { groupId, ids } }, context) =>
      runGroupWrite(context, { groupId, permission: 'editRecords' }, async () => {
        await CompletionModel.destroy({ where: { groupId, id: ids } });
      }),
  }),
  defineRoute({
    method: 'patch',
    path: '/completions/:id',
    operationId: 'updateCompletion',
    summary: "Corrects a completion's time, status, note or checklist",
    params: idParamsSchema,
    body: completionUpdateSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params, body }, context) =>
      runRecordWrite(
        context,
        { model: CompletionModel, id: params.id, permission: 'editRecords' },
        async (completion) => {
          await completion.update({
            ...body,
            completedAt: new Date(body.completedAt ?? completion.completedAt),
          });
        },
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/completions/:id',
    operationId: 'deleteCompletion',
    summary: 'Unchecks one completion',
    params: idParamsSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params }, context) =>
      runRecordDeletion(context, { model: CompletionModel, id: params.id, permission: 'editRecords' }),
  }),
];
