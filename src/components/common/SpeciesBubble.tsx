import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants';
import { PALETTE, RADII } from '@/constants';

import { SpeciesIllustration } from './SpeciesIllustration';

type SpeciesBubbleProps = {
  species: string;
  size: number;
  color: ColorName;
  ringWidth?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** An illustration on a pastel circle. `children` are drawn over it. */
export function SpeciesBubble({
  species,
  size,
  color,
  ringWidth = 0,
  style,
  children,
}: SpeciesBubbleProps): ReactNode {
  return (
    <View
      style={[
        styles.bubble,
        { width: size, height: size, borderWidth: ringWidth, backgroundColor: PALETTE[color] },
        style,
      ]}
    >
      <SpeciesIllustration species={species} size={Math.round((size - ringWidth * 2) * 0.68)} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    borderRadius: RADII.full,
    borderColor: PALETTE.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
