import type { Readable } from 'node:stream';

import type { FileKey, FileStore } from '../files/fileStore.ts';

/** Resolves with null for a file that was deleted after its record was read. */
export async function openFileIfPresent(fileStore: FileStore, key: FileKey): Promise<Readable | null> {
  try {
    return await fileStore.openFile(key);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}
