import type { Route } from '../../http/route.ts';
import { definePublicRoute } from '../../http/route.ts';
import { renderPrivacyPage } from './privacyPage.ts';

export const privacyRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/privacy',
    operationId: 'getPrivacyPage',
    summary: 'Returns the privacy page, which explains how to delete an account',
    response: { status: 200, contentType: 'text/html' },
    handle(_input, { dependencies, response }) {
      response.type('html').send(renderPrivacyPage(dependencies.configuration.CONTACT_EMAIL));
      return Promise.resolve();
    },
  }),
];
