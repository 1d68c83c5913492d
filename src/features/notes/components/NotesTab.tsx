import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { compareAscending } from '@domain/dates';
import { listByAnimal } from '@domain/groupRecords';
import { BlankState } from '@/components/common/BlankState';
import { Button } from '@/components/common/Button';
import { screenStyles } from '@/components/layout/ScreenFrame';
import { SPACE } from '@/constants';
import type { AnimalTabProps } from '@/features/animals/components/AnimalTabFrame';
import { AnimalTabFrame } from '@/features/animals/components/AnimalTabFrame';
import { usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { NoteCard } from './NoteCard';

export function NotesTab({ animal, header }: AnimalTabProps): ReactNode {
  const navigation = useNavigation();
  const canEdit = usePermission('editRecords');
  const notes = [...listByAnimal(useGroupRecords().animalNotes, animal.id)].sort(
    (first, second) =>
      compareAscending(second.date, first.date) || compareAscending(second.createdAt, first.createdAt),
  );
  const addNote = (): void => navigation.navigate('NoteEdit', { animalId: animal.id });

  return (
    <AnimalTabFrame
      animal={animal}
      footer={canEdit && <Button label="Add note" icon="add" onPress={addNote} />}
    >
      <FlashList
        data={notes}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<>{header}</>}
        ListEmptyComponent={
          <BlankState
            icon="chatbox-outline"
            tone="medication"
            title="No notes"
            message={
              canEdit ? `Add anything worth remembering about ${animal.name}.` : 'Only editors can add notes.'
            }
          />
        }
        renderItem={({ item: note }) => <NoteCard note={note} />}
      />
    </AnimalTabFrame>
  );
}

const styles = StyleSheet.create({ list: { ...screenStyles.listContent, paddingTop: SPACE.sm } });
