import type { Route } from '../../http/route.ts';
import { defineRoute } from '../../http/route.ts';
import { groupParamsSchema } from '../../http/schemas.ts';
import { answerSchema, conversationQuerySchema, conversationSchema, questionSchema } from './schemas.ts';
import { answerQuestion, deleteConversation, getConversation } from './service.ts';

export const assistantRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/assistant',
    operationId: 'askAssistant',
    summary: "Answers a question from the group's records, with citations",
    body: questionSchema,
    response: { status: 200, schema: answerSchema },
    handle: ({ body }, context) => answerQuestion(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/groups/:groupId/assistant',
    operationId: 'getAssistantConversation',
    summary: "Returns the assistant's availability and one page of the user's own questions",
    params: groupParamsSchema,
    query: conversationQuerySchema,
    response: { status: 200, schema: conversationSchema },
    handle: ({ params, query }, context) => getConversation(context, params.groupId, query.before),
  }),
  defineRoute({
    method: 'delete',
    path: '/groups/:groupId/assistant',
    operationId: 'deleteAssistantConversation',
    summary: "Deletes the user's own questions in the group",
    params: groupParamsSchema,
    response: { status: 204 },
    handle: ({ params }, context) => deleteConversation(context, params.groupId),
  }),
];
