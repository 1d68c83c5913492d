import { STATUS_CODES } from 'node:http';

import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { DatabaseError, ForeignKeyConstraintError, UniqueConstraintError } from 'sequelize';

import { isConnectionFailure } from '../database/isConnectionFailure.ts';
import { HttpError } from './HttpError.ts';

const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';

export function handleUnknownRoute(request: Request): never {
  throw new HttpError(404, 'route_not_found', `No ${request.method} route matches this path`);
}

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof UniqueConstraintError) {
    return new HttpError(409, 'already_exists', 'A record with this id or key already exists');
  }
  if (error instanceof ForeignKeyConstraintError) {
    return new HttpError(404, 'not_found', 'A referenced record does not exist in this group');
  }
  if (
    error instanceof DatabaseError &&
    'code' in error.original &&
    error.original.code === INSUFFICIENT_PRIVILEGE_SQLSTATE
  ) {
    return new HttpError(403, 'forbidden', 'The database rejected the write for this role');
  }
  if (isConnectionFailure(error)) {
    return new HttpError(503, 'database_unavailable', 'The database is unavailable');
  }
  // Express and its body parser mark client errors with `status`.
  const status = error instanceof Error && 'status' in error ? error.status : undefined;
  if (status === 413) return new HttpError(413, 'body_too_large', 'The JSON body exceeds 1 MB');
  if (typeof status === 'number' && status >= 400 && status < 500) {
    return new HttpError(status, 'malformed_request', 'The request path or body cannot be decoded');
  }
  return new HttpError(500, 'internal_error', 'The request failed unexpectedly');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express identifies an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, extensions, cause } = toHttpError(error);
    if (status >= 500) logger.error({ error: cause ?? error }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response.removeHeader('Content-Disposition');
    response
      .status(status)
      .type('application/problem+json')
      .json({ title: STATUS_CODES[status], status, code, detail: message, ...extensions });
  };
}
