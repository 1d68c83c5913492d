import { Directory, File, Paths } from 'expo-file-system';

import type { LocalFile } from './fileTransfer';

/** Files that await an upload. Unlike a picker's result, they outlast a restart and the system's cache eviction. */
export type UnsentFileStore = {
  /** Moves `file` into the store as `file.name`, which must be safe as a file name. */
  saveFile: (directoryPath: string, file: LocalFile) => Promise<LocalFile>;
  listFiles: (directoryPath: string) => Promise<LocalFile[]>;
  deleteFile: (directoryPath: string, fileName: string) => Promise<void>;
  /** Includes the subdirectories. */
  deleteDirectory: (directoryPath: string) => Promise<void>;
};

/** A user's directory holds one subdirectory per group. */
export function getUnsentDirectoryPath(userId: string, groupId?: string): string {
  return groupId ? `${userId}/${groupId}` : userId;
}

const getDirectory = (path: string): Directory => new Directory(Paths.document, 'unsent', path);

function toLocalFile({ uri, name, type, size }: File): LocalFile {
  return { uri, name, mimeType: type, sizeBytes: size };
}

export const expoUnsentFileStore: UnsentFileStore = {
  async saveFile(directoryPath, { uri, name }) {
    const directory = getDirectory(directoryPath);
    directory.create({ intermediates: true, idempotent: true });
    const destination = new File(directory, name);
    await new File(uri).move(destination);
    return toLocalFile(destination);
  },

  async listFiles(directoryPath) {
    const directory = getDirectory(directoryPath);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map(toLocalFile);
  },

  async deleteFile(directoryPath, fileName) {
    const file = new File(getDirectory(directoryPath), fileName);
    if (file.exists) file.delete();
  },

  async deleteDirectory(directoryPath) {
    const directory = getDirectory(directoryPath);
    if (directory.exists) directory.delete();
  },
};
