import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Shift } from '@domain/records';
import { hasShiftStarted } from '@domain/shifts';
import { Icon } from '@/components/common/Icon';
import { StyledText } from '@/components/common/StyledText';
import { Touchable } from '@/components/common/Touchable';
import { METRICS, PALETTE, RADII, SPACE } from '@/constants';
import { useLocalDay } from '@/services/device/ClockContext';

import { formatDayAndTimes } from '../services/shiftLabels';

export function NextShiftCard({ shift, now }: { shift: Shift; now: Date }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })} style={styles.card}>
      <View style={styles.iconCircle}>
        <Icon name="alarm-outline" color="action" />
      </View>
      <View style={styles.text}>
        <StyledText variant="detail" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {hasShiftStarted(shift, now) ? 'Your shift is on now' : 'Your next shift'}
        </StyledText>
        <StyledText variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          {formatDayAndTimes(shift, useLocalDay())}
        </StyledText>
      </View>
      <Icon name="chevron-forward" color="action" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADII.card,
    backgroundColor: PALETTE.periwinkleSoft,
  },
  iconCircle: {
    width: METRICS.chip,
    height: METRICS.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: PALETTE.card,
  },
  text: { flex: 1 },
});
