import type { DeviceServices } from '@/services/device/deviceServices';
import { getSessionStore } from '@/services/session/SessionStore';

import { getReminderScheduler } from './ReminderScheduler';

/** Sends the queue, stores every group's changes and plans the reminders again. */
export async function refreshInBackground(device: DeviceServices): Promise<void> {
  const scheduler = getReminderScheduler(device);
  const store = getSessionStore(device);
  await store.restore();
  const state = store.getState();
  if (state.status === 'signedIn') {
    // Without the server, planning from the cache still follows the date and the time zone.
    await state.session.engine.syncNow().catch(() => undefined);
    await scheduler.refresh(state.session.engine);
  }
  // The sync ends a session that the server has revoked.
  await scheduler.withdrawIfSignedOut();
}
