import type { QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { createApiClient } from '@/services/api/client';
import type { DeviceServices } from '@/services/device/deviceServices';
import { SyncEngine } from '@/services/sync/SyncEngine';

import type { Credentials } from './credentials';
import { deleteCredentials } from './credentials';
import type { Session } from './SessionContext';

export type SessionEndReason = 'signedOut' | 'expired';

type SessionOptions = {
  device: DeviceServices;
  queryClient: QueryClient;
  credentials: Credentials;
  onEnd: (reason: SessionEndReason) => void;
};

/** Restores the user's cache and queue without using the network. The caller starts the engine. */
export async function openSession({
  device,
  queryClient,
  credentials: { userId, token },
  onEnd,
}: SessionOptions): Promise<Session> {
  let isEnded = false;

  /** An expired session keeps its cache and queue, which resume when the same user signs in. */
  async function endSession(reason: SessionEndReason): Promise<void> {
    if (isEnded) return;
    isEnded = true;
    engine.stop();
    const purges =
      reason === 'signedOut'
        ? [engine.storage.purge(), device.fileTransfer.deleteDownloads(), Image.clearDiskCache()]
        : [];
    await Promise.allSettled([deleteCredentials(device), ...purges]);
    onEnd(reason);
  }

  const connection = {
    baseUrl: device.apiUrl,
    token,
    fetch: device.fetch,
    onUnauthorized: () => void endSession('expired'),
  };
  const api = createApiClient(connection);
  const engine = new SyncEngine({ userId, connection, queryClient, device });
  await engine.load();

  async function signOut(): Promise<void> {
    await endSession('signedOut');
    // Best effort: offline, the token is gone from the phone and expires on the server.
    api.DELETE('/auth/session').catch(() => undefined);
  }

  return { userId, connection, api, engine, signOut };
}
