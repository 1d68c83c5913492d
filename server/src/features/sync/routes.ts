import { z } from 'zod';

import type { RecordLists } from '../../domain/groupRecords.ts';
import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { dateSchema, groupParamsSchema, idSchema } from '../../http/schemas.ts';
import { RECORD_SOURCES, RECORD_TYPES } from './recordSources.ts';
import { getSyncPage } from './service.ts';

const recordListsSchema: z.ZodType<RecordLists> = z.object(
  Object.fromEntries(RECORD_TYPES.map((type) => [type, z.array(RECORD_SOURCES[type].schema).optional()])),
);

const syncPageSchema = z
  .object({
    records: recordListsSchema,
    deletions: z
      .array(z.object({ type: z.enum(RECORD_TYPES), id: idSchema }))
      .describe('Apply before `records`'),
    cursor: z.string(),
    hasMore: z.boolean(),
    isReset: z
      .boolean()
      .describe('True when this page starts a full sync, which replaces all cached records'),
    version: z.int().describe('The client holds every write up to this `syncVersion`'),
    epoch: z.string().describe('Changes when the database is restored from a backup'),
    firstCompletionDate: dateSchema.describe('Routine completions due before this date are not synced'),
  })
  .meta({ id: 'SyncPage' });

export const syncRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/groups/:groupId/sync',
    operationId: 'syncGroup',
    summary: 'Returns the changes after a cursor, waiting up to timeoutSeconds for one',
    params: groupParamsSchema,
    query: z.object({
      cursor: z.string().optional(),
      timeoutSeconds: z.coerce.number().int().min(0).max(25).optional(),
    }),
    response: { status: 200, schema: syncPageSchema },
    handle: ({ params, query }, context) => getSyncPage(context, params.groupId, query),
  }),
];
