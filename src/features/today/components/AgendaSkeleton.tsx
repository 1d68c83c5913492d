import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSkeleton } from '@/components/common/ListSkeleton';
import { PALETTE, RADII, SPACE } from '@/constants';

const DAYS_PER_WEEK = 7;

/** The shapes of the week strip, the progress card and one section. */
export function AgendaSkeleton(): ReactNode {
  return (
    <>
      <View style={styles.week}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
          <View key={index} style={styles.day} />
        ))}
      </View>
      <View style={styles.progress} />
      <View style={styles.sectionTitle} />
      <ListSkeleton rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: SPACE.sm },
  day: { flex: 1, height: 60, borderRadius: RADII.card, backgroundColor: PALETTE.cardBorder },
  progress: { height: 80, borderRadius: RADII.card, backgroundColor: PALETTE.periwinkleSoft },
  sectionTitle: {
    width: 110,
    height: 12,
    marginVertical: SPACE.xs,
    borderRadius: RADII.full,
    backgroundColor: PALETTE.cardBorder,
  },
});
