import { z } from 'zod';

import { ROLES } from '../../domain/records/index.ts';
import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { groupParamsSchema, idParamsSchema, writeResultSchema } from '../../http/schemas.ts';
import { MembershipModel } from '../groups/model.ts';
import { runRecordWrite } from '../sync/groupWrite.ts';
import { changeRole, leaveGroup, removeMember, transferOwnership } from './service.ts';

export const memberRoutes: Route[] = [
  defineRoute({
    method: 'patch',
    path: '/memberships/:id',
    operationId: 'changeRole',
    summary: "Changes an active member's role",
    params: idParamsSchema,
    body: z.strictObject({ role: z.enum(ROLES) }),
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params, body }, context) =>
      runRecordWrite(
        context,
        { model: MembershipModel, id: params.id, permission: 'manageGroup' },
        (membership, access) => changeRole(context.dependencies, access, membership, body.role),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/memberships/:id',
    operationId: 'removeMember',
    summary: 'Removes a member; a coordinator can remove volunteers only',
    params: idParamsSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params }, context) =>
      runRecordWrite(
        context,
        { model: MembershipModel, id: params.id, permission: 'coordinateVolunteers' },
        (membership, access) => removeMember(context.dependencies, access, membership),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/memberships/:id/transfer-ownership',
    operationId: 'transferOwnership',
    summary: 'Makes an active member the owner; the previous owner becomes an editor or coordinator',
    params: idParamsSchema,
    response: { status: 200, schema: writeResultSchema },
    handle: ({ params }, context) =>
      runRecordWrite(
        context,
        { model: MembershipModel, id: params.id, permission: 'manageGroup' },
        (membership, access) => transferOwnership(access, membership),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/groups/:groupId/membership',
    operationId: 'leaveGroup',
    summary: "Ends the user's own membership or application; returns 409 for the owner",
    params: groupParamsSchema,
    response: { status: 204 },
    handle: ({ params }, context) => leaveGroup(context, params.groupId),
  }),
];
