import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { isStoredMimeType } from '@domain/fileTypes';
import { useToast } from '@/components/common/ToastContext';
import { MenuSheet } from '@/components/modal/MenuSheet';
import { useDevice } from '@/services/device/DeviceContext';
import type { LocalFile } from '@/services/device/fileTransfer';
import { CameraPermissionError } from '@/services/device/mediaPicker';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';

import type { PickerDraft } from '../services/pickerDraft';
import { getPickerDraftKey } from '../services/pickerDraft';

type FileSourceSheetProps = {
  title: string;
  subtitle: string;
  maxCount: number;
  /** A draft for a document also offers the phone's files. */
  draft: PickerDraft;
  /** Receives at most `maxCount` files, and none when the user cancels. */
  onPick: (files: LocalFile[]) => void;
  onClose: () => void;
};

export function FileSourceSheet({ maxCount, draft, onPick, ...sheetProps }: FileSourceSheetProps): ReactNode {
  const { mediaPicker } = useDevice();
  const { storage } = useSession().engine;
  const draftKey = getPickerDraftKey(useGroup().groupId);
  const showToast = useToast();

  async function pickDocument(): Promise<LocalFile[]> {
    const file = await mediaPicker.pickFile(['application/pdf', 'image/*']);
    if (!file) return [];
    const needsConversion = file.mimeType?.startsWith('image/') && !isStoredMimeType(file.mimeType);
    return [needsConversion ? await mediaPicker.convertToJpeg(file) : file];
  }

  async function pickFiles(openPicker: () => Promise<LocalFile[]>): Promise<void> {
    // The picker opens even when storage is too full for the draft.
    await Promise.allSettled([storage.writeValue(draftKey, draft)]);
    try {
      onPick((await openPicker()).slice(0, maxCount));
    } catch (error) {
      const settingsAction = { label: 'Settings', onPress: () => void Linking.openSettings() };
      showToast(
        error instanceof CameraPermissionError
          ? { message: 'Allow the camera in Settings to take photos.', action: settingsAction }
          : { message: "Couldn't open that. Try again, or choose another file." },
      );
    }
    await Promise.allSettled([storage.removeValues([draftKey])]);
  }

  return (
    <MenuSheet
      {...sheetProps}
      items={[
        {
          label: 'Take a photo',
          icon: 'camera-outline',
          onPress: () => void pickFiles(mediaPicker.takePhoto),
        },
        {
          label: 'Choose from photos',
          icon: 'images-outline',
          onPress: () => void pickFiles(() => mediaPicker.pickPhotos(maxCount)),
        },
        draft.purpose === 'document' && {
          label: 'Choose a file',
          icon: 'folder-open-outline',
          onPress: () => void pickFiles(pickDocument),
        },
      ]}
    />
  );
}
