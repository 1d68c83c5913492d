import { z } from 'zod';

import { getFirstDate } from '../../domain/months.ts';
import { createNotFoundError } from '../../http/HttpError.ts';
import type { Route, UserContext } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { dateSchema, idParamsSchema } from '../../http/schemas.ts';
import { AnimalModel } from '../animals/model.ts';
import { completionSource } from '../completions/recordSource.ts';
import type { GroupAccess } from '../groups/access.ts';
import { requireGroupAccess } from '../groups/access.ts';
import { readCareTotals, readHistoryPage } from './service.ts';

const monthSchema = z
  .string()
  .refine((month) => dateSchema.safeParse(getFirstDate(month)).success, 'must be a month, YYYY-MM');

const historyPageSchema = z
  .object({ completions: z.array(completionSource.schema), nextCursor: monthSchema.nullable() })
  .meta({ id: 'HistoryPage' });

const careTotalsSchema = z
  .object({ doneCount: z.int(), skippedCount: z.int(), firstDate: dateSchema.nullable() })
  .meta({ id: 'CareTotals' });

async function requireAnimalAccess(context: UserContext, animalId: string): Promise<GroupAccess> {
  const animal = await AnimalModel.findByPk(animalId, { attributes: ['groupId'], raw: true });
  if (!animal) throw createNotFoundError('Animal', animalId);
  return requireGroupAccess(context, animal.groupId, 'readRecords');
}

export const historyRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/animals/:id/history',
    operationId: 'getAnimalHistory',
    summary: "Lists one month of routine care, newest first; sync delivers the rest of the animal's history",
    params: idParamsSchema,
    query: z.object({ cursor: monthSchema.optional() }),
    response: { status: 200, schema: historyPageSchema },
    handle: async ({ params, query }, context) =>
      readHistoryPage(await requireAnimalAccess(context, params.id), params.id, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/animals/:id/care-totals',
    operationId: 'getAnimalCareTotals',
    summary: "Counts an animal's routine care, optionally only before a date",
    params: idParamsSchema,
    query: z.object({ beforeDate: dateSchema.optional() }),
    response: { status: 200, schema: careTotalsSchema },
    async handle({ params, query }, context) {
      await requireAnimalAccess(context, params.id);
      return readCareTotals(context.dependencies.sequelize, params.id, query.beforeDate);
    },
  }),
];
