import { getDocumentAsync } from 'expo-document-picker';

import type { LocalFile } from './fileTransfer';

export type MediaPicker = {
  /** Resolves with null when the user cancels. */
  pickFile: (mimeTypes: string[]) => Promise<LocalFile | null>;
};

export const expoMediaPicker: MediaPicker = {
  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })).assets?.[0];
    return asset
      ? { uri: asset.uri, name: asset.name, mimeType: asset.mimeType ?? null, sizeBytes: asset.size ?? null }
      : null;
  },
};
