import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useToast } from '@/components/common/ToastContext';
import { useFileWrite } from '@/features/files/hooks/useFileWrite';
import { PHOTO_MESSAGES } from '@/features/files/services/fileMessages';
import { describeError } from '@/services/api/errorMessages';
import { uploadToApi } from '@/services/api/transfers';
import { useDevice } from '@/services/device/DeviceContext';
import type { LocalFile } from '@/services/device/fileTransfer';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';

import type { UnsentPhoto } from '../services/UnsentPhotoStore';
import { UnsentPhotoStore } from '../services/UnsentPhotoStore';
import { UNSENT_PHOTOS_KEY } from './useUnsentPhotos';

type PhotoUploader = {
  /** Resolves once the files are stored on the phone and their uploads have started. */
  addPhotos: (animalId: string, files: LocalFile[]) => Promise<void>;
  sendPhotos: (photos: UnsentPhoto[]) => void;
  discardPhoto: (photo: UnsentPhoto) => Promise<void>;
};

/**
 * Uploads run one at a time, in order, and continue after the screen closes. A photo stays on the phone until
 * the server has accepted it or the user discards it.
 */
export function usePhotoUploader(): PhotoUploader {
  const { connection, userId } = useSession();
  const { groupId } = useGroup();
  const device = useDevice();
  const queryClient = useQueryClient();
  const sendFileWrite = useFileWrite();
  const showToast = useToast();
  const store = new UnsentPhotoStore(device, userId);
  const refreshList = (): Promise<void> => queryClient.invalidateQueries({ queryKey: UNSENT_PHOTOS_KEY });

  async function discardPhoto(photo: UnsentPhoto): Promise<void> {
    await store.deletePhoto(photo);
    await refreshList();
  }

  const upload = useMutation({
    mutationKey: UNSENT_PHOTOS_KEY,
    scope: { id: 'photoUpload' },
    async mutationFn(photo: UnsentPhoto) {
      const request = {
        path: `/animals/${photo.animalId}/photos`,
        file: photo.file,
        idempotencyKey: photo.id,
      };
      await sendFileWrite(() => uploadToApi(device.fileTransfer, connection, request));
      await discardPhoto(photo);
    },
    onError: (error) =>
      showToast({ message: `${describeError(error, PHOTO_MESSAGES)} The photo is kept on this phone.` }),
  });

  function sendPhotos(photos: UnsentPhoto[]): void {
    for (const photo of photos) upload.mutate(photo);
  }

  async function addPhotos(animalId: string, files: LocalFile[]): Promise<void> {
    try {
      sendPhotos(await store.savePhotos(groupId, animalId, files));
    } catch {
      showToast({ message: "Couldn't save every photo. This phone's storage may be full." });
    }
    await refreshList();
  }

  return { addPhotos, sendPhotos, discardPhoto };
}
