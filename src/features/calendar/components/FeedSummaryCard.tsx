import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PREVIEW_WINDOW_DAYS } from '@domain/limits';
import { Card } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { StyledText } from '@/components/common/StyledText';
import { SPACE } from '@/constants';
import { useGroup } from '@/services/session/GroupContext';

export function FeedSummaryCard(): ReactNode {
  const { groupName, groupType } = useGroup();
  const contents =
    groupType === 'rescue' ? 'Routines, health due dates and your shifts' : 'Routines and health due dates';
  return (
    <Card tone="periwinkle" style={styles.card}>
      <IconCircle icon="calendar" size={52} />
      <View style={styles.text}>
        <StyledText variant="cardTitle">Care in your calendar</StyledText>
        <StyledText variant="detail">
          {contents} at {groupName}, {PREVIEW_WINDOW_DAYS} days ahead
        </StyledText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1, gap: SPACE.xxs },
});
