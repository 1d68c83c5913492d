import { pipeline } from 'node:stream/promises';

import { isConnectionFailure } from '../../database/isConnectionFailure.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { PublicContext, UserContext } from '../../http/route.ts';
import { AnimalModel } from '../animals/model.ts';
import type { GroupAccess } from '../groups/access.ts';
import { requireGroupAccess } from '../groups/access.ts';
import { findGroupId, runRecordWrite } from '../sync/groupWrite.ts';
import type { FileKey } from './fileStore.ts';

type SaveFile = (fileName: string, content: Buffer) => Promise<void>;

function createStorageError(operation: 'read' | 'write', cause: unknown): HttpError {
  const detail = `The server cannot ${operation} files in FILES_DIRECTORY`;
  const error = new HttpError(operation === 'write' ? 507 : 503, 'storage_unavailable', detail);
  return Object.assign(error, { cause });
}

/** Call it before decoding an upload, so that only editors can start that work. */
export async function requireUploadPermission(context: UserContext, animalId: string): Promise<void> {
  await requireGroupAccess(context, await findGroupId(AnimalModel, animalId), 'editRecords');
}

/** Call it after the commit. A failure is logged, because it leaves only an unreferenced file. */
export async function deleteFiles({ dependencies }: PublicContext, keys: FileKey[]): Promise<void> {
  for (const key of keys) {
    await dependencies.fileStore
      .deleteFile(key)
      .catch((error: unknown) => dependencies.logger.error({ error, key }, 'File deletion failed'));
  }
}

/**
 * A write to one animal that also stores files: both take effect, or neither. The files are saved
 * under the group's lock, so that a concurrent deletion of the animal cannot leave them behind.
 */
export async function runFileWrite<Result extends object>(
  context: UserContext,
  animalId: string,
  write: (animal: AnimalModel, access: GroupAccess, saveFile: SaveFile) => Promise<Result>,
): Promise<Result & { syncVersion: number }> {
  const savedKeys: FileKey[] = [];
  const target = { model: AnimalModel, id: animalId, permission: 'editRecords' } as const;
  try {
    return await runRecordWrite(context, target, (animal, access) =>
      write(animal, access, async (fileName, content) => {
        const key = { groupId: access.groupId, animalId, fileName };
        await context.dependencies.fileStore.saveFile(key, content).catch((cause: unknown) => {
          throw createStorageError('write', cause);
        });
        savedKeys.push(key);
      }),
    );
  } catch (error) {
    // A connection lost during COMMIT may have committed. The daily cleanup removes the files if not.
    if (!isConnectionFailure(error)) await deleteFiles(context, savedKeys);
    throw error;
  }
}

export async function streamFile(
  { dependencies, response }: PublicContext,
  key: FileKey,
  mimeType: string,
): Promise<void> {
  const stream = await dependencies.fileStore.openFile(key).catch((cause: NodeJS.ErrnoException) => {
    throw cause.code === 'ENOENT'
      ? new HttpError(404, 'file_not_found', `File ${key.fileName} is missing from FILES_DIRECTORY`)
      : createStorageError('read', cause);
  });
  await pipeline(stream, response.type(mimeType)).catch((error: NodeJS.ErrnoException) => {
    // A phone cancels a download whenever its image scrolls out of view.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
