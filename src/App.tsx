import Ionicons from '@expo/vector-icons/Ionicons';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_500Medium } from '@expo-google-fonts/noto-sans/500Medium';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { notifyManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/features/recovery/ErrorBoundary';
import { AccountDeletionProvider } from '@/features/settings/components/AccountDeletionProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ClockProvider } from '@/providers/ClockProvider';
import { SessionGate } from '@/providers/SessionGate';
import { ToastProvider } from '@/providers/ToastProvider';
import { DeviceContext } from '@/services/device/DeviceContext';
import type { DeviceServices } from '@/services/device/deviceServices';

void preventAutoHideAsync();
// The default scheduler is a timer, which would delay a check-off by a frame.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

export function App({ services }: { services: DeviceServices }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    NotoSans_400Regular,
    NotoSans_500Medium,
    NotoSans_700Bold,
    ...Ionicons.font,
  });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <DeviceContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="dark" />
            <ErrorBoundary>
              <ClockProvider>
                <ToastProvider>
                  <SessionGate>
                    {/* An error in a screen stops here, so sync continues and the group can be changed. */}
                    <ErrorBoundary>
                      <AccountDeletionProvider>
                        <RootNavigator />
                      </AccountDeletionProvider>
                    </ErrorBoundary>
                  </SessionGate>
                </ToastProvider>
              </ClockProvider>
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
}
