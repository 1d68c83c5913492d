import type { Sequelize } from 'sequelize';
import { Op } from 'sequelize';

import { MILLISECONDS_PER_DAY } from '../../domain/dates.ts';
import { SessionModel, SignInCodeModel } from '../auth/model.ts';
import { InviteModel } from '../invites/model.ts';
import { PushMessageModel } from '../push/model.ts';
import { deleteExpiredIdempotencyKeys } from '../sync/idempotency.ts';

/** Long enough for an expired invite to be reported as expired, and for a push message's late delivery. */
const RETENTION_MS = 30 * MILLISECONDS_PER_DAY;

export async function deleteExpiredRows(sequelize: Sequelize, now: Date): Promise<void> {
  const retentionStart = new Date(now.getTime() - RETENTION_MS);
  await SignInCodeModel.destroy({ where: { expiresAt: { [Op.lt]: now } } });
  await SessionModel.destroy({ where: { expiresAt: { [Op.lt]: now } } });
  await InviteModel.destroy({ where: { expiresAt: { [Op.lt]: retentionStart } } });
  await PushMessageModel.destroy({ where: { deliverAt: { [Op.lt]: retentionStart } } });
  await deleteExpiredIdempotencyKeys(now);
  await sequelize.query('DELETE FROM rate_limits WHERE expire < $1', { bind: [now.getTime()] });
  await sequelize.query('DELETE FROM assistant_usage WHERE date < $1', { bind: [retentionStart] });
}
