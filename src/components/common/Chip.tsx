import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants';
import { METRICS, PALETTE, RADII, SPACE } from '@/constants';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Makes the chip a choice. Leave it undefined for a chip that performs an action. */
  isSelected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
  color?: ColorName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  leading,
  trailingIcon,
  color = 'text',
  accessibilityLabel,
  style,
}: ChipProps): ReactNode {
  const foreground = isSelected ? 'textOnAction' : color;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.surface, Boolean(leading) && styles.withLeading, isSelected && styles.selected]}>
        {leading}
        {icon && <Icon name={icon} size={17} color={foreground} />}
        <StyledText
          variant={isSelected ? 'controlStrong' : 'control'}
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={1.6}
          style={styles.label}
        >
          {label}
        </StyledText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  surface: {
    minHeight: METRICS.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: PALETTE.inputBorder,
    backgroundColor: PALETTE.card,
  },
  withLeading: { paddingLeft: SPACE.sm },
  selected: { backgroundColor: PALETTE.action, borderColor: PALETTE.action },
  label: { flexShrink: 1 },
});
