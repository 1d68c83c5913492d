import { MILLISECONDS_PER_DAY } from '@domain/dates';

import {
  advanceTime,
  createProblemResponse,
  GROUP_ID,
  SyncHarness,
  waitForAbort,
} from '../../../test/syncHarness';
import { QUERY_KEYS } from './queryKeys';
import { MAX_SERVER_ERROR_COUNT } from './WriteSender';

const failRequest = () => Promise.reject(new TypeError('Network request failed'));
const interceptWrites = (respond) => (request) => (request.body ? respond(request) : undefined);

let harness, server;
beforeEach(async () => {
  harness = await SyncHarness.create();
  server = harness.server;
});
afterEach(() => harness.engine.stop());

describe('without a server', () => {
  test('a cold start shows the cached records with the queued writes applied', async () => {
    await harness.renameAnimal('Clover');
    server.intercept = failRequest;
    await harness.launch();
    expect(harness.getAnimalName()).toBe('Clover');
  });

  test('a record with an unsent change is marked as pending', async () => {
    await harness.renameAnimal('Clover');
    expect(harness.queryClient.getQueryData(QUERY_KEYS.getPendingRecordIds(GROUP_ID))).toEqual(
      new Set([harness.animal.id]),
    );
  });

  test('retries back off to 30 s', async () => {
    const startTime = Date.now();
    const requestSeconds = [];
    server.intercept = () => {
      requestSeconds.push((Date.now() - startTime) / 1000);
      return failRequest();
    };
    await harness.start();
    await advanceTime(100_000);
    expect(requestSeconds).toEqual([0, 1, 3, 8, 18, 38, 68, 98]);
  });

  test('the backoff timer replays writes in order once the server is back', async () => {
    server.intercept = failRequest;
    await harness.start();
    await harness.renameAnimal('First', 'Second', 'Third');
    server.intercept = () => undefined;
    await advanceTime(1_000);
    expect(harness.listSentNames()).toEqual(['First', 'Second', 'Third']);
    expect(harness.listStates()).toEqual([]);
  });

  test('a failed long poll shows as offline without a backoff delay', async () => {
    await harness.start();
    await advanceTime(2_000);
    server.intercept = failRequest;
    server.breakLongPoll();
    await advanceTime();
    expect(harness.getValue('isOffline')).toBe(true);
  });

  test('a failed manual sync does not leave the phone offline', async () => {
    await harness.start();
    server.intercept = jest.fn().mockImplementationOnce(failRequest);
    await expect(harness.engine.syncNow()).rejects.toThrow();
    await advanceTime();
    expect(harness.getValue('isOffline')).toBe(false);
  });

  test.each([
    ['hangs', waitForAbort],
    ["is replaced by a hotspot's page", () => new Response('<html>Sign in to Wi-Fi</html>')],
    ["is replaced by a proxy's error", () => new Response('Not found', { status: 404 })],
  ])('a write stays queued and the phone is offline when the server %s', async (_description, respond) => {
    await harness.start();
    server.intercept = respond;
    await harness.renameAnimal('Clover');
    await advanceTime(15_000);
    expect([harness.getValue('isOffline'), harness.listStates()]).toEqual([true, [{ status: 'pending' }]]);
  });
});

describe('with a server', () => {
  test('one dropped long poll does not show as offline', async () => {
    await harness.start();
    await advanceTime(2_000);
    const offlineValues = new Set();
    harness.queryClient.getQueryCache().subscribe(() => offlineValues.add(harness.getValue('isOffline')));
    server.breakLongPoll();
    await advanceTime(2_000);
    expect(offlineValues).toEqual(new Set([false]));
  });

  test('an acknowledged write stays on screen until a pull delivers it', async () => {
    await harness.start();
    server.intercept = interceptWrites(() => Response.json({ syncVersion: 2 }));
    await harness.renameAnimal('Clover');
    await advanceTime();
    expect([harness.listStates()[0].status, harness.getAnimalName()]).toEqual(['acknowledged', 'Clover']);
  });

  test.each([429, 503])('status %i is retried without limit', async (status) => {
    server.intercept = interceptWrites(() => createProblemResponse(status, 'busy'));
    await harness.renameAnimal('Clover');
    await harness.start();
    await advanceTime(600_000);
    expect(server.receivedWrites.length).toBeGreaterThan(MAX_SERVER_ERROR_COUNT);
    expect(harness.listStates()).toEqual([{ status: 'pending' }]);
  });

  test('a write that always gets 500 is listed as failed, and the next one is sent', async () => {
    server.intercept = ({ body }) =>
      body?.name === 'Bad' ? createProblemResponse(500, 'internal_error') : undefined;
    await harness.renameAnimal('Bad', 'Good');
    await harness.start();
    await advanceTime(120_000);
    expect(harness.listSentNames()).toEqual([...Array(MAX_SERVER_ERROR_COUNT).fill('Bad'), 'Good']);
    expect(harness.listStates()).toEqual([{ status: 'failed', errorCode: 'internal_error' }]);
  });

  test('stop lets the write in flight finish and sends no other', async () => {
    server.intercept = interceptWrites(() => harness.engine.stop());
    await harness.renameAnimal('First', 'Second');
    await harness.start();
    await advanceTime(60_000);
    expect(harness.listStates().map(({ status }) => status)).toEqual(['acknowledged', 'pending']);
  });
});

describe('a write older than its idempotency key', () => {
  beforeEach(async () => {
    await harness.renameAnimal('Clover');
    jest.setSystemTime(Date.now() + 181 * MILLISECONDS_PER_DAY);
    await harness.engine.syncNow();
  });

  test('is listed as failed without being sent', () => {
    expect([harness.listSentNames(), harness.listStates()]).toEqual([
      [],
      [{ status: 'failed', errorCode: 'write_expired' }],
    ]);
  });

  test('is sent when the user retries it', async () => {
    await harness.engine.retryWrites([harness.engine.queue.writes[0].id]);
    await harness.engine.syncNow();
    expect(harness.listSentNames()).toEqual(['Clover']);
  });
});
