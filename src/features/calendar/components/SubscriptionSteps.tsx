import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { StyledText } from '@/components/common/StyledText';
import { COLORS, RADIUS, SPACING } from '@/constants';

const NUMBER_SIZE = 24;

export function SubscriptionSteps({ steps }: { steps: string[] }): ReactNode {
  return (
    <Card style={styles.card}>
      <StyledText variant="label" color="textSecondary">
        Tap Subscribe below, or add it yourself
      </StyledText>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.number}>
            <StyledText variant="badge" color="action" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </StyledText>
          </View>
          <StyledText style={styles.text}>{step}</StyledText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  step: { flexDirection: 'row', gap: SPACING.md },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: COLORS.periwinkleFaint,
  },
  text: { flex: 1 },
});
