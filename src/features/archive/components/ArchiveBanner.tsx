import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOpenArchivePeriod } from '@domain/animals';
import type { Animal, ArchivePeriod } from '@domain/records';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconCircle } from '@/components/common/IconCircle';
import { StyledText } from '@/components/common/StyledText';
import { SPACE } from '@/constants';
import { PendingMark } from '@/features/sync/components/PendingMark';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { describePeriod, getPeriodDetails } from '../services/archiveLabels';
import { PeriodEditSheet } from './PeriodEditSheet';
import { UnarchiveButton } from './UnarchiveButton';

/** Renders nothing for an active animal. After a death, Unarchive is offered only in the animal's menu. */
export function ArchiveBanner({ animal }: { animal: Animal }): ReactNode {
  const navigation = useNavigation();
  const period = getOpenArchivePeriod(useGroupRecords(), animal.id);
  const { today } = useLocalDay();
  const canEdit = usePermission('editRecords');
  const [editedPeriod, setEditedPeriod] = useState<ArchivePeriod | null>(null);
  if (!period) return null;

  const { icon, tone } = getPeriodDetails(period);
  const hasDied = period.reason === 'died';
  return (
    <Card tone={tone === 'neutral' ? 'plain' : 'cream'} style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon={icon} tone={tone} />
        <View style={styles.text}>
          <StyledText variant="bodyStrong" maxFontSizeMultiplier={1.5}>
            {describePeriod(period, today)}
          </StyledText>
          <StyledText variant="detail" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {hasDied
              ? `Everything about ${animal.name} is kept here.`
              : 'Care is paused. Every record is kept.'}
          </StyledText>
        </View>
        <PendingMark recordId={period.id} />
        {canEdit && (
          <IconButton
            icon="create-outline"
            label="Edit archive details"
            size={20}
            color="textSecondary"
            onPress={() => setEditedPeriod(period)}
          />
        )}
      </View>
      {period.note ? <StyledText numberOfLines={3}>{period.note}</StyledText> : null}
      <View style={styles.actions}>
        <Button
          label="View history"
          variant="outline"
          size="pill"
          icon="time-outline"
          onPress={() => navigation.navigate('AnimalHistory', { animalId: animal.id })}
        />
        {!hasDied && <UnarchiveButton animal={animal} />}
      </View>
      {editedPeriod && (
        <PeriodEditSheet animal={animal} period={editedPeriod} onClose={() => setEditedPeriod(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md, paddingRight: SPACE.sm, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1, paddingLeft: SPACE.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.xs },
});
