import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';
import { StyledText } from '@/components/common/StyledText';
import { SPACE } from '@/constants';

import type { Roster } from '../services/rosters';

export function SlotProgress({ roster: { shift, filledCount } }: { roster: Roster }): ReactNode {
  return (
    <View style={styles.container}>
      <StyledText variant="detail" color="textSecondary">
        {`${filledCount} of ${shift.slotsNeeded} filled`}
      </StyledText>
      <ProgressBar value={filledCount} total={shift.slotsNeeded} label="Places filled" />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACE.xs } });
