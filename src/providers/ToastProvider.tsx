import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StyledText } from '@/components/common/StyledText';
import type { ToastMessage } from '@/components/common/ToastContext';
import { ToastContext } from '@/components/common/ToastContext';
import { Touchable } from '@/components/common/Touchable';
import { PALETTE, RADII, SPACE } from '@/constants';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 90;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <StyledText color="textOnAction" style={styles.message}>
            {toast.message}
          </StyledText>
          {toast.action && (
            <Touchable onPress={runAction}>
              <StyledText variant="bodyStrong" color="actionOnDark" isCentered>
                {toast.action.label}
              </StyledText>
            </Touchable>
          )}
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACE.screen,
    right: SPACE.screen,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.screen,
    borderRadius: RADII.card,
    backgroundColor: PALETTE.text,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: SPACE.md, pointerEvents: 'none' },
});
