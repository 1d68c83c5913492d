import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';
import { PALETTE, RADII, SPACE } from '@/constants';

const STEP_NUMBERS = [1, 2, 3];

type StepFrameProps = {
  title: string;
  stepNumber: number;
  errorMessage: string | null;
  action: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
};

export function StepFrame({
  title,
  stepNumber,
  errorMessage,
  action,
  isScrollable,
  children,
}: StepFrameProps): ReactNode {
  const header = (
    <>
      <StackHeader title={title} />
      <View
        accessible
        role="img"
        aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
        style={styles.steps}
      >
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={[styles.step, number <= stepNumber && styles.reachedStep]} />
        ))}
      </View>
    </>
  );
  const footer = (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {action}
    </>
  );
  return (
    <ScreenFrame header={header} footer={footer} isScrollable={isScrollable}>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACE.screen, paddingBottom: SPACE.sm },
  step: { flex: 1, height: 4, borderRadius: RADII.full, backgroundColor: PALETTE.periwinkleLight },
  reachedStep: { backgroundColor: PALETTE.action },
});
