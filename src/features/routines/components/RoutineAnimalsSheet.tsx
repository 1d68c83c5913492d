import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getOpenArchivePeriod } from '@domain/animals';
import type { Animal } from '@domain/records';
import { compareNames, formatCount, joinDetails } from '@domain/text';
import { AnimalAvatar } from '@/components/common/AnimalAvatar';
import { Badge } from '@/components/common/Badge';
import { ListRow } from '@/components/common/ListRow';
import { ListSheet } from '@/components/modal/ListSheet';
import { formatTag } from '@/features/animals/services/animalLabels';
import { useGroupRecords } from '@/services/sync/hooks';

type RoutineAnimalsSheetProps = { title: string; animals: readonly Animal[]; onClose: () => void };

export function RoutineAnimalsSheet({ title, animals, onClose }: RoutineAnimalsSheetProps): ReactNode {
  const navigation = useNavigation();
  const records = useGroupRecords();

  function openAnimal(animalId: string): void {
    onClose();
    navigation.navigate('AnimalDetail', { animalId });
  }

  return (
    <ListSheet
      title={title}
      subtitle={formatCount(animals.length, 'animal')}
      items={[...animals].sort((first, second) => compareNames(first.name, second.name))}
      getKey={({ id }) => id}
      renderRow={(animal) => (
        <ListRow
          title={animal.name}
          subtitle={joinDetails([animal.species, formatTag(animal), animal.location])}
          leading={<AnimalAvatar animal={animal} />}
          badge={getOpenArchivePeriod(records, animal.id) && <Badge label="Archived" tone="neutral" />}
          hasChevron
          onPress={() => openAnimal(animal.id)}
        />
      )}
      onClose={onClose}
    />
  );
}
