import type { Model, ModelStatic } from 'sequelize';

import type { Permission } from '../../domain/permissions.ts';
import type { UserContext } from '../../http/route.ts';
import type { GroupAccess } from '../groups/access.ts';
import { runRecordWrite } from '../sync/groupWrite.ts';
import type { MailNotice } from './mailNotices.ts';
import { sendMailNotices } from './mailNotices.ts';

/**
 * `runRecordWrite` for a write that returns e-mails. They are sent after commit, without delaying
 * the response, and not on a replay.
 */
export async function runMailingWrite<Instance extends Model & { groupId: string }>(
  context: UserContext,
  target: { model: ModelStatic<Instance>; id: string; permission: Permission },
  write: (record: Instance, access: GroupAccess) => Promise<MailNotice[]>,
): Promise<{ syncVersion: number }> {
  let notices: MailNotice[] = [];
  const result = await runRecordWrite(context, target, async (record, access) => {
    notices = await write(record, access);
  });
  void sendMailNotices(context.dependencies, notices);
  return result;
}
