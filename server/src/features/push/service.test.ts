import { expect, test } from 'vitest';

import { FakePushSender } from '../../../dev/FakePushSender.ts';
import { createGroup, createUser, writeDirectly } from '../../../test/factories.ts';
import { dependencies, TODAY } from '../../../test/testServer.ts';
import { ShiftModel } from '../shifts/model.ts';
import { listPushMessages } from './service.ts';

const { pushSender } = dependencies;
const toInstant = (timeOfDay) => new Date(`${TODAY}T${timeOfDay}:00Z`);
const listTitles = async (user, timeOfDay = '12:00') =>
  (await listPushMessages(user.id, toInstant(timeOfDay))).map(({ title }) => title);

async function sendShiftMessage(timeOfDay) {
  const group = await createGroup({ type: 'rescue' });
  const shift = await writeDirectly(group, () =>
    ShiftModel.create({
      groupId: group.id,
      start: toInstant('16:00'),
      end: toInstant('18:00'),
      slotsNeeded: 1,
    }),
  );
  const target = { groupId: group.id, shiftId: shift.id };
  const id = await pushSender.send(group.owner.id, 'Shift soon', 'Kitten room', toInstant(timeOfDay), target);
  return { user: group.owner, id, target };
}

test('a sent message reaches the account with its target', async () => {
  const { user, id, target } = await sendShiftMessage('14:00');
  const { body } = await user.client.get('/me').expect(200);
  expect(body.pushMessages).toEqual([
    { id, title: 'Shift soon', body: 'Kitten room', deliverAt: `${TODAY}T14:00:00.000Z`, ...target },
  ]);
});

test('a cancelled message is not listed', async () => {
  const { user, id } = await sendShiftMessage('14:00');
  await pushSender.cancelMessage(id);
  expect(await listTitles(user)).toEqual([]);
});

test("another user's message is not listed", async () => {
  await sendShiftMessage('14:00');
  expect(await listTitles(await createUser())).toEqual([]);
});

test('an elapsed message is listed until its shift ends', async () => {
  const { user } = await sendShiftMessage('12:00');
  expect(await listTitles(user, '17:59')).toEqual(['Shift soon']);
  expect(await listTitles(user, '18:00')).toEqual([]);
});

test('the fake sender fires a recorded message on demand', async () => {
  const user = await createUser();
  const fakeSender = new FakePushSender(pushSender);
  fakeSender.fireMessage(await fakeSender.send(user.id, 'Shift soon', '', toInstant('14:00')));
  expect(fakeSender.listMessages(user.id)).toMatchObject([{ title: 'Shift soon', status: 'fired' }]);
});

test('the fake sender does not fire a cancelled message', async () => {
  const user = await createUser();
  const fakeSender = new FakePushSender(pushSender);
  const id = await fakeSender.send(user.id, 'Shift soon', '', toInstant('14:00'));
  await fakeSender.cancelMessage(id);
  expect(fakeSender.fireMessage(id)).toBe(false);
});
