import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTE, RADII, SPACE } from '@/constants';

import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { StyledText } from './StyledText';

const MARK_SIZE = 28;

type StepListProps = { label?: string; steps: string[]; checklistDone?: boolean[] };

/** Read-only steps: numbered, or with each step's result when `checklistDone` is given. */
export function StepList({ label, steps, checklistDone }: StepListProps): ReactNode {
  if (steps.length === 0) return null;
  return (
    <Card style={styles.card}>
      {label ? (
        <StyledText variant="label" color="textSecondary">
          {label}
        </StyledText>
      ) : null}
      {steps.map((step, index) => (
        <View key={index} style={styles.step}>
          {checklistDone ? (
            <View accessible role="img" aria-label={checklistDone[index] ? 'Done' : 'Not done'}>
              <IconCircle
                icon={checklistDone[index] ? 'checkmark' : 'close'}
                tone={checklistDone[index] ? 'success' : 'danger'}
                size={MARK_SIZE}
              />
            </View>
          ) : (
            <View style={styles.number}>
              <StyledText variant="badge" color="action" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </StyledText>
            </View>
          )}
          <StyledText style={styles.text}>{step}</StyledText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  number: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: RADII.full,
    backgroundColor: PALETTE.periwinkleFaint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
