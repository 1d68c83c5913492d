import type { QueryClient } from '@tanstack/react-query';

import { memoize } from '@domain/memoize';
import type { DeviceServices } from '@/services/device/deviceServices';
import { createQueryClient } from '@/services/sync/createQueryClient';
import { createTaskQueue } from '@/utils/async';

import type { Credentials } from './credentials';
import { loadCredentials, saveCredentials } from './credentials';
import { purgeExpiredSessions } from './expiredSessions';
import type { SessionEndReason } from './openSession';
import { openSession } from './openSession';
import type { Session } from './SessionContext';

type SessionState =
  | { status: 'loading' | 'unreadable' }
  | { status: 'signedOut'; endReason?: SessionEndReason }
  | { status: 'signedIn'; session: Session; queryClient: QueryClient };

class SessionStore {
  private state: SessionState = { status: 'loading' };
  private readonly listeners = new Set<() => void>();
  private readonly runExclusively = createTaskQueue();

  constructor(private readonly device: DeviceServices) {}

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the stored session unless one is open. Never rejects. */
  restore(): Promise<void> {
    return this.runExclusively(async () => {
      // A failed purge is repeated by the next call.
      await purgeExpiredSessions(this.device).catch(() => undefined);
      if (this.state.status === 'signedIn') return;
      const credentials = await loadCredentials(this.device);
      if (credentials) await this.startSession(credentials);
      else if (this.state.status !== 'signedOut') this.setState({ status: 'signedOut' });
    }).catch(() => this.setState({ status: 'unreadable' }));
  }

  signIn(credentials: Credentials): Promise<void> {
    return this.runExclusively(async () => {
      await saveCredentials(this.device, credentials);
      await this.startSession(credentials);
    });
  }

  /** Each session has its own query client, so nothing of one user outlives their session in memory. */
  private async startSession(credentials: Credentials): Promise<void> {
    const queryClient = createQueryClient();
    const session = await openSession({
      device: this.device,
      queryClient,
      credentials,
      onEnd: (endReason) => this.setState({ status: 'signedOut', endReason }),
    });
    this.setState({ status: 'signedIn', session, queryClient });
  }

  private setState(state: SessionState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}

/** The screens and the background task share one session, so that only one engine writes the cache and the queue. */
export const getSessionStore = memoize((device: DeviceServices) => new SessionStore(device));
