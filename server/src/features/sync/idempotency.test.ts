import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createGroup } from '../../../test/factories.ts';
import { MILLISECONDS_PER_DAY } from '../../domain/dates.ts';
import { deleteExpiredIdempotencyKeys } from './idempotency.ts';
import { IdempotencyKeyModel } from './model.ts';

test('idempotency keys are deleted after 180 days, and not before', async () => {
  const group = await createGroup();
  // Long before the keys of the other tests that share the database.
  const now = new Date('2020-01-01');
  await IdempotencyKeyModel.bulkCreate(
    [179, 181].map((ageDays) => ({
      userId: group.owner.id,
      groupId: group.id,
      key: randomUUID(),
      requestHash: '',
      result: { ageDays },
      createdAt: new Date(now.getTime() - ageDays * MILLISECONDS_PER_DAY),
    })),
  );
  await deleteExpiredIdempotencyKeys(now);
  expect(await IdempotencyKeyModel.findAll({ where: { groupId: group.id }, raw: true })).toMatchObject([
    { result: { ageDays: 179 } },
  ]);
});
