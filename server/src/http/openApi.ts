import type { ResponseConfig, RouteConfig } from '@asteasolutions/zod-to-openapi';
import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import type { Route, RouteResponse } from './route.ts';
import { problemSchema } from './schemas.ts';

const binarySchema = z.string().meta({ format: 'binary' });

function describeResponse(response: RouteResponse): ResponseConfig {
  if ('schema' in response)
    return { description: 'Success', content: { 'application/json': { schema: response.schema } } };
  if ('contentType' in response)
    return { description: 'Success', content: { [response.contentType]: { schema: binarySchema } } };
  return { description: 'Success' };
}

function describeBody({ body, parseUpload }: Route): NonNullable<RouteConfig['request']>['body'] {
  if (parseUpload) {
    const schema = z.object({ ...(body as z.ZodObject | undefined)?.shape, file: binarySchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath({
      method: route.method,
      path: route.path.replace(/:(\w+)/g, '{$1}'),
      operationId: route.operationId,
      summary: route.summary,
      security: route.isPublic ? [] : [{ sessionToken: [] }],
      request: {
        params: route.params as z.ZodObject | undefined,
        query: route.query as z.ZodObject | undefined,
        body: describeBody(route),
      },
      responses: {
        [route.response.status]: describeResponse(route.response),
        default: { description: 'Error', content: { 'application/problem+json': { schema: problemSchema } } },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Tendfold API',
      version: '1.0.0',
      description:
        "A write to a group's records accepts an `Idempotency-Key` header (a UUID). A replay with the same key changes nothing and returns the first result.",
    },
  });
}
