import type { ReactNode } from 'react';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { StyledText } from '@/components/common/StyledText';
import { PALETTE, RADII, SPACE } from '@/constants';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 90;
/** The second tap of a double tap must not press or dismiss the sheet that the first one opened. */
const TOUCH_BLOCK_MS = 300;

export type SheetProps = {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen's height without scrolling, for a child that is a virtualized list. */
  isFullHeight?: boolean;
  /** Hides the sheet and calls `onClose` once it is gone. iOS cannot present anything else before then. */
  isClosing?: boolean;
};

/** A bottom sheet that is open while mounted. Render a second sheet inside the first to stack them. */
export function Sheet({
  title,
  subtitle,
  onClose,
  children,
  footer,
  isFullHeight,
  isClosing = false,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const finishClosing = useEffectEvent(onClose);
  const [isBlockingTouches, setIsBlockingTouches] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlockingTouches(false), TOUCH_BLOCK_MS);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset]);
  useEffect(() => {
    if (isClosing && Platform.OS !== 'ios') finishClosing();
  }, [isClosing]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={!isClosing}
      onRequestClose={onClose}
      onDismiss={isClosing && Platform.OS === 'ios' ? onClose : undefined}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { marginTop: insets.top + SPACE.xl }]}
        >
          <Animated.View
            style={[
              styles.panel,
              isFullHeight && styles.fill,
              { paddingBottom: insets.bottom + SPACE.lg },
              offsetStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <View style={styles.titles}>
                    <StyledText
                      role="heading"
                      variant="sheetTitle"
                      numberOfLines={3}
                      maxFontSizeMultiplier={1.4}
                    >
                      {title}
                    </StyledText>
                    {subtitle ? (
                      <StyledText variant="detail" color="textSecondary">
                        {subtitle}
                      </StyledText>
                    ) : null}
                  </View>
                  <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            {isFullHeight ? (
              <View style={[styles.content, styles.fill]}>{children}</View>
            ) : (
              <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
        {isBlockingTouches && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: PALETTE.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: PALETTE.card,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: RADII.full,
    backgroundColor: PALETTE.inputBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: SPACE.screen,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  titles: { flex: 1, paddingVertical: SPACE.sm },
  content: { paddingHorizontal: SPACE.screen, paddingBottom: SPACE.xs, gap: SPACE.md },
  footer: { paddingHorizontal: SPACE.screen, paddingTop: SPACE.md, gap: SPACE.sm },
});
