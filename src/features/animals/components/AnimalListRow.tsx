import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Animal, ArchivePeriod } from '@domain/records';
import { joinDetails } from '@domain/text';
import { AnimalAvatar } from '@/components/common/AnimalAvatar';
import { Badge } from '@/components/common/Badge';
import { ListRow } from '@/components/common/ListRow';
import { CheckMark } from '@/components/form/Checkbox';
import { describePeriod } from '@/features/archive/services/archiveLabels';
import { PendingMark } from '@/features/sync/components/PendingMark';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';

import type { AnimalSelection } from '../hooks/useAnimalSelection';
import { describeAnimal, formatTag } from '../services/animalLabels';

type AnimalListRowProps = {
  animal: Animal;
  openPeriod: ArchivePeriod | undefined;
  overdueCount: number;
  selection: AnimalSelection;
};

export function AnimalListRow({
  animal,
  openPeriod,
  overdueCount,
  selection,
}: AnimalListRowProps): ReactNode {
  const navigation = useNavigation();
  const { today } = useLocalDay();
  const canEdit = usePermission('editRecords');
  const { selectedIds, setSelected } = selection;
  // The breed gives way to the badge, so that the subtitle stays on one line.
  const activeSubtitle = describeAnimal(overdueCount > 0 ? { ...animal, breed: null } : animal, today);
  const content = {
    title: animal.name,
    subtitle: openPeriod
      ? joinDetails([describePeriod(openPeriod, today), animal.species, formatTag(animal)])
      : activeSubtitle,
    leading: <AnimalAvatar animal={animal} size={52} />,
    badge: overdueCount > 0 && <Badge tone="danger" label={`${overdueCount} overdue`} />,
  };

  if (selectedIds) {
    const isSelected = selectedIds.has(animal.id);
    return (
      <ListRow
        {...content}
        role="checkbox"
        aria-checked={isSelected}
        trailing={<CheckMark isChecked={isSelected} />}
        onPress={() => setSelected([animal], !isSelected)}
      />
    );
  }
  return (
    <ListRow
      {...content}
      trailing={<PendingMark recordId={openPeriod?.id ?? animal.id} />}
      hasChevron
      onPress={() => navigation.navigate('AnimalDetail', { animalId: animal.id })}
      onLongPress={canEdit ? () => setSelected([animal], true) : undefined}
    />
  );
}
