import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SIZE, SPACING } from '@/constants';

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
    height: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
  },
  avatar: {
    width: SIZE.avatar,
    height: SIZE.avatar,
    borderRadius: RADIUS.full,
    backgroundColor: COLORS.muted,
  },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, borderRadius: RADIUS.full, backgroundColor: COLORS.muted },
  shortLine: { width: '30%', height: 10 },
});
