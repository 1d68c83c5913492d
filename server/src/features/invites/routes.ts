import { z } from 'zod';

import { ROLES } from '../../domain/records/index.ts';
import type { RateLimit } from '../../http/rateLimit.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { createTextSchema, groupParamsSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import { requireGroupAccess } from '../groups/access.ts';
import { ownMembershipSchema } from '../users/schemas.ts';
import { createInvite, redeemInvite } from './service.ts';

const REDEMPTIONS_PER_USER: RateLimit = {
  name: 'redemptions-per-user',
  requestCount: 10,
  windowSeconds: 900,
};

const inviteSchema = z
  .object({ id: idSchema, code: z.string(), role: z.enum(ROLES), expiresAt: timestampSchema })
  .meta({ id: 'Invite' });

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
      const { id, code, role, expiresAt } = await createInvite(
        access,
        body.role,
        context.dependencies.getNow(),
      );
      return { id, code, role, expiresAt: expiresAt.toISOString() };
    },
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
