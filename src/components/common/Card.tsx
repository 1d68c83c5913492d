import type { ReactNode } from 'react';
import { Children } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACING } from '@/constants';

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
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.sm },
  plain: { backgroundColor: COLORS.card, borderWidth: 1, borderColor: COLORS.cardBorder },
  periwinkle: { backgroundColor: COLORS.periwinkleSoft },
  cream: { backgroundColor: COLORS.cream },
  muted: { backgroundColor: COLORS.page },
  segment: {
    backgroundColor: COLORS.card,
    borderColor: COLORS.cardBorder,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstSegment: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSegment: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  dangerSegment: { backgroundColor: COLORS.dangerCard, borderColor: COLORS.dangerBorder },
});
