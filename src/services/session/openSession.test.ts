import { Image } from 'expo-image';

import { advanceTime, createProblemResponse, GROUP_ID, SyncHarness } from '../../../test/syncHarness';

let harness, clearDiskCache;
beforeEach(async () => {
  clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear().mockResolvedValue(true);
  harness = await SyncHarness.create();
});
afterEach(() => harness.engine.stop());

describe('a revoked token', () => {
  beforeEach(async () => {
    await harness.renameAnimal('Clover');
    await harness.engine.storage.writeValue(`groups/${GROUP_ID}/history/1`, []);
    harness.server.intercept = () => createProblemResponse(401, 'unauthenticated');
    await harness.start();
  });

  test('ends the session as expired', () => {
    expect(harness.onEnd.mock.calls).toEqual([['expired']]);
  });

  test("removes the account and the group's records", () => {
    expect([...harness.listKeys('account'), ...harness.listKeys('groups/')]).toEqual([]);
  });

  test('keeps the queue for the next sign-in', async () => {
    harness.server.intercept = () => undefined;
    await harness.launch();
    await harness.engine.syncNow();
    expect(harness.listSentNames()).toEqual(['Clover']);
  });

  test('keeps the unsent files', () => {
    expect(harness.deleteUnsentDirectory).not.toHaveBeenCalled();
  });

  test('makes no further request', async () => {
    harness.server.intercept = jest.fn();
    await harness.start();
    await advanceTime(60_000);
    expect(harness.server.intercept).not.toHaveBeenCalled();
  });

  test('does not keep a following sign-out, as after account deletion, from purging', async () => {
    await harness.session.signOut();
    expect([harness.listKeys('user/'), harness.onEnd.mock.lastCall]).toEqual([[], ['signedOut']]);
  });
});

test('sign-out during a send stores nothing again and sends no other write', async () => {
  await harness.renameAnimal('First', 'Second');
  harness.server.intercept = ({ body }) => (body ? harness.session.signOut() : undefined);
  await harness.start();
  await advanceTime(60_000);
  expect([harness.listSentNames(), harness.listKeys('user/')]).toEqual([['First'], []]);
});

test('removal from a group deletes cached photos and downloads', async () => {
  harness.server.groupIds = [];
  await harness.engine.syncNow();
  expect(clearDiskCache).toHaveBeenCalled();
  expect(harness.deleteDownloads).toHaveBeenCalled();
});

test("removal from a group deletes that group's unsent files", async () => {
  harness.server.groupIds = [];
  await harness.engine.syncNow();
  expect(harness.deleteUnsentDirectory.mock.calls).toEqual([[`${harness.session.userId}/${GROUP_ID}`]]);
});

test("sign-out deletes all of the user's unsent files", async () => {
  await harness.session.signOut();
  expect(harness.deleteUnsentDirectory.mock.calls).toEqual([[harness.session.userId]]);
});
