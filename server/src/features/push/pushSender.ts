import { PushMessageModel } from './model.ts';

/** The screen that tapping the message opens. */
export type ShiftLink = { groupId: string; shiftId: string };
export type PushMessage = {
  userId: string;
  title: string;
  body: string;
  deliverAt: Date;
} & Partial<ShiftLink>;

export abstract class PushSender {
  /** Schedules the messages and returns their IDs in the same order. */
  abstract sendMessages(messages: PushMessage[]): Promise<string[]>;

  abstract cancelMessages(messageIds: string[]): Promise<void>;

  /** Schedules a message for the instant `at` and returns its ID. */
  async send(userId: string, title: string, body: string, at: Date, target?: ShiftLink): Promise<string> {
    const [messageId] = await this.sendMessages([{ userId, title, body, deliverAt: at, ...target }]);
    return messageId as string;
  }

  cancelMessage(messageId: string): Promise<void> {
    return this.cancelMessages([messageId]);
  }
}

class DatabasePushSender extends PushSender {
  async sendMessages(messages: PushMessage[]): Promise<string[]> {
    return (await PushMessageModel.bulkCreate(messages)).map(({ id }) => id);
  }

  async cancelMessages(messageIds: string[]): Promise<void> {
    await PushMessageModel.destroy({ where: { id: messageIds } });
  }
}

/** Stores messages for `GET /me`; each phone schedules them as local notifications. */
export function createDatabasePushSender(): PushSender {
  return new DatabasePushSender();
}
