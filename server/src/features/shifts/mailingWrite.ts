import type { Model, ModelStatic } from 'sequelize';

import type { Dependencies } from '../../dependencies.ts';
import type { Permission } from '../../domain/permissions.ts';
import type { UserContext } from '../../http/route.ts';
import type { MailMessage } from '../../mail/mailer.ts';
import type { GroupAccess } from '../groups/access.ts';
import { runRecordWrite } from '../sync/groupWrite.ts';

async function sendMailMessages({ mailer, logger }: Dependencies, messages: MailMessage[]): Promise<void> {
  for (const message of messages) {
    await mailer
      .sendMail(message)
      .catch((error: unknown) => logger.error({ error }, 'Sending e-mail failed'));
  }
}

/**
 * `runRecordWrite` for a write that returns e-mails. They are sent after commit, without delaying
 * the response, and not on a replay.
 */
export async function runMailingWrite<Instance extends Model & { groupId: string }>(
  context: UserContext,
  target: { model: ModelStatic<Instance>; id: string; permission: Permission },
  write: (record: Instance, access: GroupAccess) => Promise<MailMessage[]>,
): Promise<{ syncVersion: number }> {
  let messages: MailMessage[] = [];
  const result = await runRecordWrite(context, target, async (record, access) => {
    messages = await write(record, access);
  });
  void sendMailMessages(context.dependencies, messages);
  return result;
}
