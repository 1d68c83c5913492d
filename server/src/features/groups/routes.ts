import { z } from 'zod';

import { GROUP_TYPES } from '../../domain/records/index.ts';
import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { idSchema, nameSchema } from '../../http/schemas.ts';
import { ownMembershipSchema } from '../users/schemas.ts';
import { createGroup } from './service.ts';

export const groupRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/groups',
    operationId: 'createGroup',
    summary: 'Creates a group owned by the user',
    body: z.strictObject({ id: idSchema, name: nameSchema, type: z.enum(GROUP_TYPES) }),
    response: { status: 201, schema: ownMembershipSchema },
    handle: ({ body }, { dependencies, user }) =>
      dependencies.sequelize.transaction(() => createGroup(user.id, body)),
  }),
];
