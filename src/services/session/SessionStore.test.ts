import { MILLISECONDS_PER_DAY } from '@domain/dates';

import { createMemoryStorage } from '../../../test/memoryStorage';
import { advanceTime, createProblemResponse } from '../../../test/syncHarness';
import { saveCredentials } from './credentials';
import { getSessionStore } from './SessionStore';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

const CREDENTIALS = { userId: 'user', token: 'token' };

let device, store;
beforeEach(async () => {
  device = {
    apiUrl: 'https://api.tendfold.test',
    fetch: async () => createProblemResponse(401, 'unauthenticated'),
    storage: createMemoryStorage(),
    tokenStore: { getToken: jest.fn(async () => 'token'), setToken: jest.fn(), deleteToken: jest.fn() },
    clock: { getNow: () => new Date(), getTimezone: () => 'UTC' },
    fileTransfer: { deleteDownloads: jest.fn() },
    mediaPicker: { deleteCopies: jest.fn() },
    unsentFileStore: { deleteDirectory: jest.fn() },
  };
  await saveCredentials(device, CREDENTIALS);
  store = getSessionStore(device);
});

test('the screens and the background task open one session when they start together', async () => {
  const listener = jest.fn();
  store.subscribe(listener);
  await Promise.all([store.restore(), getSessionStore(device).restore()]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a locked keychain does not sign the user out', async () => {
  device.tokenStore.getToken.mockRejectedValueOnce(new Error('The keychain is locked'));
  await store.restore();
  expect(store.getState().status).toBe('unreadable');
  await store.restore();
  expect(store.getState().status).toBe('signedIn');
});

test('a token from an earlier install is deleted', async () => {
  device.storage.values.clear();
  await store.restore();
  expect(device.tokenStore.deleteToken).toHaveBeenCalled();
});

test('signing out deletes the copies of picked files', async () => {
  await store.restore();
  await store.getState().session.signOut();
  expect(device.mediaPicker.deleteCopies).toHaveBeenCalled();
});

describe('after the server has revoked the session', () => {
  const UNSENT_WRITE_KEY = 'user/user/queue/write';

  async function restoreAfterDays(dayCount) {
    jest.setSystemTime(Date.now() + dayCount * MILLISECONDS_PER_DAY);
    await store.restore();
  }

  beforeEach(async () => {
    await store.restore();
    device.storage.values.set(UNSENT_WRITE_KEY, '{}');
    await store.getState().session.api.GET('/me');
    await advanceTime();
  });

  test('unsent writes stay for 179 days', async () => {
    await restoreAfterDays(179);
    expect(device.storage.values.has(UNSENT_WRITE_KEY)).toBe(true);
  });

  test('nothing is stored after 180 days', async () => {
    await restoreAfterDays(180);
    expect([...device.storage.values.keys()]).toEqual([]);
  });

  test('unsent files are deleted after 180 days', async () => {
    await restoreAfterDays(180);
    expect(device.unsentFileStore.deleteDirectory).toHaveBeenCalledWith('user');
  });

  test('signing in again cancels the purge', async () => {
    await store.signIn(CREDENTIALS);
    await restoreAfterDays(180);
    expect(device.storage.values.has(UNSENT_WRITE_KEY)).toBe(true);
  });
});
