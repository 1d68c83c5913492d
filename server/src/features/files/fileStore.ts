import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

/** All three parts are UUIDs, except that `fileName` may carry a variant suffix. */
export type FileKey = { groupId: string; animalId: string; fileName: string };

export type FileStore = {
  /** Stores the whole content or nothing. */
  saveFile: (key: FileKey, content: Buffer | Readable) => Promise<void>;
  /** Rejects with `ENOENT` when the file is missing. */
  openFile: (key: FileKey) => Promise<Readable>;
  deleteFile: (key: FileKey) => Promise<void>;
  deleteAnimalFiles: (groupId: string, animalId: string) => Promise<void>;
  deleteGroupFiles: (groupId: string) => Promise<void>;
};

/** Stores each file at `<rootDirectory>/<groupId>/<animalId>/<fileName>`. */
export function createDiskFileStore(rootDirectory: string): FileStore {
  const getFilePath = (key: FileKey): string =>
    path.join(rootDirectory, key.groupId, key.animalId, key.fileName);
  const deletePath = (targetPath: string): Promise<void> => rm(targetPath, { recursive: true, force: true });

  return {
    async saveFile(key, content) {
      const filePath = getFilePath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.partial`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await deletePath(temporaryPath);
      }
    },
    openFile: async (key) => (await open(getFilePath(key))).createReadStream(),
    deleteFile: (key) => deletePath(getFilePath(key)),
    deleteAnimalFiles: (groupId, animalId) => deletePath(path.join(rootDirectory, groupId, animalId)),
    deleteGroupFiles: (groupId) => deletePath(path.join(rootDirectory, groupId)),
  };
}
