import { useMutationState, useQuery } from '@tanstack/react-query';

import { useDevice } from '@/services/device/DeviceContext';
import { useAccount, useSession } from '@/services/session/SessionContext';

import type { UnsentPhoto } from '../services/UnsentPhotoStore';
import { UnsentPhotoStore } from '../services/UnsentPhotoStore';

/** The key of both the list's query and the upload mutations. */
export const UNSENT_PHOTOS_KEY = ['unsentPhotos'];

/** `error` is that of the last attempt, and null if there was none since the app started. */
type PhotoUpload = UnsentPhoto & { isUploading: boolean; error: Error | null };

/** The unsent photos of all of the user's groups, without those of deleted animals. */
export function useUnsentPhotos(): PhotoUpload[] {
  const { userId, engine } = useSession();
  const store = new UnsentPhotoStore(useDevice(), userId);
  const groupIds = useAccount().memberships.map(({ groupId }) => groupId);
  const { data: photos = [] } = useQuery({
    queryKey: [...UNSENT_PHOTOS_KEY, userId, groupIds],
    queryFn: async () => (await Promise.all(groupIds.map((groupId) => store.listPhotos(groupId)))).flat(),
  });
  const attempts = useMutationState({
    filters: { mutationKey: UNSENT_PHOTOS_KEY },
    select: ({ state: { variables, status, error } }) => ({
      id: (variables as UnsentPhoto).id,
      status,
      error,
    }),
  });

  return photos
    .filter(({ groupId, animalId }) => engine.getRecords(groupId)?.animals.has(animalId) ?? true)
    .map((photo) => {
      const attempt = attempts.findLast(({ id }) => id === photo.id);
      return { ...photo, isUploading: attempt?.status === 'pending', error: attempt?.error ?? null };
    });
}
