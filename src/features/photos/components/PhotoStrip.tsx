import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { LIMITS } from '@domain/limits';
import type { Animal } from '@domain/records';
import { formatCount } from '@domain/text';
import { ChipGroup } from '@/components/common/ChipGroup';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { FileSourceSheet } from '@/features/files/components/FileSourceSheet';
import type { PickerDraft } from '@/features/files/services/pickerDraft';
import { getPhotoPath } from '@/services/api/filePaths';
import type { LocalFile } from '@/services/device/fileTransfer';
import { usePermission } from '@/services/session/GroupContext';

import { usePhotoUploader } from '../hooks/usePhotoUploader';
import { useUnsentPhotos } from '../hooks/useUnsentPhotos';
import type { UnsentPhoto } from '../services/UnsentPhotoStore';
import { AddPhotoTile, LocalPhotoTile, StoredPhotoTile } from './PhotoTiles';
import { UnsentPhotosNotice } from './UnsentPhotosNotice';

type PhotoStripProps = {
  /** Undefined for an animal that has not been saved. */
  animal?: Animal;
  /** Photos that a form uploads when it is saved. */
  chosenFiles?: LocalFile[];
  getDraft: () => PickerDraft;
  onAdd: (files: LocalFile[]) => void;
  onRemove?: (file: LocalFile) => void;
};

export function PhotoStrip({
  animal,
  chosenFiles = [],
  getDraft,
  onAdd,
  onRemove,
}: PhotoStripProps): ReactNode {
  const navigation = useNavigation();
  const canEdit = usePermission('editRecords');
  const uploads = useUnsentPhotos().filter(({ animalId }) => animalId === animal?.id);
  const { discardPhoto } = usePhotoUploader();
  const [isPicking, setIsPicking] = useState(false);
  const [discardedPhoto, setDiscardedPhoto] = useState<UnsentPhoto | null>(null);
  const photoCount = (animal?.photoIds.length ?? 0) + uploads.length + chosenFiles.length;
  const remainingCount = LIMITS.photoCount - photoCount;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function confirmDiscard(photo: UnsentPhoto): void {
    setDiscardedPhoto(null);
    void discardPhoto(photo);
  }

  const addTile = canEdit && remainingCount > 0 && (
    <AddPhotoTile isWide={photoCount === 0} onPress={openPicker} />
  );
  return (
    <>
      {photoCount === 0 ? (
        addTile
      ) : (
        <ChipGroup layout="scroll">
          {addTile}
          {chosenFiles.map((file) => (
            <LocalPhotoTile key={file.uri} uri={file.uri} status="chosen" onRemove={() => onRemove?.(file)} />
          ))}
          {uploads.map((upload) => (
            <LocalPhotoTile
              key={upload.id}
              uri={upload.file.uri}
              status={upload.isUploading ? 'uploading' : 'failed'}
              onRemove={() => setDiscardedPhoto(upload)}
            />
          ))}
          {animal?.photoIds.map((photoId, index) => (
            <StoredPhotoTile
              key={photoId}
              path={getPhotoPath(animal.id, photoId, 'thumbnail')}
              position={index + 1}
              onPress={() => navigation.navigate('PhotoViewer', { animalId: animal.id, photoId })}
            />
          ))}
        </ChipGroup>
      )}
      {animal && <UnsentPhotosNotice animalId={animal.id} />}
      {discardedPhoto && (
        <ConfirmSheet
          title="Discard this photo?"
          message="It hasn't been sent. If you took it in Tendfold, this is the only copy."
          confirmLabel="Discard photo"
          isDestructive
          onConfirm={() => confirmDiscard(discardedPhoto)}
          onClose={() => setDiscardedPhoto(null)}
        />
      )}
      {isPicking && (
        <FileSourceSheet
          title="Add photos"
          subtitle={`Room for ${formatCount(remainingCount, 'more photo')}`}
          maxCount={remainingCount}
          draft={getDraft()}
          onPick={onAdd}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
