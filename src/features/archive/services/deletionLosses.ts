import type { GroupRecords } from '@domain/groupRecords';
import { listByAnimal } from '@domain/groupRecords';
import type { Animal } from '@domain/records';
import { getRoutinesById } from '@domain/schedule';
import { formatCount } from '@domain/text';
import type { IconName } from '@/components/common/Icon';

import type { EffectLine } from './effectLabels';

/** One line per kind of record that deleting `animal` removes. `careCount` comes from the server. */
export function describeDeletionLosses(
  records: GroupRecords,
  animal: Animal,
  careCount: number,
): EffectLine[] {
  const ownRoutines = [...getRoutinesById(records).values()].filter(
    ({ assignments }) =>
      assignments.length > 0 && assignments.every(({ animalId }) => animalId === animal.id),
  );
  const losses: [icon: IconName, count: number, singular: string, plural?: string][] = [
    ['checkmark-done-outline', careCount, 'care task'],
    [
      'medkit-outline',
      listByAnimal(records.healthEntries, animal.id).length,
      'health entry',
      'health entries',
    ],
    ['document-text-outline', listByAnimal(records.documents, animal.id).length, 'document'],
    ['image-outline', animal.photoIds.length, 'photo'],
    ['create-outline', listByAnimal(records.animalNotes, animal.id).length, 'note'],
    ['archive-outline', listByAnimal(records.archivePeriods, animal.id).length, 'archive record'],
    [
      'repeat-outline',
      ownRoutines.length,
      'routine that no other animal uses',
      'routines that no other animal uses',
    ],
  ];
  return [
    { icon: 'paw-outline', text: 'The profile' },
    ...losses
      .filter(([, count]) => count > 0)
      .map(([icon, count, singular, plural]) => ({ icon, text: formatCount(count, singular, plural) })),
  ];
}
