import { randomUUID } from 'node:crypto';

import { QueryTypes } from 'sequelize';
import { expect, test } from 'vitest';

import { createGroup } from '../../../test/factories.ts';
import { dependencies } from '../../../test/testServer.ts';
import { MILLISECONDS_PER_DAY } from '../../domain/dates.ts';
import { deleteExpiredRows } from './expiredRows.ts';

// Earlier than the rows of the other test files, which share the database.
const NOW = new Date('2001-06-01T12:00:00Z');

const TABLES = [
  {
    table: 'sign_in_codes',
    retentionDays: 0,
    buildRow: ({ id, time }) => ({ email: id, code_hash: '', remaining_attempts: 3, expires_at: time }),
  },
  {
    table: 'sessions',
    retentionDays: 0,
    buildRow: ({ id, time, userId }) => ({ token_hash: id, user_id: userId, expires_at: time }),
  },
  {
    table: 'rate_limits',
    retentionDays: 0,
    buildRow: ({ id, time }) => ({ key: id, expire: time.getTime() }),
  },
  {
    table: 'invites',
    retentionDays: 30,
    buildRow: ({ id, time, groupId }) => ({
      id,
      group_id: groupId,
      code: id,
      role: 'editor',
      expires_at: time,
    }),
  },
  {
    table: 'push_messages',
    retentionDays: 30,
    buildRow: ({ id, time, userId }) => ({ id, user_id: userId, title: '', body: '', deliver_at: time }),
  },
  {
    table: 'assistant_usage',
    retentionDays: 30,
    buildRow: ({ time, userId }) => ({ user_id: userId, date: time, question_count: 1 }),
  },
  {
    table: 'idempotency_keys',
    retentionDays: 180,
    buildRow: ({ id, time, userId, groupId }) => ({
      key: id,
      user_id: userId,
      group_id: groupId,
      request_hash: '',
      result: '{}',
      created_at: time,
    }),
  },
];

test.each(TABLES)('deletes $table after $retentionDays days', async ({ table, retentionDays, buildRow }) => {
  const { sequelize } = dependencies;
  const queryInterface = sequelize.getQueryInterface();
  const groups = [await createGroup(), await createGroup()];
  const rows = [retentionDays - 1, retentionDays + 1].map((ageDays, index) =>
    buildRow({
      id: randomUUID(),
      time: new Date(NOW.getTime() - ageDays * MILLISECONDS_PER_DAY),
      userId: groups[index].owner.id,
      groupId: groups[index].id,
    }),
  );
  await queryInterface.bulkInsert(table, rows);

  await deleteExpiredRows(sequelize, NOW);

  const [keyColumn] = Object.keys(rows[0]);
  const remainingRows = await sequelize.query(`SELECT ${keyColumn} FROM ${table} WHERE ${keyColumn} IN (?)`, {
    replacements: [rows.map((row) => row[keyColumn])],
    type: QueryTypes.SELECT,
  });
  expect(remainingRows).toEqual([{ [keyColumn]: rows[0][keyColumn] }]);
});
