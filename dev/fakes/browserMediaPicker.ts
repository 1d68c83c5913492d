import type { LocalFile } from '@/services/device/fileTransfer';
import type { MediaPicker } from '@/services/device/mediaPicker';
import { expoMediaPicker } from '@/services/device/mediaPicker';

function chooseFiles(mimeTypes: string[], allowsMultiple: boolean): Promise<LocalFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: mimeTypes.join(),
      multiple: allowsMultiple,
    });
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].map((file) => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          mimeType: file.type,
          sizeBytes: file.size,
        })),
      );
    input.click();
  });
}

/** The file dialog stands in for the camera and the photo library. */
export const browserMediaPicker: MediaPicker = {
  pickFile: async (mimeTypes) => (await chooseFiles(mimeTypes, false))[0] ?? null,
  pickPhotos: (maxCount) => chooseFiles(['image/*'], maxCount > 1),
  takePhoto: () => chooseFiles(['image/*'], false),
  readPendingPhotos: () => Promise.resolve([]),
  convertToJpeg: expoMediaPicker.convertToJpeg,
  deleteCopies: () => Promise.resolve(),
};
