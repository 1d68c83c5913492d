import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { deleteAccount } from './accountDeletion.ts';
import { accountSchema, userUpdateSchema } from './schemas.ts';
import { getAccount, updateUser } from './service.ts';

export const userRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getAccount',
    summary: "Returns the user's settings, memberships and upcoming push messages",
    response: { status: 200, schema: accountSchema },
    handle: (_input, context) => getAccount(context),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateAccount',
    summary: "Changes the user's settings",
    body: userUpdateSchema,
    response: { status: 200, schema: accountSchema },
    async handle({ body }, context) {
      await updateUser(context, body);
      return getAccount(context);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: "Deletes the user's account and personal data; returns 409 while the user owns a group",
    response: { status: 204 },
    handle: (_input, context) => deleteAccount(context),
  }),
];
