import compression from 'compression';
import type { Express } from 'express';
import express from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.ts';
import { createErrorHandler, handleUnknownRoute } from './http/errorHandler.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { createRouter } from './http/router.ts';
import { ROUTES } from './routes.ts';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.configuration.TRUST_PROXY);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger), helmet(), compression());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createRouter(ROUTES, dependencies));
  app.use(handleUnknownRoute, createErrorHandler(dependencies.logger));
  return app;
}
