import { z } from 'zod';

import { createFieldError } from '../../http/HttpError.ts';
import { idSchema } from '../../http/schemas.ts';

const versionSchema = z.int32().min(0);

const cursorSchema = z.object({
  epoch: z.string(),
  role: z.string(),
  /** The client holds every change up to this version. */
  version: versionSchema,
  /** Present while the changes up to `targetVersion` span several pages. */
  page: z
    .object({
      targetVersion: versionSchema,
      streamName: z.string(),
      lastVersion: versionSchema,
      lastId: idSchema,
    })
    .optional(),
});

export type SyncCursor = z.infer<typeof cursorSchema>;

export function encodeCursor(cursor: SyncCursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(encodedCursor: string): SyncCursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(encodedCursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'must be a value returned by this route', 'invalid_cursor');
  }
}
