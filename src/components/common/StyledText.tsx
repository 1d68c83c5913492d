import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native';

import type { ColorName, TextVariant } from '@/constants';
import { PALETTE, TEXT_STYLES } from '@/constants';

type StyledTextProps = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

export function StyledText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: StyledTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: PALETTE[color] }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
