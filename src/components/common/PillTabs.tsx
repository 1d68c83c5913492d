import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PALETTE, RADII, SPACE } from '@/constants';

import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

const LARGE_FONT_SCALE = 1.2;

type PillTabsProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A segmented control. With large text it wraps at three options a row, so that every option stays visible. */
export function PillTabs<Value extends string>({
  options,
  value,
  onChange,
}: PillTabsProps<Value>): ReactNode {
  const isTextLarge = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  return (
    <View role="tablist" style={styles.frame}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isTextLarge && styles.wideTab]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <StyledText
                variant={isSelected ? 'label' : 'detailMedium'}
                maxFontSizeMultiplier={1.5}
                color={isSelected ? 'textOnAction' : 'textSecondary'}
              >
                {option.label}
              </StyledText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: PALETTE.cardBorder,
    backgroundColor: PALETTE.card,
  },
  tab: { flexGrow: 1, paddingVertical: SPACE.xs },
  wideTab: { minWidth: '30%' },
  pill: {
    minHeight: 36,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPill: { backgroundColor: PALETTE.action },
});
