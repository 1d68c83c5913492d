import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { compareAscending } from '@domain/dates';
import { getMemberName } from '@domain/groupRecords';
import { joinDetails } from '@domain/text';
import { CardList } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StyledText } from '@/components/common/StyledText';
import { Touchable } from '@/components/common/Touchable';
import { SPACE } from '@/constants';
import { PendingMark } from '@/features/sync/components/PendingMark';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { formatDate } from '@/utils/dateFormat';
import { toDeviceLocalTime } from '@/utils/deviceTime';

export function VolunteerNotes({ volunteerId }: { volunteerId: string }): ReactNode {
  const navigation = useNavigation();
  const records = useGroupRecords();
  const { today, timezone } = useLocalDay();
  const notes = [...records.volunteerNotes.values()]
    .filter((note) => note.volunteerId === volunteerId)
    .sort((first, second) => compareAscending(second.createdAt, first.createdAt));
  const openEditor = (noteId?: string): void =>
    navigation.navigate('VolunteerNoteEdit', { volunteerId, noteId });

  return (
    <View>
      <SectionTitle title="Private notes" action={{ label: 'Add note', onPress: () => openEditor() }} />
      <CardList>
        {notes.map(({ id, text, authorId, createdAt }) => (
          <Touchable
            key={id}
            accessibilityHint="Edits the note"
            onPress={() => openEditor(id)}
            style={styles.row}
          >
            <View style={styles.text}>
              <StyledText>{text}</StyledText>
              <StyledText variant="detail" color="textSecondary">
                {joinDetails([
                  getMemberName(records, authorId),
                  formatDate(toDeviceLocalTime(createdAt, timezone).date, today),
                ])}
              </StyledText>
            </View>
            <PendingMark recordId={id} />
            <Icon name="create-outline" size={18} color="checkboxBorder" />
          </Touchable>
        ))}
        <View style={styles.row}>
          <Icon name="lock-closed-outline" size={16} color="textSecondary" />
          <StyledText variant="detail" color="textSecondary" style={styles.text}>
            {`${notes.length === 0 ? 'No notes yet. ' : ''}Only coordinators and the owner see these.`}
          </StyledText>
        </View>
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
  },
  text: { flex: 1, gap: SPACE.xxs },
});
