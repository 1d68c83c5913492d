export type FieldError = { field: string; message: string };

/** Becomes an `application/problem+json` response. `code` is stable; clients branch on it. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly extensions: Record<string, unknown> = {},
  ) {
    super(detail);
  }
}

export function createValidationError(errors: FieldError[], code = 'validation_failed'): HttpError {
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new HttpError(422, code, detail, { errors });
}

export function createFieldError(field: string, message: string, code?: string): HttpError {
  return createValidationError([{ field, message }], code);
}

export function createNotFoundError(recordName: string, id: string): HttpError {
  return new HttpError(404, 'not_found', `${recordName} ${id} does not exist`);
}
