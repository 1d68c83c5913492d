import type { NavigationAction } from '@react-navigation/native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { DiscardSheet } from '@/components/modal/DiscardSheet';
import { PALETTE, SPACE } from '@/constants';

import { ScreenFooter, screenStyles } from './ScreenFrame';
import { StackHeader } from './StackHeader';

/** `onSubmit` may leave the screen without the discard question. Its rejection is ignored: show it through `errorMessage`. */
type FormAction = { label: string; onSubmit: () => Promise<unknown> };

type FormFrameProps = {
  title: string;
  headerAction?: ReactNode;
  primaryAction: FormAction;
  secondaryAction?: FormAction;
  hasUnsavedChanges: boolean;
  /** Shown above the buttons, where it is visible at any scroll position. */
  errorMessage?: string | null;
  children: ReactNode;
};

export const INVALID_FORM_MESSAGE = 'Check the details marked in red.';

/** A form screen: fields and buttons stay clear of the keyboard, a submit runs once, and leaving asks first. */
export function FormFrame({
  title,
  headerAction,
  primaryAction,
  secondaryAction,
  hasUnsavedChanges,
  errorMessage,
  children,
}: FormFrameProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isSubmitting = useRef(false);
  const [busyLabel, setBusyLabel] = useState<string | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isSubmitting.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function submitForm({ label, onSubmit }: FormAction): void {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    setBusyLabel(label);
    void Promise.allSettled([onSubmit()]).then(() => {
      isSubmitting.current = false;
      setBusyLabel(null);
    });
  }

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StackHeader title={title} action={headerAction} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACE.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenStyles.scrollContent}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter>
          {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
          <Button
            label={primaryAction.label}
            isBusy={busyLabel === primaryAction.label}
            onPress={() => submitForm(primaryAction)}
          />
          {secondaryAction && (
            <Button
              label={secondaryAction.label}
              variant="plain"
              size="pill"
              isBusy={busyLabel === secondaryAction.label}
              onPress={() => submitForm(secondaryAction)}
            />
          )}
        </ScreenFooter>
      </KeyboardStickyView>
      {blockedAction && (
        <DiscardSheet
          onDiscard={() => discardChanges(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: PALETTE.page } });
