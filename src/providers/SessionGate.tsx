import { QueryClientProvider } from '@tanstack/react-query';
import { hideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { ReminderLifecycle } from '@/features/reminders/components/ReminderLifecycle';
import { useDevice } from '@/services/device/DeviceContext';
import { SessionContext } from '@/services/session/SessionContext';
import { getSessionStore } from '@/services/session/SessionStore';
import { createQueryClient } from '@/services/sync/createQueryClient';

import { AccountProvider } from './AccountProvider';

/** Renders `children` for a signed-in user, and the sign-in screen otherwise. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const store = getSessionStore(useDevice());
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const [signedOutQueryClient] = useState(createQueryClient);

  useEffect(() => void store.restore(), [store]);
  useEffect(() => {
    if (state.status !== 'loading') void hideAsync();
  }, [state.status]);

  switch (state.status) {
    case 'loading':
      return null;
    case 'unreadable':
      return (
        <LoadingScreen
          failure={{
            title: "Couldn't open your records",
            message: 'Unlock your phone and try again. Nothing has been lost.',
            onRetry: () => void store.restore(),
          }}
        />
      );
    case 'signedOut':
      return (
        <QueryClientProvider key="signedOut" client={signedOutQueryClient}>
          <SignInScreen
            hasSessionExpired={state.endReason === 'expired'}
            onSignIn={(credentials) => store.signIn(credentials)}
          />
        </QueryClientProvider>
      );
    case 'signedIn':
      return (
        <QueryClientProvider key={state.session.userId} client={state.queryClient}>
          <SessionContext value={state.session}>
            <AccountProvider>
              <ReminderLifecycle />
              {children}
            </AccountProvider>
          </SessionContext>
        </QueryClientProvider>
      );
  }
}
