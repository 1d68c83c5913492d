import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema, writeResultSchema } from '../../http/schemas.ts';
import { runGroupWrite, runRecordWrite } from '../sync/groupWrite.ts';
import { ArchivePeriodModel } from './model.ts';
import {
  archiveRequestSchema,
  periodBatchResultSchema,
  periodDeletionSchema,
  periodUpdateSchema,
  reopenRequestSchema,
  unarchiveRequestSchema,
} from './schemas.ts';
import { archiveAnimals, reopenPeriods, unarchiveAnimals, updatePeriod } from './service.ts';

export const archiveRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/animals/archive',
    operationId: 'archiveAnimals',
    summary: 'Archives animals in one transaction; an archived animal is left as it is',
    body: archiveRequestSchema,
    response: { status: 200, schema: periodBatchResultSchema },
    handle: ({ body }, context) =>
      runGroupWrite(context, { groupId: body.groupId, permission: 'editRecords' }, (access) =>
        archiveAnimals(context.dependencies, access, body),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/animals/unarchive',
    operationId: 'unarchiveAnimals',
    summary: 'Closes archive periods in one transaction; a closed period is left as it is',
    body: unarchiveRequestSchema,
    response: { status: 200, schema: periodBatchResultSchema },
    handle: ({ body }, context) =>
      runGroupWrite(context, { groupId: body.groupId, permission: 'editRecords' }, (access) =>
        unarchiveAnimals(access, body),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/archive-periods/batch-delete',
    operationId: 'deleteArchivePeriods',
    summary: 'Undoes archiving by deleting the periods; ids that do not exist are ignored',
    body: periodDeletionSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ body: { groupId, ids } }, context) =>
      runGroupWrite(context, { groupId, permission: 'editRecords' }, async () => {
        await ArchivePeriodModel.destroy({ where: { groupId, id: ids } });
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/archive-periods/reopen',
    operationId: 'reopenArchivePeriods',
    summary: "Undoes the caller's own unarchiving, and restores the assignments that it ended",
    body: reopenRequestSchema,
    response: { status: 200, schema: periodBatchResultSchema },
    handle: ({ body }, context) =>
      runGroupWrite(context, { groupId: body.groupId, permission: 'editRecords' }, (access) =>
        reopenPeriods(access, body),
      ),
  }),
  defineRoute({
    method: 'patch',
    path: '/archive-periods/:id',
    operationId: 'updateArchivePeriod',
    summary: "Corrects a period's start date, reason or note",
    params: idParamsSchema,
    body: periodUpdateSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params, body }, context) =>
      runRecordWrite(
        context,
        { model: ArchivePeriodModel, id: params.id, permission: 'editRecords' },
        (period, access) => updatePeriod(access, period, body),
      ),
  }),
];
