import { Router } from 'express';
import { z } from 'zod';

import type { PushMessage } from '../src/features/push/pushSender.ts';
import { PushSender } from '../src/features/push/pushSender.ts';
import type { Account } from '../src/features/users/schemas.ts';

type RecordedMessage = Account['pushMessages'][number] & {
  userId: string;
  status: 'scheduled' | 'cancelled' | 'fired';
};

const userQuerySchema = z.object({ userId: z.string() });

/** Records what `delegate` sends, so that a message can be fired before its time. */
export class FakePushSender extends PushSender {
  private readonly messagesById = new Map<string, RecordedMessage>();

  constructor(private readonly delegate: PushSender) {
    super();
  }

  async sendMessages(messages: PushMessage[]): Promise<string[]> {
    const messageIds = await this.delegate.sendMessages(messages);
    for (const [index, { deliverAt, groupId = null, shiftId = null, ...fields }] of messages.entries()) {
      const id = messageIds[index] as string;
      this.messagesById.set(id, {
        ...fields,
        id,
        deliverAt: deliverAt.toISOString(),
        groupId,
        shiftId,
        status: 'scheduled',
      });
    }
    return messageIds;
  }

  async cancelMessages(messageIds: string[]): Promise<void> {
    await this.delegate.cancelMessages(messageIds);
    for (const messageId of messageIds) {
      const message = this.messagesById.get(messageId);
      if (message) message.status = 'cancelled';
    }
  }

  listMessages(userId: string): RecordedMessage[] {
    return [...this.messagesById.values()].filter((message) => message.userId === userId);
  }

  /** Returns false unless the message is scheduled. */
  fireMessage(messageId: string): boolean {
    const message = this.messagesById.get(messageId);
    if (message?.status !== 'scheduled') return false;
    message.status = 'fired';
    return true;
  }
}

/** The app's fake push service polls the list, and shows each message once it is fired. */
export function createFakePushRouter(pushSender: FakePushSender): Router {
  const router = Router();
  router.get('/messages', (request, response) => {
    response.set('Cache-Control', 'no-store');
    response.json(pushSender.listMessages(userQuerySchema.parse(request.query).userId));
  });
  router.post('/messages/:id/fire', (request, response) => {
    response.sendStatus(pushSender.fireMessage(request.params.id) ? 204 : 404);
  });
  return router;
}
