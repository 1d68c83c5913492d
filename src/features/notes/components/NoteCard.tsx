import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AnimalNote } from '@domain/records';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconCircle } from '@/components/common/IconCircle';
import { StyledText } from '@/components/common/StyledText';
import { METRICS, SPACE } from '@/constants';
import { PendingMark } from '@/features/sync/components/PendingMark';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { describeNote } from '../noteLabels';

export function NoteCard({ note }: { note: AnimalNote }): ReactNode {
  const navigation = useNavigation();
  const canEdit = usePermission('editRecords');
  const description = describeNote(useGroupRecords(), note, useLocalDay().today);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconCircle icon="chatbox-outline" tone="medication" size={28} />
        <StyledText variant="detailMedium" color="textSecondary" style={styles.description}>
          {description}
        </StyledText>
        <PendingMark recordId={note.id} />
        {canEdit && (
          <IconButton
            icon="create-outline"
            label={`Edit note, ${description}`}
            size={20}
            color="action"
            onPress={() => navigation.navigate('NoteEdit', { animalId: note.animalId, noteId: note.id })}
          />
        )}
      </View>
      <StyledText selectable style={styles.text}>
        {note.text}
      </StyledText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.md, paddingTop: SPACE.sm, paddingRight: SPACE.xs, gap: 0 },
  header: { minHeight: METRICS.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  description: { flex: 1 },
  text: { paddingRight: SPACE.md },
});
