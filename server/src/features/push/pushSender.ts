import { PushMessageModel } from './model.ts';

/** The screen that tapping the message opens. */
export type PushTarget = { groupId: string; shiftId: string };

export type PushSender = {
  /** Schedules a message for the instant `at` and returns its ID. */
  send: (userId: string, title: string, body: string, at: Date, target?: PushTarget) => Promise<string>;
  cancelMessage: (messageId: string) => Promise<void>;
};

/** Stores messages for `GET /me`; each phone schedules them as local notifications. */
export function createDatabasePushSender(): PushSender {
  return {
    async send(userId, title, body, at, target) {
      const message = await PushMessageModel.create({ userId, title, body, deliverAt: at, ...target });
      return message.id;
    },
    async cancelMessage(messageId) {
      await PushMessageModel.destroy({ where: { id: messageId } });
    },
  };
}
