import { z } from 'zod';

import { GROUP_TYPES } from '../../domain/records/index.ts';
import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { groupParamsSchema, idSchema, nameSchema, writeResultSchema } from '../../http/schemas.ts';
import { runGroupWrite } from '../sync/groupWrite.ts';
import { ownMembershipSchema } from '../users/schemas.ts';
import { createGroup, deleteGroup, renameGroup } from './service.ts';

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
  defineRoute({
    method: 'patch',
    path: '/groups/:groupId',
    operationId: 'renameGroup',
    summary: 'Renames a group',
    params: groupParamsSchema,
    body: z.strictObject({ name: nameSchema }),
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params, body }, context) =>
      runGroupWrite(context, { groupId: params.groupId, permission: 'manageGroup' }, (access) =>
        renameGroup(access, body.name),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/groups/:groupId',
    operationId: 'deleteGroup',
    summary: 'Deletes a group with all of its records and files',
    params: groupParamsSchema,
    response: { status: 204 },
    handle: ({ params }, context) => deleteGroup(context, params.groupId),
  }),
];
