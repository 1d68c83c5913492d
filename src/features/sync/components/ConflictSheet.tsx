import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimalAvatar } from '@/components/common/AnimalAvatar';
import { Button } from '@/components/common/Button';
import { StyledText } from '@/components/common/StyledText';
import { ListSheet } from '@/components/modal/ListSheet';
import { SPACE } from '@/constants';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';
import type { CompletionConflict } from '@/services/sync/writes/writeDefinition';

import { describeConflict, getConflictTitle } from '../services/conflictLabels';

type ConflictSheetProps = { conflicts: CompletionConflict[]; onDismiss: () => void; onClose: () => void };

function ConflictRow({ conflict }: { conflict: CompletionConflict }): ReactNode {
  const records = useGroupRecords();
  const localDay = useLocalDay();
  const animal = records.animals.get(conflict.animalId);
  return (
    <View style={styles.row}>
      {animal && <AnimalAvatar animal={animal} />}
      <View style={styles.text}>
        <StyledText variant="bodyStrong">{getConflictTitle(records, conflict)}</StyledText>
        <StyledText selectable variant="detail" color="textSecondary">
          {describeConflict(conflict, localDay)}
        </StyledText>
      </View>
    </View>
  );
}

export function ConflictSheet({ conflicts, onDismiss, onClose }: ConflictSheetProps): ReactNode {
  return (
    <ListSheet
      title="Checked off twice"
      subtitle="These animals may have had their care twice. The history keeps the first."
      items={conflicts}
      getKey={({ completionId }) => completionId}
      renderRow={(conflict) => <ConflictRow conflict={conflict} />}
      footer={<Button label="Got it" onPress={onDismiss} />}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md, padding: 14 },
  text: { flex: 1 },
});
