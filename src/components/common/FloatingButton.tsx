import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ELEVATION, METRICS, PALETTE, RADII, SPACE } from '@/constants';

import { Icon } from './Icon';
import { ToastClearance } from './ToastClearance';
import { Touchable } from './Touchable';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = METRICS.button + SPACE.xxl;

type FloatingButtonProps = { label: string; onPress: () => void };

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <ToastClearance extraHeight={SPACE.lg} />
      <Icon name="add" size={30} color="textOnAction" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...ELEVATION.floating,
    position: 'absolute',
    right: SPACE.screen,
    bottom: SPACE.lg,
    width: METRICS.button,
    height: METRICS.button,
    borderRadius: RADII.full,
    backgroundColor: PALETTE.action,
    alignItems: 'center',
  },
});
