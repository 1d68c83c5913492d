import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerResult } from 'expo-image-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { LocalFile } from './fileTransfer';

/** Enough to read the small print of a photographed page. */
const MAX_IMAGE_EDGE = 2560;
const JPEG_QUALITY = 0.85;
/** Where the three libraries write their results, in the app's cache directory on both platforms. */
const RESULT_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

export class CameraPermissionError extends Error {
  constructor() {
    super('The camera permission is denied');
  }
}

/** Photos are returned as JPEG files, and as an empty list when the user cancels. */
export type MediaPicker = {
  /** Resolves with null when the user cancels. */
  pickFile: (mimeTypes: string[]) => Promise<LocalFile | null>;
  pickPhotos: (maxCount: number) => Promise<LocalFile[]>;
  /** Rejects with `CameraPermissionError` when the permission is denied. */
  takePhoto: () => Promise<LocalFile[]>;
  /** The result of a picker during which Android destroyed the app. */
  readPendingPhotos: () => Promise<LocalFile[]>;
  /** For formats that the server cannot decode, such as HEIC. */
  convertToJpeg: (file: Pick<LocalFile, 'uri' | 'name'>) => Promise<LocalFile>;
  /** Deletes the app's copies of every picked file. */
  deleteCopies: () => Promise<void>;
};

async function convertToJpeg({ uri, name }: Pick<LocalFile, 'uri' | 'name'>): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_IMAGE_EDGE)
    context.resize(original.width > original.height ? { width: MAX_IMAGE_EDGE } : { height: MAX_IMAGE_EDGE });
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const sharedObject of [original, resized, context]) sharedObject.release();
  return {
    uri: result.uri,
    name: `${name.replace(/\.\w+$/, '')}.jpg`,
    mimeType: 'image/jpeg',
    sizeBytes: null,
  };
}

/** One at a time, because a decoded camera image takes up to 200 MB. */
async function convertAssets({ assets }: ImagePickerResult): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  for (const { uri } of assets ?? []) files.push(await convertToJpeg({ uri, name: 'Photo' }));
  return files;
}

export const expoMediaPicker: MediaPicker = {
  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })).assets?.[0];
    return asset
      ? { uri: asset.uri, name: asset.name, mimeType: asset.mimeType ?? null, sizeBytes: asset.size ?? null }
      : null;
  },

  async pickPhotos(maxCount) {
    const options = {
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    };
    return convertAssets(await launchImageLibraryAsync(options));
  },

  async takePhoto() {
    if (!(await requestCameraPermissionsAsync()).granted) throw new CameraPermissionError();
    return convertAssets(await launchCameraAsync());
  },

  async readPendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? convertAssets(result) : [];
  },

  convertToJpeg,

  async deleteCopies() {
    for (const name of RESULT_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
