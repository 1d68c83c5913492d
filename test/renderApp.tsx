import { randomUUID } from 'node:crypto';

import { act, render } from '@testing-library/react-native';

import { App } from '@/App';
import { createExpoServices } from '@/services/device/deviceServices';
import { saveCredentials } from '@/services/session/credentials';
import { RecordCache } from '@/services/sync/RecordCache';
import { UserStorage } from '@/services/sync/UserStorage';

import { createFakeReminderServices } from './fakeReminderServices';
import { createMemoryStorage } from './memoryStorage';

export { RecordBuilder } from '../server/test/recordBuilders';

export const TODAY = '2027-01-13';

function createTokenStore() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Cold-starts the whole app offline, signed in as Alex, with the builder's records in the cache. */
export async function renderApp(
  builder,
  { role = 'owner', groupType = 'household', now = `${TODAY}T07:30:00Z`, ...serviceOverrides } = {},
) {
  jest.setSystemTime(new Date(now));
  const services = {
    ...createExpoServices('https://api.tendfold.test'),
    ...createFakeReminderServices(),
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    createId: randomUUID,
    storage: createMemoryStorage(),
    tokenStore: createTokenStore(),
    connectivity: { subscribe: () => () => undefined },
    ...serviceOverrides,
  };

  const { id, userId } = builder.addMember({ displayName: 'Alex', role });
  const groupId = randomUUID();
  const user = {
    id: userId,
    email: 'alex@tendfold.test',
    displayName: 'Alex',
    isOnboarded: true,
    timezone: 'UTC',
    reminderTime: '07:00',
    weightUnit: 'kg',
    hasAssistantConsent: false,
  };
  const userStorage = new UserStorage(services.storage, userId);
  await saveCredentials(services, { userId, token: 'token' });
  await userStorage.writeValue('account', {
    user,
    memberships: [{ id, groupId, groupName: 'Home', groupType, role, status: 'active' }],
    pushMessages: [],
  });
  await userStorage.writeValue('selectedGroupId', groupId);
  await new RecordCache(userStorage, groupId).save({
    records: builder.records,
    cursor: 'cursor',
    version: 1,
    epoch: 'epoch',
    syncedAt: now,
  });

  render(<App services={services} />);
  await advanceTime(100);
  await advanceTime(100);
  return { services, userId, groupId };
}
