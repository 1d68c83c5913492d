import { expect, test } from 'vitest';

import { createAnimal, createGroup, writeDirectly } from '../../../test/factories.ts';

const WAITING_WRITE_COUNT = 30;

test('writes that wait for a locked group leave database connections for other groups', async () => {
  const lockedGroup = await createGroup();
  const otherGroup = await createGroup();
  let waitingWrites;

  const otherAnimal = await writeDirectly(lockedGroup, async () => {
    waitingWrites = Array.from({ length: WAITING_WRITE_COUNT }, () => createAnimal(lockedGroup));
    await createAnimal(otherGroup);
    return createAnimal(otherGroup);
  });

  expect(otherAnimal.groupId).toBe(otherGroup.id);
  expect(await Promise.all(waitingWrites)).toHaveLength(WAITING_WRITE_COUNT);
});
