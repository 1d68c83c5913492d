import { sumBy } from '@domain/collections';

import { AnimalModel } from '../../server/src/features/animals/model';
import { writeDirectly } from '../support/database';
import { createFarm } from '../support/scenario';
import { listViolations } from './audit';
import { createFaultyTransport } from './faultyTransport';
import { createRandom } from './random';
import { DUE_DATES, WRITE_GENERATORS } from './writeGenerators';

const OPERATION_WEIGHTS = {
  write: 66,
  sync: 20,
  foreground: 4,
  toggleAirplaneMode: 4,
  restartApp: 5,
  deleteAnimal: 1,
};
const OPERATION_NAMES = Object.entries(OPERATION_WEIGHTS).flatMap(([name, weight]) =>
  Array(weight).fill(name),
);

function createOperations({ farm, random, changesByPhone, counts }) {
  return {
    async write(phone) {
      const { records } = phone;
      const animalId = random.pickItem(records.animals.keys());
      const generateWrite = random.pickItem(WRITE_GENERATORS);
      const [write, ...changes] =
        generateWrite({ farm, records, random, animalId, marker: `Write ${counts.writes}` }) ?? [];
      if (!write) return;
      counts.writes++;
      await phone.enqueueWrites(write);
      const writeId = phone.engine.queue.writes.find(({ payload }) => payload === write.payload).id;
      changesByPhone.get(phone).push(...changes.map((change) => ({ ...change, writeId })));
    },
    sync: (phone) => phone.engine.syncNow().catch(() => undefined),
    foreground: (phone) => phone.engine.start(),
    toggleAirplaneMode(phone) {
      phone.isInAirplaneMode = !phone.isInAirplaneMode && random.isBelow(0.5);
      phone.engine.start();
    },
    async restartApp(phone) {
      counts.appRestarts++;
      await phone.restart();
      phone.engine.start();
    },
    /** Makes other phones' queued writes fail. Half of the routine's animals always remain. */
    deleteAnimal(phone) {
      const keptIds = farm.animalIds.slice(farm.animalIds.length / 2);
      const id = random.pickItem(
        [...phone.records.animals.keys()].filter((animalId) => !keptIds.includes(animalId)),
      );
      return id && writeDirectly(farm, () => AnimalModel.destroy({ where: { id } }));
    },
  };
}

/** Restores the network, and syncs until every phone has sent its writes and then seen the others'. */
async function settlePhones(phones, duplicates, sendsIdempotencyKey) {
  for (const phone of phones) {
    await phone.restart();
    phone.isInAirplaneMode = false;
    phone.transport = (request, deliverRequest) => {
      if (!sendsIdempotencyKey) request.headers.delete('Idempotency-Key');
      return deliverRequest(request);
    };
  }
  await Promise.all(duplicates);
  for (const phone of [...phones, ...phones]) await phone.engine.syncNow();
}

/** The seed fixes the choices, but not how the phones' concurrent requests interleave. */
export async function runSimulation(
  { server, openPhone, getDatabase },
  { seed, operationCount, serverRestartCount, sendsIdempotencyKey },
) {
  const random = createRandom(seed);
  const farm = await createFarm(server, { animalCount: 6, startDate: DUE_DATES.at(-1) });
  const counts = {
    writes: 0,
    droppedRequests: 0,
    lostResponses: 0,
    duplicatedRequests: 0,
    appRestarts: 0,
    serverRestarts: 0,
  };
  const duplicates = [];
  const phones = [];
  for (const member of [farm.owner, farm.sam, farm.jo]) {
    const phone = await openPhone(member);
    const networkRandom = createRandom(`${seed}/${phones.length}`);
    phone.transport = createFaultyTransport({
      random: networkRandom,
      counts,
      duplicates,
      sendsIdempotencyKey,
    });
    phone.engine.start();
    phones.push(phone);
  }
  const changesByPhone = new Map(phones.map((phone) => [phone, []]));
  const operations = createOperations({ farm, random, changesByPhone, counts });

  const restartInterval = Math.floor(operationCount / (serverRestartCount + 1)) + 1;
  for (let operationNumber = 1; operationNumber <= operationCount; operationNumber++) {
    await operations[random.pickItem(OPERATION_NAMES)](random.pickItem(phones));
    if (operationNumber % restartInterval === 0) {
      counts.serverRestarts++;
      await server.kill();
      await server.start();
    }
  }

  await settlePhones(phones, duplicates, sendsIdempotencyKey);
  const violations = await listViolations(getDatabase().sequelize, changesByPhone);
  const conflicts = sumBy(phones, (phone) => phone.conflicts.length);
  const failures = sumBy(phones, (phone) => phone.listWrites('failed').length);
  return { violations, counts: { ...counts, conflicts, failures } };
}
