import type { QueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useDevice } from '@/services/device/DeviceContext';
import type { Credentials } from '@/services/session/credentials';
import { loadCredentials, saveCredentials } from '@/services/session/credentials';
import type { SessionEndReason } from '@/services/session/openSession';
import { openSession } from '@/services/session/openSession';
import type { Session } from '@/services/session/SessionContext';
import { createQueryClient } from '@/services/sync/createQueryClient';

type SessionState =
  | { status: 'loading' | 'unreadable' }
  | { status: 'signedOut'; endReason?: SessionEndReason }
  | { status: 'signedIn'; session: Session; queryClient: QueryClient };

type SessionControls = {
  state: SessionState;
  signIn: (credentials: Credentials) => Promise<void>;
  restoreSession: () => void;
};

/** Each session has its own query client, so nothing of one user outlives their session in memory. */
export function useSessionState(): SessionControls {
  const device = useDevice();
  const [state, setState] = useState<SessionState>({ status: 'loading' });

  const startSession = useCallback(
    async (credentials: Credentials) => {
      const queryClient = createQueryClient();
      const session = await openSession({
        device,
        queryClient,
        credentials,
        onEnd: (endReason) => setState({ status: 'signedOut', endReason }),
      });
      setState({ status: 'signedIn', session, queryClient });
    },
    [device],
  );

  const restoreSession = useCallback(() => {
    loadCredentials(device)
      .then((credentials) => (credentials ? startSession(credentials) : setState({ status: 'signedOut' })))
      .catch(() => setState({ status: 'unreadable' }));
  }, [device, startSession]);

  useEffect(restoreSession, [restoreSession]);

  async function signIn(credentials: Credentials): Promise<void> {
    await saveCredentials(device, credentials);
    await startSession(credentials);
  }

  return { state, signIn, restoreSession };
}
