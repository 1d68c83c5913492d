import type { ReactNode } from 'react';
import { Children } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { PALETTE, RADII, SPACE } from '@/constants';

type CardProps = {
  children: ReactNode;
  tone?: 'plain' | 'periwinkle' | 'cream' | 'muted';
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, tone = 'plain', style }: CardProps): ReactNode {
  return <View style={[styles.card, styles[tone], style]}>{children}</View>;
}

type CardSegmentProps = { children: ReactNode; isFirst: boolean; isLast: boolean; isDanger?: boolean };

/** One row of a card. Consecutive segments look like one card, which lets a virtualized list draw it. */
export function CardSegment({ children, isFirst, isLast, isDanger }: CardSegmentProps): ReactNode {
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
        isDanger && styles.dangerSegment,
      ]}
    >
      {children}
    </View>
  );
}

/** A card of divided rows, for a short list. */
export function CardList({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACE.lg, gap: SPACE.sm },
  plain: { backgroundColor: PALETTE.card, borderWidth: 1, borderColor: PALETTE.cardBorder },
  periwinkle: { backgroundColor: PALETTE.periwinkleSoft },
  cream: { backgroundColor: PALETTE.cream },
  muted: { backgroundColor: PALETTE.page },
  segment: {
    backgroundColor: PALETTE.card,
    borderColor: PALETTE.cardBorder,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstSegment: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastSegment: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  dangerSegment: { backgroundColor: PALETTE.dangerCard, borderColor: PALETTE.dangerBorder },
});
