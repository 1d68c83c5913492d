import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';

import { getOpenArchivePeriod } from '@domain/animals';
import type { Animal } from '@domain/records';
import { IconButton } from '@/components/common/IconButton';
import type { MenuItem } from '@/components/modal/MenuSheet';
import { MenuSheet } from '@/components/modal/MenuSheet';
import { ArchiveSheet } from '@/features/archive/components/ArchiveSheet';
import { DeleteAnimalSheet } from '@/features/archive/components/DeleteAnimalSheet';
import { UnarchiveSheet } from '@/features/archive/components/UnarchiveSheet';
import { usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';

type SheetName = 'menu' | 'archive' | 'unarchive' | 'delete';

export function AnimalMenu({ animal }: { animal: Animal }): ReactNode {
  const navigation = useNavigation();
  const isArchived = getOpenArchivePeriod(useGroupRecords(), animal.id) !== undefined;
  const canEdit = usePermission('editRecords');
  const canDelete = usePermission('deleteAnimals');
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const items: (MenuItem | false)[] = [
    canEdit && {
      label: 'Edit profile',
      icon: 'create-outline',
      onPress: () => navigation.navigate('AnimalEdit', { animalId: animal.id }),
    },
    {
      label: 'History',
      description: 'Care, health and notes in one timeline',
      icon: 'time-outline',
      onPress: () => navigation.navigate('AnimalHistory', { animalId: animal.id }),
    },
    canEdit &&
      !isArchived && {
        label: 'Archive',
        description: 'Pauses care and keeps every record',
        icon: 'archive-outline',
        onPress: () => setOpenSheet('archive'),
      },
    canEdit &&
      isArchived && {
        label: 'Unarchive',
        description: 'Choose which routines resume',
        icon: 'arrow-undo-outline',
        onPress: () => setOpenSheet('unarchive'),
      },
    canDelete && {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && <MenuSheet title={animal.name} items={items} onClose={closeSheet} />}
      {openSheet === 'archive' && <ArchiveSheet animals={[animal]} onClose={closeSheet} />}
      {openSheet === 'unarchive' && <UnarchiveSheet animals={[animal]} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <DeleteAnimalSheet animal={animal} onArchive={() => setOpenSheet('archive')} onClose={closeSheet} />
      )}
    </>
  );
}
