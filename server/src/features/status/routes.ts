import { z } from 'zod';

import type { Route } from '../../http/route.ts';
import { definePublicRoute } from '../../http/route.ts';

export const statusRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Succeeds once the database answers',
    response: { status: 200, schema: z.object({ status: z.literal('ok') }) },
    async handle(_input, { dependencies }) {
      await dependencies.sequelize.authenticate();
      return { status: 'ok' as const };
    },
  }),
];
