import { indexBy } from '@domain/collections';
import type { ApiSchemas } from '@/services/api/client';
import type { UserStorage } from '@/services/sync/UserStorage';

import type { LocalNotification, Notifications, TapTarget } from './notifications';

const HANDLED_IDS_KEY = 'handledPushMessageIds';

export type PushMessage = ApiSchemas['PushMessage'];

export type PushRegistration = {
  userId: string;
  /** The account's messages as of the last sync, earliest first. */
  messages: PushMessage[];
  storage: UserStorage;
  now: Date;
};

export type PushService = {
  /**
   * Called after each sync. Returns the notifications that this phone has to schedule itself, which
   * share the reminder plan's limit. A service backed by a push vendor would return none.
   */
  register: (registration: PushRegistration) => Promise<LocalNotification[]>;
  /** Reports each message that the user opens. Returns the unsubscribe function. */
  onMessage: (listener: (target: TapTarget) => void) => () => void;
};

export function toPushNotification({
  id,
  title,
  body,
  deliverAt,
  groupId,
  shiftId,
}: PushMessage): LocalNotification {
  const target = { ...(groupId && { groupId }), ...(shiftId && { shiftId }) };
  return { id: `push/${id}`, title, body, deliverAt, target };
}

/** Delivers the server's messages as local notifications, with no vendor. */
export function createLocalPushService(notifications: Notifications): PushService {
  return {
    async register({ messages, storage, now }) {
      const handledIds = new Set(await storage.readValue<string[]>(HANDLED_IDS_KEY));
      const newMessages = messages.filter(({ id }) => !handledIds.has(id));
      // A message first seen after its time, such as a cancellation, is shown at once. Only the latest of a shift still holds.
      const elapsedMessages = messages.filter(({ deliverAt }) => new Date(deliverAt) <= now);
      for (const message of indexBy(elapsedMessages, ({ id, shiftId }) => shiftId ?? id).values()) {
        if (!handledIds.has(message.id)) await notifications.present(toPushNotification(message));
      }
      if (newMessages.length > 0)
        await storage.writeValue(
          HANDLED_IDS_KEY,
          messages.map(({ id }) => id),
        );
      return messages.map(toPushNotification);
    },
    onMessage: (listener) => notifications.onTap('shift', listener),
  };
}
