import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlankState } from '@/components/common/BlankState';
import { Button } from '@/components/common/Button';
import { SPACE } from '@/constants';
import { usePermission } from '@/services/session/GroupContext';

export function NoAnimalsState(): ReactNode {
  const navigation = useNavigation();
  const canEdit = usePermission('editRecords');
  return (
    <BlankState
      title="No animals yet"
      message={
        canEdit
          ? 'Add your first animal to start sharing its care.'
          : 'Animals appear here once an editor adds them.'
      }
      species={['Rabbit', 'Chicken']}
    >
      {canEdit && (
        <View style={styles.actions}>
          <Button label="Add an animal" onPress={() => navigation.navigate('AnimalEdit', {})} />
          <Button
            label="Import a spreadsheet"
            variant="plain"
            size="pill"
            onPress={() => navigation.navigate('ImportAnimals')}
          />
        </View>
      )}
    </BlankState>
  );
}

const styles = StyleSheet.create({ actions: { minWidth: 234, gap: SPACE.sm } });
