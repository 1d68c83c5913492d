import type { DeviceServices } from '@/services/device/deviceServices';
import { loadCredentials } from '@/services/session/credentials';
import { createQueryClient } from '@/services/sync/createQueryClient';
import { SyncEngine } from '@/services/sync/SyncEngine';

import { getReminderScheduler } from './ReminderScheduler';

/**
 * Syncs every group and plans again. The app's own engine can be running or start meanwhile, so this
 * one only reads the cache and queue. A write that both send is applied once, by its idempotency key.
 */
export async function refreshInBackground(device: DeviceServices): Promise<void> {
  const scheduler = getReminderScheduler(device);
  const credentials = await loadCredentials(device);
  if (!credentials) return scheduler.withdrawIfSignedOut();

  const readOnlyStorage = { ...device.storage, setItems: async () => {}, removeItems: async () => {} };
  const engine = new SyncEngine({
    userId: credentials.userId,
    connection: { baseUrl: device.apiUrl, token: credentials.token, fetch: device.fetch },
    queryClient: createQueryClient(),
    device: { ...device, storage: readOnlyStorage },
  });
  await engine.load();
  // A failure ends the task: the cache can be older than the plan of an earlier background run.
  await engine.syncNow();
  await scheduler.refresh(engine);
}
