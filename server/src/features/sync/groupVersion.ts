import type { Sequelize } from 'sequelize';

import { CHANGE_CHANNEL } from './ChangeListener.ts';

/**
 * The first statement of every transaction that changes a group's records. It locks the group, so
 * versions commit in order and a cursor never skips a row; names the acting user for the role
 * trigger; and queues the notification that PostgreSQL delivers on commit.
 */
export const ADVANCE_VERSION_SQL = `
  UPDATE groups SET sync_version = sync_version + 1 WHERE id = :groupId
  RETURNING set_config('app.user_id', :userId, true), pg_notify('${CHANGE_CHANNEL}', id::text)`;

/** For a transaction that does not use `runGroupWrite`. */
export async function advanceGroupVersion(
  sequelize: Sequelize,
  groupId: string,
  userId: string,
): Promise<void> {
  await sequelize.query(ADVANCE_VERSION_SQL, { replacements: { groupId, userId } });
}

/**
 * Follows a restore from backup: every phone then syncs in full and sends its recent writes again.
 * Returns the number of groups.
 */
export async function resetSyncEpochs(sequelize: Sequelize): Promise<number> {
  const [rows] = await sequelize.query(
    `UPDATE groups SET sync_epoch = gen_random_uuid() RETURNING pg_notify('${CHANGE_CHANNEL}', id::text)`,
  );
  return rows.length;
}
