import assert from 'node:assert/strict';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 1_000;

/** Holds the group's lock until `release`, so that a server's write stops inside its transaction. */
export async function lockGroup(sequelize, groupId) {
  const transaction = await sequelize.transaction();
  await sequelize.query('SELECT FROM groups WHERE id = $1 FOR UPDATE', { bind: [groupId], transaction });

  return {
    release: () => transaction.rollback(),
    /** Returns the process ID of the backend that waits for the lock. */
    async waitForBlockedBackend() {
      for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
        const lock = await sequelize.query('SELECT pid FROM pg_locks WHERE NOT granted', { plain: true });
        if (lock) return lock.pid;
        await delay(POLL_INTERVAL_MS);
      }
      assert.fail(`No backend waited for the lock of group ${groupId}`);
    },
  };
}
