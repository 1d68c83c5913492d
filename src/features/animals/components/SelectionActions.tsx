import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Animal } from '@domain/records';
import { Button } from '@/components/common/Button';
import { SPACE } from '@/constants';
import { ArchiveSheet } from '@/features/archive/components/ArchiveSheet';
import { UnarchiveSheet } from '@/features/archive/components/UnarchiveSheet';

import type { AnimalStatus } from '../services/animalList';

type SelectionActionsProps = { animals: readonly Animal[]; status: AnimalStatus; onDone: () => void };

export function SelectionActions({ animals, status, onDone }: SelectionActionsProps): ReactNode {
  const navigation = useNavigation();
  // A copy, because saving moves the animals out of the list while the sheet is still open.
  const [sheetAnimals, setSheetAnimals] = useState<readonly Animal[] | null>(null);
  const ActionSheet = status === 'active' ? ArchiveSheet : UnarchiveSheet;

  return (
    <View style={styles.actions}>
      <Button
        label="Log health entry"
        variant="secondary"
        isDisabled={animals.length === 0}
        onPress={() => navigation.navigate('HealthEntryEdit', { animalIds: animals.map(({ id }) => id) })}
        style={styles.action}
      />
      <Button
        label={status === 'active' ? 'Archive' : 'Unarchive'}
        isDisabled={animals.length === 0}
        onPress={() => setSheetAnimals(animals)}
        style={styles.action}
      />
      {sheetAnimals && (
        <ActionSheet animals={sheetAnimals} onSaved={onDone} onClose={() => setSheetAnimals(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
