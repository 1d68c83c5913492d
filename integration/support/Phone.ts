import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { createQueryClient } from '@/services/sync/createQueryClient';
import { QUERY_KEYS } from '@/services/sync/queryKeys';
import { SyncEngine } from '@/services/sync/SyncEngine';

import { createMemoryStorage } from '../../test/memoryStorage';

/** Never contacted: each request goes to the URL that the phone's server has at that moment. */
const BASE_URL = 'http://api.tendfold.test';

/** Writes one key at a time, as iOS does, and never returns once the app has been killed. */
function createInterruptibleStorage(storage, killSignal) {
  const applyEach = (methodName) => async (items) => {
    for (const item of items) {
      await yieldToEventLoop();
      if (killSignal.aborted) await new Promise(() => {});
      await storage[methodName]([item]);
    }
  };
  return { ...storage, setItems: applyEach('setItems'), removeItems: applyEach('removeItems') };
}

/** The app's sync engine with its own storage, clock and network. */
export class Phone {
  storage = createMemoryStorage();
  isInAirplaneMode = false;
  clockOffsetMs = 0;
  waitingRequestCount = 0;
  /** Receives each request, and a function that delivers it to the server. */
  transport = (request, deliverRequest) => deliverRequest(request);
  engine;
  queryClient;
  #killController;

  constructor(
    public server,
    public member,
  ) {}

  /** Signs in and syncs once. The phone is idle until `engine.start()` or `engine.syncNow()`. */
  static async open(server, member) {
    const phone = new Phone(server, member);
    await phone.#launch();
    await phone.engine.selectGroup(member.groupId);
    await phone.engine.syncNow();
    return phone;
  }

  get records() {
    return this.engine.getRecords(this.member.groupId);
  }

  get isOffline() {
    return this.queryClient.getQueryData(QUERY_KEYS.isOffline);
  }

  get conflicts() {
    return this.engine.conflictStore.notices.flatMap(({ conflicts }) => conflicts);
  }

  listWrites(status) {
    return this.engine.queue.writes.filter(({ state }) => state.status === status);
  }

  async enqueueWrites(...writes) {
    for (const write of writes) await this.engine.enqueueWrite(this.member.groupId, write);
  }

  kill() {
    this.#killController.abort();
    this.engine.stop();
  }

  async restart() {
    this.kill();
    await this.#launch();
  }

  async #launch() {
    this.#killController = new AbortController();
    const killSignal = this.#killController.signal;
    this.queryClient = createQueryClient();
    this.engine = new SyncEngine({
      userId: this.member.userId,
      queryClient: this.queryClient,
      connection: {
        baseUrl: BASE_URL,
        token: this.member.token,
        fetch: (request, { signal }) => this.#sendRequest(request, signal, killSignal),
      },
      device: {
        storage: createInterruptibleStorage(this.storage, killSignal),
        clock: { getNow: () => new Date(Date.now() + this.clockOffsetMs), getTimezone: () => 'UTC' },
        createId: randomUUID,
      },
    });
    await this.engine.load();
  }

  async #sendRequest(request, signal, killSignal) {
    if (this.isInAirplaneMode || killSignal.aborted) throw new TypeError('Network request failed');
    const { method, headers, url } = request;
    const path = url.slice(BASE_URL.length);
    const body = (await request.text()) || undefined;
    const waitingIncrement = Number(/timeoutSeconds=[1-9]/.test(path));
    this.waitingRequestCount += waitingIncrement;
    try {
      return await this.transport({ method, path, headers, body, signal }, (outgoing) =>
        this.server.url
          ? fetch(this.server.url + path, outgoing)
          : Promise.reject(new TypeError('Connection refused')),
      );
    } finally {
      this.waitingRequestCount -= waitingIncrement;
    }
  }
}
