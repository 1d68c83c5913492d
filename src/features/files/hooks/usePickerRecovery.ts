import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDevice } from '@/services/device/DeviceContext';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';

import type { PickerDraft } from '../services/pickerDraft';
import { getPickerDraftKey } from '../services/pickerDraft';

/** At start, reopens the form that was waiting for the camera when the app was destroyed. */
export function usePickerRecovery(): void {
  const navigation = useNavigation();
  const { mediaPicker } = useDevice();
  const { storage } = useSession().engine;
  const draftKey = getPickerDraftKey(useGroup().groupId);

  useEffect(() => {
    async function restoreDraft(): Promise<void> {
      const draft = await storage.readValue<PickerDraft>(draftKey);
      if (!draft) return;
      await storage.removeValues([draftKey]);
      const photos = await mediaPicker.readPendingPhotos().catch(() => []);
      const [file] = photos;
      if (draft.purpose === 'document') {
        if (file) navigation.navigate('DocumentUpload', { animalId: draft.animalId, file });
      } else if (file || draft.values) {
        const newPhotos = [...(draft.values?.newPhotos ?? []), ...photos];
        navigation.navigate('AnimalEdit', {
          animalId: draft.animalId,
          draft: { ...draft.values, newPhotos },
        });
      }
    }
    // Unreadable storage holds no draft to restore.
    restoreDraft().catch(() => undefined);
  }, [navigation, mediaPicker, storage, draftKey]);
}
