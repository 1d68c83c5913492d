import type { ReactNode } from 'react';

import { formatCount } from '@domain/text';
import { Notice } from '@/components/common/Notice';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { PHOTO_MESSAGES } from '@/features/files/services/fileMessages';
import { describeError } from '@/services/api/errorMessages';
import { ApiError } from '@/services/api/errors';
import { useGroupRecords } from '@/services/sync/hooks';

import { usePhotoUploader } from '../hooks/usePhotoUploader';
import { useUnsentPhotos } from '../hooks/useUnsentPhotos';

/** Offers to send the photos that are only on this phone: one animal's, or the whole group's without `animalId`. */
export function UnsentPhotosNotice({ animalId }: { animalId?: string }): ReactNode {
  const { animals } = useGroupRecords();
  const { sendPhotos } = usePhotoUploader();
  const photos = useUnsentPhotos().filter(
    (photo) => !photo.isUploading && (animalId ? photo.animalId === animalId : animals.has(photo.animalId)),
  );
  if (photos.length === 0) return null;

  const subjects = [...new Set(photos.map((photo) => photo.animalId))].flatMap((id) => animals.get(id) ?? []);
  const lastError = photos.at(-1)?.error;
  const sentences = [
    `${formatCount(photos.length, 'photo')} of ${describeAnimals(subjects)} not sent.`,
    lastError instanceof ApiError && describeError(lastError, PHOTO_MESSAGES),
    'Tap to try again.',
  ];
  return (
    <Notice
      icon="cloud-upload-outline"
      message={sentences.filter(Boolean).join(' ')}
      onPress={() => sendPhotos(photos)}
    />
  );
}
