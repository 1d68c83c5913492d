import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTE, RADII } from '@/constants';

type ProgressBarProps = { value: number; total: number; label: string };

export function ProgressBar({ value, total, label }: ProgressBarProps): ReactNode {
  const percentage = total > 0 ? Math.min(100, (value / total) * 100) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: RADII.full,
    backgroundColor: PALETTE.periwinkleLight,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADII.full, backgroundColor: PALETTE.action },
});
