// Runs a session against a scripted server, for the faults that a real server and disk do not produce on demand.
import { randomUUID } from 'node:crypto';

import { openSession } from '@/services/session/openSession';
import { createQueryClient } from '@/services/sync/createQueryClient';
import { QUERY_KEYS } from '@/services/sync/queryKeys';

import { RecordBuilder } from '../server/test/recordBuilders';
import { createMemoryStorage } from './memoryStorage';

export const USER_ID = 'user-1';
export const GROUP_ID = 'group-1';

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

export const createProblemResponse = (status, code) =>
  new Response(JSON.stringify({ status, code }), {
    status,
    headers: { 'Content-Type': 'application/problem+json' },
  });

/** Rejects only when the request is aborted. */
export const waitForAbort = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));

/** `intercept(request)` may return a response, or reject, in place of the default one. */
class ScriptedServer {
  builder = new RecordBuilder();
  groupIds = [GROUP_ID];
  version = 1;
  /** The bodies of the writes that reached the server, including refused ones. */
  receivedWrites = [];
  intercept = () => undefined;
  #endWait = () => {};

  /** Makes the waiting long poll fail, as a lost connection would. */
  breakLongPoll() {
    this.#endWait(Promise.reject(new TypeError('Connection lost')));
  }

  fetch = async (request, { signal }) => {
    const { pathname, searchParams } = new URL(request.url);
    const body = request.method === 'GET' ? null : JSON.parse((await request.text()) || 'null');
    if (body) this.receivedWrites.push(body);
    const response = await this.intercept({ method: request.method, pathname, body, signal });
    if (response) return response;
    if (request.method !== 'GET') {
      this.#endWait();
      return Response.json({ syncVersion: ++this.version, results: [] });
    }
    if (pathname === '/me') {
      const memberships = this.groupIds.map((groupId) => ({ groupId, groupName: 'Home', status: 'active' }));
      return Response.json({ user: { id: USER_ID, timezone: 'UTC' }, memberships, pushMessages: [] });
    }
    if (searchParams.get('timeoutSeconds') !== '0' && searchParams.get('cursor') === String(this.version))
      await Promise.race([new Promise((resolve) => (this.#endWait = resolve)), waitForAbort({ signal })]);
    return Response.json({
      records: this.builder.lists,
      deletions: [],
      cursor: String(this.version),
      version: this.version,
      epoch: 'epoch-1',
      isReset: !searchParams.has('cursor'),
      hasMore: false,
      firstCompletionDate: '2000-01-01',
    });
  };
}

/** Refuses a write that takes the stored text past `capacity` characters. */
function createLimitedStorage() {
  const storage = createMemoryStorage();
  const getLength = (values) => [...values.values()].join('').length;
  const limitedStorage = {
    ...storage,
    capacity: Infinity,
    fillUp: () => (limitedStorage.capacity = getLength(storage.values)),
    async setItems(entries) {
      if (getLength(new Map([...storage.values, ...entries])) > limitedStorage.capacity)
        throw new Error('Disk full');
      await storage.setItems(entries);
    },
  };
  return limitedStorage;
}

export class SyncHarness {
  server = new ScriptedServer();
  storage = createLimitedStorage();
  animal = this.server.builder.addAnimal({ notes: 'Shy. '.repeat(1_000) });
  deleteDownloads = jest.fn(async () => {});
  deleteUnsentDirectory = jest.fn(async () => {});
  onEnd = jest.fn();
  session;
  queryClient;

  /** Returns a harness whose engine has synced the group once and is stopped. */
  static async create() {
    const harness = new SyncHarness();
    await harness.launch();
    await harness.engine.selectGroup(GROUP_ID);
    await harness.engine.syncNow();
    return harness;
  }

  get engine() {
    return this.session.engine;
  }

  get records() {
    return this.engine.getRecords(GROUP_ID);
  }

  /** A cold start on the same storage. */
  async launch() {
    // Jest's fake timers do not drive Node's own implementation.
    jest.spyOn(AbortSignal, 'timeout').mockImplementation((timeoutMs) => {
      const controller = new AbortController();
      setTimeout(() => controller.abort(), timeoutMs);
      return controller.signal;
    });
    this.session?.engine.stop();
    this.queryClient = createQueryClient();
    const device = {
      apiUrl: 'https://api.tendfold.test',
      fetch: this.server.fetch,
      storage: this.storage,
      clock: { getNow: () => new Date(), getTimezone: () => 'UTC' },
      createId: randomUUID,
      tokenStore: { deleteToken: async () => {} },
      fileTransfer: { deleteDownloads: this.deleteDownloads },
      mediaPicker: { deleteCopies: async () => {} },
      unsentFileStore: { deleteDirectory: this.deleteUnsentDirectory },
    };
    const credentials = { userId: USER_ID, token: 'token' };
    this.session = await openSession({
      device,
      queryClient: this.queryClient,
      credentials,
      onEnd: this.onEnd,
    });
  }

  async start() {
    this.engine.start();
    await advanceTime();
  }

  getValue(name) {
    return this.queryClient.getQueryData(QUERY_KEYS[name]);
  }

  listKeys(part) {
    return [...this.storage.values.keys()].filter((key) => key.includes(part));
  }

  listStates() {
    return this.engine.queue.writes.map(({ state }) => state);
  }

  listSentNames() {
    return this.server.receivedWrites.map(({ name }) => name);
  }

  async renameAnimal(...names) {
    for (const name of names)
      await this.engine.enqueueWrite(GROUP_ID, {
        kind: 'updateAnimal',
        payload: { id: this.animal.id, changes: { name } },
      });
  }

  getAnimalName() {
    return this.records?.animals.get(this.animal.id).name;
  }
}
