import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SpeciesBubble } from '@/components/common/SpeciesBubble';
import { StyledText } from '@/components/common/StyledText';
import { ELEVATION, METRICS, PALETTE, RADII, SPACE } from '@/constants';
import { useIsCompact } from '@/utils/useIsCompact';

const COMPACT_SCREEN_HEIGHT = 700;

const BUBBLES = [
  { species: 'Cat', color: 'medicationSoft', size: 76, left: 0, top: 14 },
  { species: 'Goat', color: 'periwinkleSoft', size: 80, left: 216, top: 0 },
  { species: 'Chicken', color: 'peach', size: 64, left: 14, top: 128 },
  { species: 'Cow', color: 'successSoft', size: 72, left: 218, top: 120 },
  { species: 'Dog', color: 'creamStrong', size: 112, left: 92, top: 38 },
] as const;

type WelcomeFrameProps = { title: string; subtitle: string; children: ReactNode };

/** The illustrated frame of the steps before the group picker. */
export function WelcomeFrame({ title, subtitle, children }: WelcomeFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompact() || height < COMPACT_SCREEN_HEIGHT;
  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={METRICS.button + SPACE.xxl}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.hero, { paddingTop: insets.top + SPACE.lg }]}>
        <View style={[styles.circle, styles.periwinkleCircle]} />
        <View style={[styles.circle, styles.creamCircle]} />
        <View style={[styles.bubbles, isCompact && styles.compactBubbles]}>
          {BUBBLES.map(({ left, top, ...bubble }) => (
            <SpeciesBubble
              key={bubble.species}
              {...bubble}
              ringWidth={4}
              style={[styles.bubble, { left, top }]}
            />
          ))}
        </View>
        <StyledText role="heading" variant="brand" maxFontSizeMultiplier={1.3}>
          Tendfold
        </StyledText>
        <StyledText isCentered maxFontSizeMultiplier={1.2}>
          {"Every animal's care,\nshared with everyone who helps."}
        </StyledText>
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + SPACE.xl }]}>
        <View style={styles.titles}>
          <StyledText role="heading" variant="sheetTitle" maxFontSizeMultiplier={1.4}>
            {title}
          </StyledText>
          <StyledText variant="control" color="textSecondary">
            {subtitle}
          </StyledText>
        </View>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: PALETTE.periwinkleFaint },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SPACE.xl,
    overflow: 'hidden',
  },
  circle: { position: 'absolute', borderRadius: RADII.full },
  periwinkleCircle: {
    width: 280,
    height: 280,
    left: -92,
    top: '7%',
    backgroundColor: PALETTE.periwinkleLight,
  },
  creamCircle: { width: 260, height: 260, right: -82, top: '34%', backgroundColor: PALETTE.cream },
  bubbles: { width: 296, height: 192, marginBottom: SPACE.xxl },
  compactBubbles: { transform: [{ scale: 0.62 }], marginTop: -36, marginBottom: -32 },
  bubble: { ...ELEVATION.soft, position: 'absolute' },
  panel: {
    padding: SPACE.xl,
    gap: SPACE.md,
    borderTopLeftRadius: SPACE.xxl,
    borderTopRightRadius: SPACE.xxl,
    backgroundColor: PALETTE.card,
  },
  titles: { gap: SPACE.xs },
});
