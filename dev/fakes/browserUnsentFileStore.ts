import { createStore, del, delMany, entries, set } from 'idb-keyval';

import type { LocalFile } from '@/services/device/fileTransfer';
import type { UnsentFileStore } from '@/services/device/unsentFileStore';

const store = createStore('unsent-files', 'files');

async function listEntries(directoryPath: string): Promise<[path: string, file: File][]> {
  return (await entries<string, File>(store)).filter(([path]) => path.startsWith(`${directoryPath}/`));
}

function toLocalFile(file: File): LocalFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, sizeBytes: file.size };
}

/** IndexedDB, because an object URL ends with the page. */
export const browserUnsentFileStore: UnsentFileStore = {
  async saveFile(directoryPath, { uri, name }) {
    const blob = await (await fetch(uri)).blob();
    const file = new File([blob], name, { type: blob.type });
    await set(`${directoryPath}/${name}`, file, store);
    return toLocalFile(file);
  },
  listFiles: async (directoryPath) => (await listEntries(directoryPath)).map(([, file]) => toLocalFile(file)),
  deleteFile: (directoryPath, fileName) => del(`${directoryPath}/${fileName}`, store),
  async deleteDirectory(directoryPath) {
    const paths = (await listEntries(directoryPath)).map(([path]) => path);
    await delMany(paths, store);
  },
};
