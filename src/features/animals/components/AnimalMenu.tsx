import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Animal } from '@domain/records';
import { IconButton } from '@/components/common/IconButton';
import { usePermission } from '@/services/session/GroupContext';

export function AnimalMenu({ animal }: { animal: Animal }): ReactNode {
  const navigation = useNavigation();
  const canEdit = usePermission('editRecords');
  return (
    canEdit && (
      <IconButton
        icon="create-outline"
        label="Edit profile"
        onPress={() => navigation.navigate('AnimalEdit', { animalId: animal.id })}
      />
    )
  );
}
