import type { AnimalFormValues } from '@/features/animals/services/animalForm';
import { getOwnDataKeyPrefix } from '@/services/sync/UserStorage';

/** Stored while the camera or photo library is open, because Android may destroy the app meanwhile. */
export type PickerDraft =
  | { purpose: 'photos'; animalId?: string; values?: AnimalFormValues }
  | { purpose: 'document'; animalId: string };

export function getPickerDraftKey(groupId: string): string {
  return `${getOwnDataKeyPrefix(groupId)}pickerDraft`;
}
