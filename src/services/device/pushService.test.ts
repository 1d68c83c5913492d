import { UserStorage } from '@/services/sync/UserStorage';

import { createFakeReminderServices } from '../../../test/fakeReminderServices';
import { createMemoryStorage } from '../../../test/memoryStorage';

const toTimestamp = (timeOfDay) => `2027-01-13T${timeOfDay}:00.000Z`;

function buildMessage(title, timeOfDay) {
  return {
    id: title,
    title,
    body: '',
    deliverAt: toTimestamp(timeOfDay),
    groupId: 'rescue',
    shiftId: 'shift',
  };
}

function createPhone() {
  const { pushService, notifications } = createFakeReminderServices();
  const storage = new UserStorage(createMemoryStorage(), 'user');
  return {
    registerAt: (timeOfDay, messages) =>
      pushService.register({ userId: 'user', messages, storage, now: new Date(toTimestamp(timeOfDay)) }),
    listDeliveredTitles: () => notifications.delivered.map(({ title }) => title),
  };
}

test('an upcoming message becomes a notification that opens its shift', async () => {
  expect(await createPhone().registerAt('12:00', [buildMessage('Shift soon', '14:00')])).toMatchObject([
    { title: 'Shift soon', deliverAt: toTimestamp('14:00'), target: { groupId: 'rescue', shiftId: 'shift' } },
  ]);
});

test('a message first seen after its time is shown once', async () => {
  const phone = createPhone();
  const messages = [buildMessage('Shift cancelled', '11:00')];
  await phone.registerAt('12:00', messages);
  await phone.registerAt('12:01', messages);
  expect(phone.listDeliveredTitles()).toEqual(['Shift cancelled']);
});

test('a message that was scheduled is not shown again after its time', async () => {
  const phone = createPhone();
  const messages = [buildMessage('Shift soon', '14:00')];
  await phone.registerAt('12:00', messages);
  await phone.registerAt('15:00', messages);
  expect(phone.listDeliveredTitles()).toEqual([]);
});

test("only the latest of a shift's missed messages is shown", async () => {
  const phone = createPhone();
  await phone.registerAt('12:00', [
    buildMessage('Shift moved', '10:00'),
    buildMessage('Shift cancelled', '11:00'),
  ]);
  expect(phone.listDeliveredTitles()).toEqual(['Shift cancelled']);
});
