import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants';

import { Card, CardList } from './Card';
import { StyledText } from './StyledText';

type Detail = { label: string; value: string | null | false };

/** A card of labelled values. Details without a value are left out. */
export function DetailList({ details }: { details: Detail[] }): ReactNode {
  return (
    <CardList>
      {details
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <View key={label} accessible style={styles.row}>
            <StyledText color="textSecondary" style={styles.label}>
              {label}
            </StyledText>
            <StyledText selectable variant="bodyMedium" style={styles.value}>
              {value}
            </StyledText>
          </View>
        ))}
    </CardList>
  );
}

/** A labelled paragraph. Empty text shows nothing. */
export function DetailText({ label, text }: { label: string; text: string }): ReactNode {
  if (!text) return null;
  return (
    <Card tone="cream">
      <StyledText role="heading" variant="label">
        {label}
      </StyledText>
      <StyledText selectable>{text}</StyledText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingVertical: 13 },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
