import { z } from 'zod';

import { LIMITS } from '../../domain/limits.ts';
import type { RateLimit } from '../../http/rateLimit.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import type { Route } from '../../http/route.ts';
import { definePublicRoute, defineRoute } from '../../http/route.ts';
import { userSchema } from '../users/schemas.ts';
import { findOrCreateUser, presentUser } from '../users/service.ts';
import { createSession, deleteSession } from './sessions.ts';
import { consumeSignInCode, sendSignInCode } from './signInCodes.ts';

// The per-client limits allow for 50 volunteers signing in on one network.
const CODES_PER_ADDRESS: RateLimit = { name: 'codes-per-address', requestCount: 5, windowSeconds: 900 };
const CODES_PER_CLIENT: RateLimit = { name: 'codes-per-client', requestCount: 150, windowSeconds: 900 };
const ATTEMPTS_PER_CLIENT: RateLimit = { name: 'attempts-per-client', requestCount: 300, windowSeconds: 900 };

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'sendSignInCode',
    summary: 'E-mails a one-time sign-in code',
    body: z.strictObject({ email: emailSchema }),
    response: { status: 204 },
    async handle({ body }, context) {
      await consumeRateLimit(context, CODES_PER_CLIENT, context.request.ip ?? '');
      await consumeRateLimit(context, CODES_PER_ADDRESS, body.email);
      await sendSignInCode(context.dependencies, body.email);
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchanges a code for a session token, creating the account if needed',
    body: z.strictObject({
      email: emailSchema,
      code: z.string().trim().regex(/^\d+$/).length(LIMITS.signInCodeLength),
    }),
    response: { status: 200, schema: z.object({ token: z.string(), user: userSchema }) },
    async handle({ body }, context) {
      await consumeRateLimit(context, ATTEMPTS_PER_CLIENT, context.request.ip ?? '');
      await consumeSignInCode(context.dependencies, body.email, body.code);
      const user = await findOrCreateUser(body.email);
      return { token: await createSession(user.id, context.dependencies.getNow()), user: presentUser(user) };
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'deleteSession',
    summary: 'Revokes the session token',
    response: { status: 204 },
    handle: (_input, { request }) => deleteSession(request),
  }),
];
