import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants';
import { METRICS, PALETTE, RADII, SPACE } from '@/constants';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'textOnAction', background: 'action' },
  secondary: { foreground: 'action', background: 'periwinkleFaint' },
  outline: { foreground: 'text', background: 'card' },
  plain: { foreground: 'action', background: 'transparent' },
  danger: { foreground: 'textOnAction', background: 'danger' },
  dangerSoft: { foreground: 'danger', background: 'dangerSoft' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

type ButtonVariant = keyof typeof VARIANTS;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `pill` is the compact form for headers, rows and cards. */
  size?: 'large' | 'pill';
  icon?: IconName;
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  accessibilityLabel,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const { foreground, background } = VARIANTS[variant];
  const pillTextVariant = variant === 'outline' ? 'control' : 'controlStrong';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={style}
    >
      <View
        style={[
          styles.surface,
          styles[size],
          { backgroundColor: PALETTE[background] },
          variant === 'outline' && styles.outline,
        ]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={PALETTE[foreground]} />
        ) : (
          icon && <Icon name={icon} color={foreground} size={size === 'pill' ? 17 : 20} />
        )}
        <StyledText
          variant={size === 'pill' ? pillTextVariant : 'button'}
          color={foreground}
          isCentered
          style={styles.label}
        >
          {label}
        </StyledText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
  },
  large: {
    minHeight: METRICS.button,
    borderRadius: RADII.card,
    paddingHorizontal: SPACE.lg,
    gap: SPACE.sm,
  },
  pill: { minHeight: METRICS.chip, borderRadius: RADII.full, paddingHorizontal: 14, gap: 6 },
  outline: { borderWidth: 1, borderColor: PALETTE.inputBorder },
  label: { flexShrink: 1 },
});
