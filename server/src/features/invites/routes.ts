import { z } from 'zod';

import { ROLES } from '../../domain/records/index.ts';
import type { RateLimit } from '../../http/rateLimit.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import {
  createTextSchema,
  groupParamsSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { requireGroupAccess } from '../groups/access.ts';
import { ownMembershipSchema } from '../users/schemas.ts';
import type { InviteModel } from './model.ts';
import { createInvite, listOpenInvites, redeemInvite, revokeInvite } from './service.ts';

const REDEMPTIONS_PER_USER: RateLimit = {
  name: 'redemptions-per-user',
  requestCount: 10,
  windowSeconds: 900,
};

const inviteSchema = z
  .object({ id: idSchema, code: z.string(), role: z.enum(ROLES), expiresAt: timestampSchema })
  .meta({ id: 'Invite' });

function presentInvite({ id, code, role, expiresAt }: InviteModel): z.infer<typeof inviteSchema> {
  return { id, code, role, expiresAt: expiresAt.toISOString() };
}

export const inviteRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/groups/:groupId/invites',
    operationId: 'createInvite',
    summary: 'Creates an invite code that is valid for 7 days',
    params: groupParamsSchema,
    body: z.strictObject({ role: z.enum(ROLES) }),
    response: { status: 201, schema: inviteSchema },
    async handle({ params, body }, context) {
      const access = await requireGroupAccess(context, params.groupId, 'coordinateVolunteers');
      return presentInvite(await createInvite(access, body.role, context.dependencies.getNow()));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/groups/:groupId/invites',
    operationId: 'listInvites',
    summary: 'Lists the unused, unexpired invites for the roles that the user manages',
    params: groupParamsSchema,
    response: { status: 200, schema: z.object({ invites: z.array(inviteSchema) }) },
    async handle({ params }, context) {
      const access = await requireGroupAccess(context, params.groupId, 'coordinateVolunteers');
      return { invites: (await listOpenInvites(access, context.dependencies.getNow())).map(presentInvite) };
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/invites/:id',
    operationId: 'revokeInvite',
    summary: 'Revokes an unused invite',
    params: idParamsSchema,
    response: { status: 204 },
    handle: ({ params }, context) => revokeInvite(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/invites/redeem',
    operationId: 'redeemInvite',
    summary: 'Joins the group of an invite code',
    body: z.strictObject({ code: createTextSchema(32).min(1) }),
    response: { status: 201, schema: ownMembershipSchema },
    async handle({ body }, context) {
      await consumeRateLimit(context, REDEMPTIONS_PER_USER, context.user.id);
      return redeemInvite(context, body.code);
    },
  }),
];
