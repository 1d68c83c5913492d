import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';

import { startDatabaseProxy } from './support/databaseProxy';
import { buildAnimalUpdate, createFarm, waitUntil } from './support/scenario';
import { ServerProcess } from './support/ServerProcess';
import { useServer } from './support/useServer';

/** Time for the server to finish a long poll's first read and start waiting. */
const SETTLE_DELAY_MS = 1_000;
const DATABASE_DOWNTIME_MS = 1_500;

describe('live updates across two server instances', () => {
  const { server, openPhone } = useServer();
  let proxy, secondServer;

  before(async () => {
    proxy = await startDatabaseProxy(server.databaseUrl);
    secondServer = await new ServerProcess(proxy.url).start();
  });
  after(async () => {
    await secondServer.kill();
    await proxy.stop();
  });

  /** Alex uses the first instance, and Sam waits on the second. */
  async function openLivePhones() {
    const farm = await createFarm(server);
    const [animalId] = farm.animalIds;
    const phones = [await openPhone(farm.owner), await openPhone(farm.sam, secondServer)];
    for (const phone of phones) phone.engine.start();
    await waitUntil(() => phones.every((phone) => phone.waitingRequestCount === 1));
    await delay(SETTLE_DELAY_MS);
    const [alex, sam] = phones;
    return {
      sam,
      renameAnimal: (name) => alex.enqueueWrites(buildAnimalUpdate(animalId, { name })),
      waitForName: (name) => waitUntil(() => sam.records.animals.get(animalId).name === name),
    };
  }

  test('a change reaches a phone that waits on the other instance', async (context) => {
    const { renameAnimal, waitForName } = await openLivePhones();
    const startTime = performance.now();
    await renameAnimal('Clover');
    await waitForName('Clover');
    context.diagnostic(`Delivered in ${Math.round(performance.now() - startTime)} ms`);
  });

  test('a waiting request returns a change that was made while its database connection was down', async () => {
    const { sam, renameAnimal, waitForName } = await openLivePhones();
    const laterStatuses = [];
    sam.transport = async (request, deliverRequest) => {
      const response = await deliverRequest(request);
      laterStatuses.push(response.status);
      return response;
    };

    await proxy.simulateRestart(DATABASE_DOWNTIME_MS, () => renameAnimal('Clover'));
    await waitForName('Clover');

    assert.deepEqual(laterStatuses, []);
  });

  test('changes arrive live again after a database restart', async () => {
    const { renameAnimal, waitForName } = await openLivePhones();
    await proxy.simulateRestart(DATABASE_DOWNTIME_MS, () => renameAnimal('Clover'));
    await waitForName('Clover');
    await delay(SETTLE_DELAY_MS);

    await renameAnimal('Juniper');

    await waitForName('Juniper');
  });

  test('a waiting phone goes offline when its server dies, and catches up when it returns', async () => {
    const { sam, renameAnimal, waitForName } = await openLivePhones();
    await secondServer.kill();
    await waitUntil(() => sam.isOffline);
    await renameAnimal('Clover');

    await secondServer.start();

    await waitUntil(() => !sam.isOffline, 60_000);
    await waitForName('Clover');
  });
});
