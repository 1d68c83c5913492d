import { z } from 'zod';

import { HttpError } from '../../http/HttpError.ts';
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
import type { CompletionResult } from './schemas.ts';
import {
  completionBatchResultSchema,
  completionBatchSchema,
  completionCreationSchema,
  completionUpdateSchema,
} from './schemas.ts';
import { createCompletions } from './service.ts';

const STATUS_BY_REJECTION_CODE: Record<string, number> = { not_found: 404, already_exists: 409 };

function throwUnlessCreated(result: CompletionResult): void {
  if (result.outcome === 'duplicate') {
    const { completedByName, completedAt } = result;
    throw new HttpError(409, 'already_completed', 'The item already has a completion', {
      completedByName,
      completedAt,
    });
  }
  if (result.outcome === 'rejected') {
    const { code, field, message } = result;
    throw new HttpError(STATUS_BY_REJECTION_CODE[code] ?? 422, code, `${field}: ${message}`, {
      errors: [{ field, message }],
    });
  }
}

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
      const { syncVersion, results } = await createCompletions(context, groupId, [body]);
      results.forEach(throwUnlessCreated);
      return { id: body.id, syncVersion };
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
