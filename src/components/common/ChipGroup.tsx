import type { ReactNode } from 'react';
import { Children } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants';
import { useIsCompact } from '@/utils/useIsCompact';

/** Below this screen width, the `fill` layout has two chips a row. */
const FOUR_CHIP_WIDTH = 384;

type ChipGroupProps = { children: ReactNode; layout?: 'wrap' | 'centered' | 'fill' | 'scroll' };

/** The `scroll` layout extends through the screen padding, to the edges of the display. */
export function ChipGroup({ children, layout = 'wrap' }: ChipGroupProps): ReactNode {
  const isCompact = useIsCompact(FOUR_CHIP_WIDTH);
  if (layout === 'fill')
    return (
      <View style={[styles.wrap, styles.tight]}>
        {Children.map(children, (chip) => (
          <View style={[styles.growing, isCompact && styles.half]}>{chip}</View>
        ))}
      </View>
    );
  if (layout !== 'scroll')
    return <View style={[styles.wrap, layout === 'centered' && styles.centered]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.xxs },
  tight: { columnGap: 6 },
  growing: { flexGrow: 1 },
  half: { flexBasis: '40%' },
  centered: { justifyContent: 'center' },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.screen },
  scrollContent: { paddingHorizontal: SPACE.screen, gap: SPACE.sm },
});
