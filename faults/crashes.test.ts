import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  buildCheckOff,
  buildCompletion,
  createApi,
  createFarm,
  listCompletions,
  waitUntil,
} from '../integration/support/scenario';
import { CompletionModel } from '../server/src/features/completions/model';
import { lockGroup } from './support/groupLock';
import { SUITE_OPTIONS, useDeployment } from './support/useDeployment';

const PHONE_COUNT = 6;
const CHECK_OFF_COUNT = 240;
const ACKNOWLEDGED_COUNT_BEFORE_FAULT = 30;
const RECOVERY_TIMEOUT_MS = 90_000;

const listSortedIds = (records) => records.map(({ id }) => id).sort();

describe('concurrent check-offs', SUITE_OPTIONS, () => {
  const deployment = useDeployment();

  /** Calls `stop` while the phones send their queues, and `start` once every phone has had a failure. */
  async function assertRecovery(server, { stop, start }) {
    const farm = await createFarm(server, { animalCount: CHECK_OFF_COUNT });
    const members = [farm.owner, farm.sam, farm.jo];
    const phones = await Promise.all(
      Array.from({ length: PHONE_COUNT }, (_, index) =>
        deployment.openPhone(server, members[index % members.length]),
      ),
    );
    const completions = farm.animalIds.map((animalId) => buildCompletion(farm, animalId));
    for (const [index, completion] of completions.entries()) {
      await phones[index % PHONE_COUNT].enqueueWrites(buildCheckOff(completion));
    }
    const { statuses, failedPhones, acknowledgedWrites } = observeRequests(phones);

    for (const phone of phones) phone.engine.start();
    await waitUntil(() => acknowledgedWrites.length >= ACKNOWLEDGED_COUNT_BEFORE_FAULT);
    await stop();
    await waitUntil(() => failedPhones.size === PHONE_COUNT);
    assert.ok(acknowledgedWrites.length < CHECK_OFF_COUNT, 'The queues were empty before the fault');
    await start();
    const isSynced = ({ engine, records }) =>
      engine.queue.writes.length === 0 && listCompletions(records).length === CHECK_OFF_COUNT;
    await waitUntil(() => phones.every(isSynced), RECOVERY_TIMEOUT_MS);

    const storedCompletions = await CompletionModel.findAll({ where: { groupId: farm.id } });
    assert.deepEqual(listSortedIds(storedCompletions), listSortedIds(completions));
    assert.deepEqual(
      phones.flatMap(({ conflicts }) => conflicts),
      [],
    );
    assert.deepEqual(
      [...statuses].filter((status) => status >= 400 && status !== 503),
      [],
    );
  }

  function observeRequests(phones) {
    const observed = { statuses: new Set(), failedPhones: new Set(), acknowledgedWrites: [] };
    for (const phone of phones) {
      phone.transport = async (request, deliverRequest) => {
        const response = await deliverRequest(request).catch((error) => {
          observed.failedPhones.add(phone);
          throw error;
        });
        observed.statuses.add(response.status);
        if (!response.ok) observed.failedPhones.add(phone);
        else if (request.method === 'POST') observed.acknowledgedWrites.push(request);
        return response;
      };
    }
    return observed;
  }

  test('are each stored once when the server gets SIGKILL', async () => {
    const server = await deployment.startServer();
    await assertRecovery(server, { stop: () => server.stop('SIGKILL'), start: () => server.start() });
  });

  for (const mode of ['fast', 'immediate']) {
    test(`are each stored once when PostgreSQL restarts in ${mode} mode`, async () => {
      const { cluster } = deployment;
      const server = await deployment.startServer();
      await assertRecovery(server, { stop: () => cluster.stop(mode), start: () => cluster.start() });
    });
  }

  test('answer 503 when the connection is lost inside the transaction', async () => {
    const { sequelize } = deployment;
    const server = await deployment.startServer();
    const farm = await createFarm(server);
    const lock = await lockGroup(sequelize, farm.id);
    const call = createApi(server, farm.owner).POST('/completions', {
      body: buildCompletion(farm, farm.animalIds[0]),
    });

    await sequelize.query('SELECT pg_terminate_backend($1)', { bind: [await lock.waitForBlockedBackend()] });
    const { error } = await call;
    await lock.release();

    assert.deepEqual([error.status, error.code], [503, 'database_unavailable']);
  });
});
