import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { creationResultSchema, idParamsSchema, writeResultSchema } from '../../http/schemas.ts';
import { AnimalModel } from '../animals/model.ts';
import { filterExistingAnimalIds } from '../animals/service.ts';
import { runGroupWrite, runRecordDeletion, runRecordWrite } from '../sync/groupWrite.ts';
import { HealthEntryModel } from './model.ts';
import { entryBatchSchema, entryCreationSchema, entryDeletionSchema, entryUpdateSchema } from './schemas.ts';
import { createEntries, updateEntry } from './service.ts';

export const healthEntryRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/health-entries',
    operationId: 'createHealthEntry',
    summary: 'Logs a vaccine, treatment, medication, vet visit or weight',
    body: entryCreationSchema,
    response: { status: 201, schema: creationResultSchema },
    handle: ({ body: { id, animalId, ...fields } }, context) =>
      runRecordWrite(
        context,
        { model: AnimalModel, id: animalId, permission: 'editRecords' },
        async (_animal, access) => {
          await createEntries(access, [{ id, animalId }], fields, context.dependencies.getNow());
          return { id };
        },
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/health-entries/batch',
    operationId: 'createHealthEntries',
    summary: 'Logs the same entry for many animals; deleted animals are skipped',
    body: entryBatchSchema,
    response: { status: 201, schema: writeResultSchema },
    handle: ({ body: { groupId, entries, ...fields } }, context) =>
      runGroupWrite(context, { groupId, permission: 'editRecords' }, async (access) => {
        const animalIds = entries.map(({ animalId }) => animalId);
        const existingIds = new Set(await filterExistingAnimalIds(groupId, animalIds));
        const targets = entries.filter(({ animalId }) => existingIds.has(animalId));
        await createEntries(access, targets, fields, context.dependencies.getNow());
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/health-entries/batch-delete',
    operationId: 'deleteHealthEntries',
    summary: 'Deletes health entries and their completions; ids that do not exist are ignored',
    body: entryDeletionSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ body: { groupId, ids } }, context) =>
      runGroupWrite(context, { groupId, permission: 'editRecords' }, async () => {
        await HealthEntryModel.destroy({ where: { groupId, id: ids } });
      }),
  }),
  defineRoute({
    method: 'patch',
    path: '/health-entries/:id',
    operationId: 'updateHealthEntry',
    summary: 'Changes the given fields of a health entry',
    params: idParamsSchema,
    body: entryUpdateSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params, body }, context) =>
      runRecordWrite(
        context,
        { model: HealthEntryModel, id: params.id, permission: 'editRecords' },
        (entry, access) => updateEntry(access, entry, body),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/health-entries/:id',
    operationId: 'deleteHealthEntry',
    summary: 'Deletes a health entry and its completions',
    params: idParamsSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params }, context) =>
      runRecordDeletion(context, { model: HealthEntryModel, id: params.id, permission: 'editRecords' }),
  }),
];
