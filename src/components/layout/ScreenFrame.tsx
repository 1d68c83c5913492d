import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastClearance } from '@/components/common/ToastClearance';
import { PALETTE, SPACE } from '@/constants';

type ScreenFrameProps = {
  header: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  /** Wraps `children` in a padded scroll view. Leave it off when they hold a virtualized list. */
  isScrollable?: boolean;
  /** The tab bar below such a screen applies the bottom inset. */
  isTabScreen?: boolean;
};

export function ScreenFrame({
  header,
  children,
  footer,
  isScrollable,
  isTabScreen,
}: ScreenFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: isTabScreen || footer ? 0 : insets.bottom },
      ]}
    >
      {header}
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={screenStyles.scrollContent}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? <ScreenFooter isTabScreen={isTabScreen}>{footer}</ScreenFooter> : null}
    </View>
  );
}

export function ScreenFooter({
  children,
  isTabScreen,
}: Pick<ScreenFrameProps, 'children' | 'isTabScreen'>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: SPACE.md + (isTabScreen ? 0 : insets.bottom) }]}>
      <ToastClearance />
      {children}
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  scrollContent: {
    flexGrow: 1,
    paddingHorizontal: SPACE.screen,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xl,
    gap: SPACE.md,
  },
  /** For a FlashList's `contentContainerStyle`. */
  listContent: { paddingHorizontal: SPACE.screen, paddingBottom: SPACE.xl },
});

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTE.page },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: SPACE.screen,
    paddingTop: SPACE.md,
    gap: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: PALETTE.cardBorder,
    backgroundColor: PALETTE.card,
  },
});
