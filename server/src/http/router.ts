import express, { Router } from 'express';

import type { Dependencies } from '../dependencies.ts';
import type { Route } from './route.ts';

const parseJsonBody = express.json({ limit: '1mb' });

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, parseJsonBody, async (request, response) => {
      const result = await route.execute({ dependencies, request, response });
      if ('schema' in route.response) response.status(route.response.status).json(result);
      else if (route.response.status === 204) response.status(204).end();
    });
  }
  return router;
}
