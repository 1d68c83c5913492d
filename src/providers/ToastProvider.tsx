import type { ReactNode } from 'react';
import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StyledText } from '@/components/common/StyledText';
import type { ToastMessage } from '@/components/common/ToastContext';
import { ToastContext, ToastOffsetContext } from '@/components/common/ToastContext';
import { Touchable } from '@/components/common/Touchable';
import { PALETTE, RADII, SPACE } from '@/constants';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  // The total height of the focused screen's tab bar, footer and floating button.
  const [offset, setOffset] = useState(0);
  const addOffset = useCallback((height: number) => setOffset((total) => total + height), []);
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
      <ToastOffsetContext value={addOffset}>{children}</ToastOffsetContext>
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.container, { bottom: Math.max(offset, insets.bottom) + SPACE.md }]}
        >
          <View role="status" style={styles.toast}>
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
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACE.screen, right: SPACE.screen, pointerEvents: 'box-none' },
  toast: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.screen,
    borderRadius: RADII.card,
    // The border sets it off from the dark image viewers.
    borderWidth: 1,
    borderColor: PALETTE.textSecondary,
    backgroundColor: PALETTE.text,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: SPACE.md, pointerEvents: 'none' },
});
