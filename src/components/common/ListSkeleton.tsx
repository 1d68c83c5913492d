import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { METRICS, PALETTE, RADII, SPACE } from '@/constants';

import { CardList } from './Card';

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <View role="progressbar" aria-label="Loading" accessible>
      <CardList>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.avatar} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: index % 2 ? '45%' : '60%' }]} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
        ))}
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: METRICS.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: 14,
  },
  avatar: {
    width: METRICS.avatar,
    height: METRICS.avatar,
    borderRadius: RADII.full,
    backgroundColor: PALETTE.muted,
  },
  lines: { flex: 1, gap: SPACE.sm },
  line: { height: 12, borderRadius: RADII.full, backgroundColor: PALETTE.muted },
  shortLine: { width: '30%', height: 10 },
});
