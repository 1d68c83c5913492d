import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';

import type { Dependencies } from '../dependencies.ts';
import type { DateString } from '../domain/dates.ts';
import { toLocalTime } from '../domain/timezones.ts';
import { authenticateRequest } from '../features/auth/sessions.ts';
import type { UserModel } from '../features/users/model.ts';
import { createValidationError } from './HttpError.ts';

const MAX_REPORTED_ISSUES = 20;

/** A JSON body, no body, or content that the handler writes to `response` itself. */
export type RouteResponse<Result = unknown> =
  { status: 200 | 201; schema: z.ZodType<Result> } | { status: 204 } | { status: 200; contentType: string };

type RouteDescription<Params, Query, Body, Result> = {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path, such as `/animals/:id`. */
  path: string;
  operationId: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Parses a multipart body with a `file` part after authentication; `body` validates the other parts. */
  parseUpload?: RequestHandler;
  response: RouteResponse<Result>;
};

export type PublicContext = { dependencies: Dependencies; request: Request; response: Response };
/** `today` is the date in the user's time zone. */
export type UserContext = PublicContext & { user: UserModel; today: DateString };

type RouteDefinition<Context, Params, Query, Body, Result> = RouteDescription<Params, Query, Body, Result> & {
  handle: (input: { params: Params; query: Query; body: Body }, context: Context) => Promise<NoInfer<Result>>;
};

export type Route = RouteDescription<unknown, unknown, unknown, unknown> & {
  isPublic: boolean;
  execute: (context: PublicContext) => Promise<unknown>;
};

export function parseInput<Output>(
  schema: z.ZodType<Output> | undefined,
  input: unknown,
  inputName: string,
): Output {
  if (!schema) return undefined as Output;
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw createValidationError(
    result.error.issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map((issue) => ({ field: issue.path.join('.') || inputName, message: issue.message })),
  );
}

async function handleRequest<Context extends PublicContext, Params, Query, Body, Result>(
  definition: RouteDefinition<Context, Params, Query, Body, Result>,
  context: Context,
): Promise<Result> {
  const { request, response } = context;
  const params = parseInput(definition.params, request.params, 'params');
  const query = parseInput(definition.query, request.query, 'query');
  const { parseUpload } = definition;
  if (parseUpload) {
    await new Promise<void>((resolve, reject) => {
      void parseUpload(request, response, (error?: unknown) => (error ? reject(error as Error) : resolve()));
    });
  }
  const body = parseInput(definition.body, request.body, 'body');
  return definition.handle({ params, query, body }, context);
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<PublicContext, Params, Query, Body, Result>,
): Route {
  return { ...definition, isPublic: true, execute: (context) => handleRequest(definition, context) };
}

/** Defines a route that requires a session token. The handler authorizes the action. */
export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<UserContext, Params, Query, Body, Result>,
): Route {
  async function execute(context: PublicContext): Promise<Result> {
    const user = await authenticateRequest(context);
    const today = toLocalTime(context.dependencies.getNow(), user.timezone).date;
    return handleRequest(definition, { ...context, user, today });
  }
  return { ...definition, isPublic: false, execute };
}
