import type { Request, RequestHandler } from 'express';
import multer, { MulterError } from 'multer';

import { createFieldError, HttpError } from '../../http/HttpError.ts';

const FIELD_LIMITS = { files: 1, fields: 10, fieldSize: 64 * 1024, fieldNestingDepth: 0 };

function toUploadError(error: unknown, maxBytes: number): HttpError {
  if (!(error instanceof MulterError))
    return new HttpError(400, 'upload_incomplete', 'The multipart body is malformed or truncated');
  return error.code === 'LIMIT_FILE_SIZE'
    ? new HttpError(413, 'file_too_large', `file: must not exceed ${maxBytes} bytes`)
    : createFieldError(error.field ?? 'body', error.message);
}

/**
 * Creates a route's `parseUpload`. The part "file" is held in memory, so a refused or interrupted
 * upload writes nothing to disk. The handler reads it with `requireUploadedFile`.
 */
export function createUploadParser(maxBytes: number): RequestHandler {
  const parseMultipart = multer({
    storage: multer.memoryStorage(),
    defParamCharset: 'utf8',
    limits: { ...FIELD_LIMITS, fileSize: maxBytes },
  }).single('file');
  return (request, response, next) =>
    parseMultipart(request, response, (error?: unknown) =>
      next(error ? toUploadError(error, maxBytes) : undefined),
    );
}

/** Throws 422 when the part "file" is missing or empty. */
export function requireUploadedFile({ file }: Request): Express.Multer.File {
  if (!file) throw createFieldError('file', 'is required as a multipart file part', 'file_missing');
  if (file.size === 0) throw createFieldError('file', 'must not be empty', 'file_empty');
  return file;
}
