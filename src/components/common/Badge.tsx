import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants';
import { PALETTE, RADII, TONES } from '@/constants';

import { StyledText } from './StyledText';

type BadgeProps = { label: string; tone?: Tone };

export function Badge({ label, tone = 'action' }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: PALETTE[TONES[tone].background] }]}>
      <StyledText variant="badge" color={TONES[tone].foreground} maxFontSizeMultiplier={1.3}>
        {label}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.full, paddingHorizontal: 9, paddingVertical: 3 },
});
