import type { QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { createApiClient } from '@/services/api/client';
import type { DeviceServices } from '@/services/device/deviceServices';
import { getUnsentDirectoryPath } from '@/services/device/unsentFileStore';
import { SyncEngine } from '@/services/sync/SyncEngine';

import type { Credentials } from './credentials';
import { deleteCredentials } from './credentials';
import { deleteExpiryTime, saveExpiryTime } from './expiredSessions';
import type { Session } from './SessionContext';

export type SessionEndReason = 'signedOut' | 'expired';

type SessionOptions = {
  device: DeviceServices;
  queryClient: QueryClient;
  credentials: Credentials;
  onEnd: (reason: SessionEndReason) => void;
};

/** Neither cache can be cleared by group. Files of the remaining groups download again when shown. */
async function deleteCachedFiles({ fileTransfer }: DeviceServices): Promise<void> {
  await Promise.allSettled([
    fileTransfer.deleteDownloads(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}

/** Restores the user's cache and queue without using the network. The caller starts the engine. */
export async function openSession({
  device,
  queryClient,
  credentials: { userId, token },
  onEnd,
}: SessionOptions): Promise<Session> {
  let endReason: SessionEndReason | null = null;
  const deleteUnsentFiles = (groupId?: string): Promise<void> =>
    device.unsentFileStore.deleteDirectory(getUnsentDirectoryPath(userId, groupId));

  /**
   * A revoked token may mean a deleted account, so the group records leave the phone either way. An expired
   * session keeps its queue for the same user's next sign-in. Sign-out also follows an expiry, because a long
   * poll can get 401 while this phone is deleting the account.
   */
  async function endSession(reason: SessionEndReason): Promise<void> {
    if (endReason === 'signedOut' || endReason === reason) return;
    endReason = reason;
    await Promise.allSettled([
      reason === 'expired' ? saveExpiryTime(device, userId) : deleteExpiryTime(device, userId),
      engine.close(),
      deleteCredentials(device),
      deleteCachedFiles(device),
      device.mediaPicker.deleteCopies(),
      reason === 'signedOut' && engine.storage.purge(),
      reason === 'signedOut' && deleteUnsentFiles(),
    ]);
    onEnd(endReason);
  }

  const connection = {
    baseUrl: device.apiUrl,
    token,
    fetch: device.fetch,
    onUnauthorized: () => void endSession('expired'),
  };
  const api = createApiClient(connection);
  const engine = new SyncEngine({
    userId,
    connection,
    queryClient,
    device,
    onGroupRemoved: (groupId) =>
      void Promise.allSettled([deleteCachedFiles(device), deleteUnsentFiles(groupId)]),
  });
  await Promise.all([engine.load(), deleteExpiryTime(device, userId)]);

  async function signOut(): Promise<void> {
    await endSession('signedOut');
    // Best effort: offline, the token is gone from the phone and expires on the server.
    api.DELETE('/auth/session').catch(() => undefined);
  }

  return { userId, connection, api, engine, signOut };
}
