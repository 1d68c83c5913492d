import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SHADOWS, SIZE, SPACING } from '@/constants';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE.button + SPACING.xxl;

type FloatingButtonProps = { label: string; onPress: () => void };

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="add" size={30} color="textOnAction" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...SHADOWS.floating,
    position: 'absolute',
    right: SPACING.screen,
    bottom: SPACING.lg,
    width: SIZE.button,
    height: SIZE.button,
    borderRadius: RADIUS.full,
    backgroundColor: COLORS.action,
    alignItems: 'center',
  },
});
