import { randomUUID } from 'node:crypto';

import { deleteCredentials, saveCredentials } from '@/services/session/credentials';
import { RecordCache } from '@/services/sync/RecordCache';
import { UserStorage } from '@/services/sync/UserStorage';

import { RecordBuilder } from '../../../../server/test/recordBuilders';
import { createFakeReminderServices } from '../../../../test/fakeReminderServices';
import { createMemoryStorage } from '../../../../test/memoryStorage';
import { createProblemResponse } from '../../../../test/syncHarness';
import { refreshInBackground } from './refreshInBackground';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

const TODAY = '2027-01-13';
const TOMORROW = '2027-01-14';

/** A signed-in phone after one background run, whose server answers from `account` and `builder`. */
async function createPhone() {
  jest.setSystemTime(new Date(`${TODAY}T06:00:00Z`));
  const builder = new RecordBuilder();
  const animal = builder.addAnimal();
  const routine = builder.addRoutine([animal], { startDate: TODAY, endDate: TOMORROW });
  const account = {
    user: { id: 'user', timezone: 'UTC', reminderTime: '07:00' },
    memberships: [{ groupId: 'home', groupName: 'Home', status: 'active' }],
    pushMessages: [],
  };
  const device = {
    ...createFakeReminderServices(),
    apiUrl: 'https://api.tendfold.test',
    storage: createMemoryStorage(),
    tokenStore: { getToken: async () => 'token', setToken: jest.fn(), deleteToken: jest.fn() },
    clock: { getNow: () => new Date(), getTimezone: () => account.user.timezone },
    createId: randomUUID,
    fileTransfer: { deleteDownloads: jest.fn() },
    mediaPicker: { deleteCopies: async () => {} },
    unsentFileStore: { deleteDirectory: jest.fn() },
    fetch: jest.fn(async ({ url }) => {
      const page = {
        records: builder.lists,
        deletions: [],
        cursor: randomUUID(),
        isReset: true,
        version: 1,
        firstCompletionDate: TODAY,
      };
      return new Response(JSON.stringify(url.endsWith('/me') ? account : page));
    }),
  };
  await saveCredentials(device, { userId: 'user', token: 'token' });
  await refreshInBackground(device);

  const { notifications } = device;
  notifications.schedule.mockClear();
  const listPendingTimes = () => [...notifications.pending.values()].map(({ deliverAt }) => deliverAt);
  return { device, notifications, account, builder, animal, routine, listPendingTimes };
}

test("schedules reminders from the server's records", async () => {
  const { listPendingTimes } = await createPhone();
  expect(listPendingTimes()).toEqual([`${TODAY}T07:00:00.000Z`, `${TOMORROW}T07:00:00.000Z`]);
});

test('stores the records for a later launch without signal', async () => {
  const { device, animal } = await createPhone();
  const snapshot = await new RecordCache(new UserStorage(device.storage, 'user'), 'home').load();
  expect(snapshot.records.animals.get(animal.id)).toEqual(animal);
});

test('plans from the cache when the server is unreachable', async () => {
  const { device, notifications, listPendingTimes } = await createPhone();
  notifications.pending.clear();
  device.fetch.mockRejectedValue(new TypeError('Network request failed'));
  await refreshInBackground(device);
  expect(listPendingTimes()).toHaveLength(2);
});

test('withdraws everything when the server has revoked the session', async () => {
  const { device, listPendingTimes } = await createPhone();
  device.fetch.mockResolvedValue(createProblemResponse(401, 'unauthenticated'));
  await refreshInBackground(device);
  expect(listPendingTimes()).toEqual([]);
});

test("withdraws only the reminder of another member's check-off", async () => {
  const { device, notifications, builder, animal, routine } = await createPhone();
  builder.addCompletion(routine, animal, TODAY);
  await refreshInBackground(device);
  expect(notifications.cancel.mock.calls).toEqual([[`morning/${TODAY}/07:00`]]);
  expect(notifications.schedule).not.toHaveBeenCalled();
});

test('leaves a reminder that Android is delivering late', async () => {
  const { device, notifications } = await createPhone();
  jest.setSystemTime(new Date(`${TODAY}T07:40:00Z`));
  await refreshInBackground(device);
  expect(notifications.cancel).not.toHaveBeenCalled();
  expect(notifications.schedule).not.toHaveBeenCalled();
});

test('moves reminders when the time zone changes', async () => {
  const { device, account, listPendingTimes } = await createPhone();
  account.user.timezone = 'America/New_York';
  await refreshInBackground(device);
  expect(listPendingTimes()).toEqual([`${TODAY}T12:00:00.000Z`, `${TOMORROW}T12:00:00.000Z`]);
});

test("withdraws a removed group's care, shift and delivered notifications", async () => {
  const { device, notifications, account, listPendingTimes } = await createPhone();
  account.pushMessages = [
    { id: 'id', deliverAt: `${TOMORROW}T10:00:00.000Z`, groupId: 'home', shiftId: 'shift' },
  ];
  await refreshInBackground(device);
  expect(listPendingTimes()).toContain(`${TOMORROW}T10:00:00.000Z`);

  notifications.delivered = [{ target: { groupId: 'home' } }];
  account.memberships = [];
  await refreshInBackground(device);
  expect([...listPendingTimes(), ...notifications.delivered]).toEqual([]);
});

test('withdraws everything after a sign-out', async () => {
  const { device, listPendingTimes } = await createPhone();
  await deleteCredentials(device);
  await refreshInBackground(device);
  expect(listPendingTimes()).toEqual([]);
});
