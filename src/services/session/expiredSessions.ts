// The server answers 401 for an expired token and for a deleted account alike. The user's unsent
// work therefore stays for their next sign-in, and is purged if none follows.
import { MILLISECONDS_PER_DAY } from '@domain/dates';
import { IDEMPOTENCY_RETENTION_DAYS } from '@domain/limits';
import type { DeviceServices } from '@/services/device/deviceServices';
import { getUnsentDirectoryPath } from '@/services/device/unsentFileStore';
import { UserStorage } from '@/services/sync/UserStorage';

const KEY_PREFIX = 'sessionExpiredAt/';
/** An older write could not be sent anyway. */
const RETENTION_MS = IDEMPOTENCY_RETENTION_DAYS * MILLISECONDS_PER_DAY;

export function saveExpiryTime({ storage, clock }: DeviceServices, userId: string): Promise<void> {
  return storage.setItems([[KEY_PREFIX + userId, clock.getNow().toISOString()]]);
}

export function deleteExpiryTime({ storage }: DeviceServices, userId: string): Promise<void> {
  return storage.removeItems([KEY_PREFIX + userId]);
}

export async function purgeExpiredSessions(device: DeviceServices): Promise<void> {
  const { storage, unsentFileStore, clock } = device;
  for (const key of await storage.listKeys(KEY_PREFIX)) {
    const [expiredAt] = await storage.getItems([key]);
    if (!expiredAt || clock.getNow().getTime() - Date.parse(expiredAt) < RETENTION_MS) continue;
    const userId = key.slice(KEY_PREFIX.length);
    await new UserStorage(storage, userId).purge();
    await unsentFileStore.deleteDirectory(getUnsentDirectoryPath(userId));
    await deleteExpiryTime(device, userId);
  }
}
