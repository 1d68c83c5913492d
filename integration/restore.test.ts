import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { backUpDatabase } from './support/database';
import {
  buildAnimalCreation,
  buildAnimalUpdate,
  buildNote,
  createFarm,
  fetchRecords,
} from './support/scenario';
import { runServerCommand } from './support/ServerProcess';
import { useServer } from './support/useServer';

describe('a server restored from a backup', () => {
  const { server, openPhone, getDatabase } = useServer();
  const newAnimal = buildAnimalCreation('Kid');
  const newAnimalId = newAnimal.payload.id;
  let backup, farm, failuresOfSam, alexRecords, serverRecords;

  async function saveWrites(phone, ...writes) {
    await phone.enqueueWrites(...writes);
    await phone.engine.syncNow();
  }

  before(async () => {
    farm = await createFarm(server);
    const [alex, sam, jo] = [
      await openPhone(farm.owner),
      await openPhone(farm.sam),
      await openPhone(farm.jo),
    ];
    await saveWrites(alex, buildAnimalUpdate(farm.animalIds[0], { name: 'By Alex' }));
    await saveWrites(jo, buildAnimalUpdate(farm.animalIds[0], { name: 'By Jo' }));
    await server.kill();
    backup = await backUpDatabase(getDatabase());
    await server.start();

    await saveWrites(
      alex,
      newAnimal,
      buildAnimalUpdate(newAnimalId, { name: 'Clover', location: 'Top barn' }),
    );
    await saveWrites(sam, buildNote(newAnimalId, 'Limping'));
    await alex.enqueueWrites(buildAnimalUpdate(newAnimalId, { name: 'Juniper' }));
    await server.kill();
    await runServerCommand('src/resetSyncEpochs.ts', backup.url);
    server.databaseUrl = backup.url;
    await server.start();

    await alex.restart();
    for (const phone of [sam, alex]) await phone.engine.syncNow();
    failuresOfSam = sam.listWrites('failed');
    alexRecords = alex.records;
    serverRecords = await fetchRecords(server, farm.owner);
  });
  after(() => backup.drop());

  test('gets the writes that it lost', () => {
    assert.equal(serverRecords.animals.get(newAnimalId).location, 'Top barn');
  });

  test('gets an unsent write after the lost ones', () => {
    assert.equal(serverRecords.animals.get(newAnimalId).name, 'Juniper');
  });

  test('does not apply a write from before the backup again', () => {
    assert.equal(serverRecords.animals.get(farm.animalIds[0]).name, 'By Jo');
  });

  test("lists a lost write as failed when it needs another phone's lost write", () => {
    assert.deepEqual(
      failuresOfSam.map(({ summary }) => summary.text),
      ['Limping'],
    );
  });

  test('ends equal to the phone', () => {
    assert.deepEqual(alexRecords, serverRecords);
  });
});
