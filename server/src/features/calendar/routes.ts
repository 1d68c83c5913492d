import { z } from 'zod';

import type { Route } from '../../http/route.ts';
import { definePublicRoute, defineRoute } from '../../http/route.ts';
import { groupParamsSchema } from '../../http/schemas.ts';
import { getFeedUrl, readFeed, regenerateFeedUrl } from './service.ts';

export const calendarRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/groups/:groupId/calendar-token',
    operationId: 'getCalendarFeedUrl',
    summary: "Returns the URL of the member's calendar feed, or null before the first one is created",
    params: groupParamsSchema,
    response: { status: 200, schema: z.object({ url: z.url().nullable() }) },
    handle: async ({ params }, context) => ({ url: await getFeedUrl(context, params.groupId) }),
  }),
  defineRoute({
    method: 'post',
    path: '/groups/:groupId/calendar-token',
    operationId: 'regenerateCalendarFeedUrl',
    summary: "Creates a new URL for the member's calendar feed; the previous one stops working",
    params: groupParamsSchema,
    response: { status: 201, schema: z.object({ url: z.url() }) },
    handle: async ({ params }, context) => ({ url: await regenerateFeedUrl(context, params.groupId) }),
  }),
  definePublicRoute({
    method: 'get',
    path: '/cal/:token.ics',
    operationId: 'getCalendarFeed',
    summary: "Returns the next 60 days of routines, health due dates and the member's shifts as iCalendar",
    params: z.object({ token: z.string() }),
    response: { status: 200, contentType: 'text/calendar' },
    async handle({ params }, context) {
      const feed = await readFeed(context, params.token);
      context.response.type('text/calendar').send(feed);
    },
  }),
];
