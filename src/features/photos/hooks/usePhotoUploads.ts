import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { LIMITS } from '@domain/limits';
import { useToast } from '@/components/common/ToastContext';
import { useFileWrite } from '@/features/files/hooks/useFileWrite';
import { UPLOAD_MESSAGES } from '@/features/files/services/fileMessages';
import { describeError } from '@/services/api/errorMessages';
import { uploadToApi } from '@/services/api/transfers';
import { useDevice } from '@/services/device/DeviceContext';
import type { LocalFile } from '@/services/device/fileTransfer';
import { useSession } from '@/services/session/SessionContext';

const MUTATION_KEY = ['photoUpload'];
const PHOTO_MESSAGES = {
  ...UPLOAD_MESSAGES,
  offline: 'Photos need a connection.',
  unsupported_file_type: "This kind of file can't be used as a photo.",
  photo_limit_reached: `An animal can have up to ${LIMITS.photoCount} photos. Delete one to make room.`,
};

type UploadVariables = { animalId: string; file: LocalFile };
/** `errorMessage` is null while the upload is waiting or running. */
export type PhotoUpload = UploadVariables & { mutationId: number; errorMessage: string | null };

/**
 * Uploads run one at a time, in order, and continue after the screen closes. They are kept in React
 * Query's mutation cache, where a failed one stays until it is discarded or the app is closed.
 */
export function useUploadPhotos(): (animalId: string, files: LocalFile[]) => void {
  const { connection } = useSession();
  const { fileTransfer } = useDevice();
  const sendFileWrite = useFileWrite();
  const showToast = useToast();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: 'photoUpload' },
    gcTime: Infinity,
    mutationFn: ({ animalId, file }: UploadVariables) =>
      sendFileWrite(() =>
        uploadToApi(fileTransfer, connection, { path: `/animals/${animalId}/photos`, file }),
      ),
    onError: (error) =>
      showToast({
        message: `${describeError(error, PHOTO_MESSAGES)} The unsent photo is on the Profile tab.`,
      }),
  });
  return (animalId, files) => files.forEach((file) => mutate({ animalId, file }));
}

/** The animal's uploads that are running or have failed. */
export function usePhotoUploads(animalId: string | undefined): PhotoUpload[] {
  const uploads = useMutationState({
    filters: { mutationKey: MUTATION_KEY, predicate: ({ state }) => state.status !== 'success' },
    select: ({ mutationId, state }): PhotoUpload => ({
      ...(state.variables as UploadVariables),
      mutationId,
      errorMessage: state.error && describeError(state.error, PHOTO_MESSAGES),
    }),
  });
  return uploads.filter((upload) => upload.animalId === animalId);
}

export function useDiscardUpload(): (upload: PhotoUpload) => void {
  const cache = useQueryClient().getMutationCache();
  return ({ mutationId }) => {
    const mutation = cache.getAll().find((candidate) => candidate.mutationId === mutationId);
    if (mutation) cache.remove(mutation);
  };
}
