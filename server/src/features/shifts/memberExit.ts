import { Op } from 'sequelize';

import type { Dependencies } from '../../dependencies.ts';
import { ShiftModel, ShiftSignupModel } from './model.ts';
import { withdrawReminders } from './reminders.ts';

/**
 * Deletes the user's signups for shifts that have not started, and withdraws their reminders.
 * Requires a transaction that has advanced the group's version.
 */
export async function cancelFutureSignups(
  dependencies: Dependencies,
  groupId: string,
  userId: string,
): Promise<void> {
  const futureShifts = await ShiftModel.findAll({
    where: { groupId, start: { [Op.gt]: dependencies.getNow() } },
    attributes: ['id'],
  });
  const where = { userId, shiftId: futureShifts.map(({ id }) => id) };
  await withdrawReminders(dependencies, await ShiftSignupModel.findAll({ where }));
  await ShiftSignupModel.destroy({ where });
}
