import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PALETTE, RADII, SPACE } from '@/constants';

import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

type PillTabsProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A segmented control. It scrolls sideways when large text makes it wider than the screen. */
export function PillTabs<Value extends string>({
  options,
  value,
  onChange,
}: PillTabsProps<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.frame}>
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <StyledText
                  variant={isSelected ? 'label' : 'detailMedium'}
                  color={isSelected ? 'textOnAction' : 'textSecondary'}
                >
                  {option.label}
                </StyledText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: PALETTE.cardBorder,
    backgroundColor: PALETTE.card,
    overflow: 'hidden',
  },
  content: { flexGrow: 1, paddingHorizontal: SPACE.xs },
  tab: { flexGrow: 1, paddingVertical: SPACE.xs },
  pill: {
    minHeight: 36,
    paddingHorizontal: 3,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPill: { backgroundColor: PALETTE.action, paddingHorizontal: SPACE.sm },
});
