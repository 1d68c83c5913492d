import { Op } from 'sequelize';

import { MILLISECONDS_PER_DAY } from '../../domain/dates.ts';
import { ShiftModel } from '../shifts/model.ts';
import type { Account } from '../users/schemas.ts';
import { PushMessageModel } from './model.ts';

const LATE_DELIVERY_WINDOW_MS = 7 * MILLISECONDS_PER_DAY;

/**
 * Lists the messages that the user's phones should deliver, earliest first. A phone learns of a
 * message only when it syncs, so an elapsed one stays listed for a week, or until its shift ends.
 */
export async function listPushMessages(userId: string, now: Date): Promise<Account['pushMessages']> {
  const messages = await PushMessageModel.findAll({
    where: { userId, deliverAt: { [Op.gt]: new Date(now.getTime() - LATE_DELIVERY_WINDOW_MS) } },
    order: ['deliverAt', 'id'],
  });
  const shiftIds = messages.flatMap(({ shiftId }) => shiftId ?? []);
  const endedShifts = await ShiftModel.findAll({
    where: { id: shiftIds, end: { [Op.lte]: now } },
    attributes: ['id'],
  });
  const endedShiftIds = new Set<string | null>(endedShifts.map(({ id }) => id));
  return messages
    .filter(({ deliverAt, shiftId }) => deliverAt > now || !endedShiftIds.has(shiftId))
    .map(({ id, title, body, deliverAt, groupId, shiftId }) => ({
      id,
      title,
      body,
      deliverAt: deliverAt.toISOString(),
      groupId,
      shiftId,
    }));
}
