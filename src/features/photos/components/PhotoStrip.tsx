import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { LIMITS } from '@domain/limits';
import type { Animal } from '@domain/records';
import { formatCount } from '@domain/text';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Notice } from '@/components/common/Notice';
import { FileSourceSheet } from '@/features/files/components/FileSourceSheet';
import type { PickerDraft } from '@/features/files/services/pickerDraft';
import { getPhotoPath } from '@/services/api/filePaths';
import type { LocalFile } from '@/services/device/fileTransfer';
import { usePermission } from '@/services/session/GroupContext';

import { useDiscardUpload, usePhotoUploads, useUploadPhotos } from '../hooks/usePhotoUploads';
import { AddPhotoTile, LocalPhotoTile, StoredPhotoTile } from './PhotoTiles';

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
  const uploads = usePhotoUploads(animal?.id);
  const uploadPhotos = useUploadPhotos();
  const discardUpload = useDiscardUpload();
  const [isPicking, setIsPicking] = useState(false);
  const failedUploads = uploads.filter(({ errorMessage }) => errorMessage);
  const errorMessage = failedUploads.at(-1)?.errorMessage;
  const photoCount = (animal?.photoIds.length ?? 0) + uploads.length + chosenFiles.length;
  const remainingCount = LIMITS.photoCount - photoCount;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function retryUploads(): void {
    for (const upload of failedUploads) {
      discardUpload(upload);
      uploadPhotos(upload.animalId, [upload.file]);
    }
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
              key={upload.mutationId}
              uri={upload.file.uri}
              status={upload.errorMessage ? 'failed' : 'uploading'}
              onRemove={() => discardUpload(upload)}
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
      {errorMessage && (
        <>
          <Notice tone="danger" message={errorMessage} />
          <Button label="Try again" icon="refresh" variant="outline" size="pill" onPress={retryUploads} />
        </>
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
