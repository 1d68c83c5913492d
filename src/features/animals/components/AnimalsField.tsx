import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { listActiveAnimals } from '@domain/animals';
import { AnimalAvatar } from '@/components/common/AnimalAvatar';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useGroupRecords } from '@/services/sync/hooks';

import { AnimalPickerSheet } from './AnimalPickerSheet';

const MAX_CHIP_COUNT = 4;

type AnimalsFieldProps = {
  animalIds: string[];
  onChange: (animalIds: string[]) => void;
  error?: string;
  hint?: string;
};

/** Chooses among the active animals. In a group without any, it leads to adding the first. */
export function AnimalsField({ animalIds, onChange, error, hint }: AnimalsFieldProps): ReactNode {
  const records = useGroupRecords();
  const navigation = useNavigation();
  const activeAnimals = listActiveAnimals(records);
  const [isPicking, setIsPicking] = useState(false);
  const shownAnimals = animalIds.slice(0, MAX_CHIP_COUNT).flatMap((id) => records.animals.get(id) ?? []);
  const hiddenCount = animalIds.length - MAX_CHIP_COUNT;

  function openPicker(): void {
    Keyboard.dismiss();
    if (activeAnimals.length > 0) setIsPicking(true);
    else navigation.navigate('AnimalEdit', {});
  }

  return (
    <FieldFrame label="Animals" error={error} hint={hint}>
      <ChipGroup>
        {shownAnimals.map((animal) => (
          <Chip
            key={animal.id}
            label={animal.name}
            accessibilityLabel={`Remove ${animal.name}`}
            leading={<AnimalAvatar animal={animal} size={26} />}
            trailingIcon="close"
            onPress={() => onChange(animalIds.filter((id) => id !== animal.id))}
          />
        ))}
        {hiddenCount > 0 && <Chip label={`${hiddenCount} more`} onPress={openPicker} />}
        <Chip
          label={animalIds.length > 0 ? 'Add' : 'Choose animals'}
          accessibilityLabel="Choose animals"
          icon="add"
          color="action"
          onPress={openPicker}
        />
      </ChipGroup>
      {isPicking && (
        <AnimalPickerSheet
          title="Choose animals"
          animals={activeAnimals}
          initialIds={animalIds}
          onConfirm={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
