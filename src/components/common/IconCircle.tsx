import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants';
import { PALETTE, RADII, TONES } from '@/constants';

import type { IconName } from './Icon';
import { Icon } from './Icon';

type IconCircleProps = { icon: IconName; tone?: Tone; size?: number };

export function IconCircle({ icon, tone = 'action', size = 38 }: IconCircleProps): ReactNode {
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: PALETTE[TONES[tone].background] }]}
    >
      <Icon name={icon} size={size / 2} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
