import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { MILLISECONDS_PER_DAY } from '@domain/dates';

import { AnimalModel } from '../server/src/features/animals/model';
import { GroupModel, MembershipModel } from '../server/src/features/groups/model';
import { writeDirectly } from './support/database';
import {
  buildAnimalUpdate,
  buildCheckOff,
  buildCompletion,
  buildNote,
  buildUncheck,
  createFarm,
  fetchRecords,
  listCompletions,
  TODAY,
  waitUntil,
} from './support/scenario';
import { useServer } from './support/useServer';

const YEAR_MS = 365 * MILLISECONDS_PER_DAY;

const changeMembership = (farm, { membershipId }, changes) =>
  writeDirectly(farm, () => MembershipModel.update(changes, { where: { id: membershipId } }));
const listFailures = (phone) =>
  phone.listWrites('failed').map(({ summary, state }) => [summary.text, state.errorCode]);

describe('queued writes against the real server', () => {
  const { server, openPhone } = useServer();

  test('replaying a check and an uncheck leaves a later check-off by someone else', async () => {
    const farm = await createFarm(server);
    const [alex, sam] = [await openPhone(farm.owner), await openPhone(farm.sam)];
    const [alexCompletion, samCompletion] = [0, 1].map(() => buildCompletion(farm, farm.animalIds[0]));
    const { transport } = alex;
    alex.transport = async (request, deliverRequest) => {
      const response = await deliverRequest(request);
      if (request.method === 'POST') throw new TypeError('Response lost');
      return response;
    };
    await alex.enqueueWrites(buildCheckOff(alexCompletion), buildUncheck(alexCompletion.id));
    await assert.rejects(alex.engine.syncNow());
    await sam.enqueueWrites(buildUncheck(alexCompletion.id), buildCheckOff(samCompletion));
    await sam.engine.syncNow();

    alex.transport = transport;
    await alex.engine.syncNow();

    assert.deepEqual(
      listCompletions(alex.records).map(({ id }) => id),
      [samCompletion.id],
    );
    assert.deepEqual([alex.conflicts, alex.engine.queue.writes, sam.conflicts], [[], [], []]);
  });

  test('900 queued check-offs survive two kills: 799 saved, 100 conflicts, 1 failure', async () => {
    const farm = await createFarm(server, { animalCount: 900 });
    const [alex, sam] = [await openPhone(farm.owner), await openPhone(farm.sam)];
    await alex.enqueueWrites(...farm.animalIds.map((id) => buildCheckOff(buildCompletion(farm, id))));
    const samAnimalIds = farm.animalIds.filter((_, index) => index % 9 === 0);
    await sam.enqueueWrites(buildCheckOff(...samAnimalIds.map((id) => buildCompletion(farm, id))));
    await sam.engine.syncNow();
    await writeDirectly(farm, () => AnimalModel.destroy({ where: { id: farm.animalIds[1] } }));

    for (const pendingCount of [600, 300]) {
      alex.engine.start();
      await waitUntil(() => alex.listWrites('pending').length <= pendingCount, 120_000);
      await alex.restart();
    }
    await alex.engine.syncNow();
    await alex.restart();

    const completions = listCompletions(await fetchRecords(server, farm.owner));
    assert.deepEqual(
      {
        totalCount: completions.length,
        savedCount: completions.filter(({ completedBy }) => completedBy === farm.owner.userId).length,
        conflictCount: alex.conflicts.length,
        queuedStates: alex.engine.queue.writes.map(({ state }) => state),
      },
      {
        totalCount: 899,
        savedCount: 799,
        conflictCount: 100,
        queuedStates: [{ status: 'failed', errorCode: 'not_found' }],
      },
    );
  });

  test('an editor who became a viewer keeps the text of 5 refused writes', async () => {
    const farm = await createFarm(server);
    const sam = await openPhone(farm.sam);
    const texts = ['One', 'Two', 'Three', 'Four', 'Five'];
    await sam.enqueueWrites(...texts.map((text) => buildNote(farm.animalIds[0], text)));
    await changeMembership(farm, farm.sam, { role: 'viewer' });

    await sam.engine.syncNow();

    assert.deepEqual(
      listFailures(sam),
      texts.map((text) => [text, 'forbidden']),
    );
    assert.equal((await fetchRecords(server, farm.owner)).animalNotes.size, 0);
    assert.equal(sam.records.animalNotes.size, 0);
  });

  test('a refused write is saved on retry once the role is back', async () => {
    const farm = await createFarm(server);
    const sam = await openPhone(farm.sam);
    await sam.enqueueWrites(buildNote(farm.animalIds[0], 'Limping'));
    await changeMembership(farm, farm.sam, { role: 'viewer' });
    await sam.engine.syncNow();
    await changeMembership(farm, farm.sam, { role: 'editor' });

    await sam.engine.retryWrites(sam.listWrites('failed').map(({ id }) => id));
    await sam.engine.syncNow();

    assert.equal((await fetchRecords(server, farm.owner)).animalNotes.size, 1);
    assert.deepEqual(sam.engine.queue.writes, []);
  });

  test('retrying the refused part of a batch gets the same reason again', async () => {
    const farm = await createFarm(server, { animalCount: 2 });
    const sam = await openPhone(farm.sam);
    await sam.enqueueWrites(buildCheckOff(...farm.animalIds.map((id) => buildCompletion(farm, id))));
    await writeDirectly(farm, () => AnimalModel.destroy({ where: { id: farm.animalIds[0] } }));
    await sam.engine.syncNow();

    await sam.engine.retryWrites(sam.listWrites('failed').map(({ id }) => id));
    await sam.engine.syncNow();

    assert.deepEqual(listFailures(sam), [['', 'not_found']]);
  });

  for (const [eventName, endAccess] of [
    ['removal', (farm) => changeMembership(farm, farm.sam, { status: 'removed' })],
    [
      'deletion of the group',
      (farm) => writeDirectly(farm, () => GroupModel.destroy({ where: { id: farm.id } })),
    ],
  ]) {
    test(`${eventName} purges the records and lists the unsent write`, async () => {
      const farm = await createFarm(server);
      const sam = await openPhone(farm.sam);
      await sam.enqueueWrites(buildAnimalUpdate(farm.animalIds[0], { notes: 'Limping' }));
      await endAccess(farm);

      await sam.engine.syncNow();

      assert.deepEqual(
        sam.listWrites('failed').map(({ summary }) => summary.text),
        ['Limping'],
      );
      assert.deepEqual(
        [...sam.storage.values.keys()].filter((key) => key.includes(farm.id)),
        [],
      );
    });
  }

  test('the later arrival wins over a phone whose clock is a year ahead', async () => {
    const farm = await createFarm(server);
    const [alex, sam] = [await openPhone(farm.owner), await openPhone(farm.sam)];
    const [animalId] = farm.animalIds;
    alex.clockOffsetMs = YEAR_MS;
    await alex.enqueueWrites(buildAnimalUpdate(animalId, { name: 'First' }));
    await sam.enqueueWrites(buildAnimalUpdate(animalId, { name: 'Second' }));

    for (const phone of [alex, sam, alex]) await phone.engine.syncNow();

    assert.equal(alex.records.animals.get(animalId).name, 'Second');
  });

  test("a phone whose clock is a year ahead keeps today's check-offs", async () => {
    const farm = await createFarm(server);
    const sam = await openPhone(farm.sam);
    sam.clockOffsetMs = YEAR_MS;
    await sam.enqueueWrites(buildCheckOff(buildCompletion(farm, farm.animalIds[0])));

    await sam.engine.syncNow();

    assert.equal(listCompletions(sam.records).length, 1);
  });

  test('offline edits to different fields of one animal both survive', async () => {
    const farm = await createFarm(server);
    const [alex, sam] = [await openPhone(farm.owner), await openPhone(farm.sam)];
    const [animalId] = farm.animalIds;
    await alex.enqueueWrites(buildAnimalUpdate(animalId, { name: 'Clover' }));
    await sam.enqueueWrites(buildAnimalUpdate(animalId, { location: 'Top barn' }));

    for (const phone of [alex, sam]) await phone.engine.syncNow();

    const { name, location } = sam.records.animals.get(animalId);
    assert.deepEqual([name, location], ['Clover', 'Top barn']);
  });

  test('offline work on an animal that was archived meanwhile is kept', async () => {
    const farm = await createFarm(server);
    const [alex, sam] = [await openPhone(farm.owner), await openPhone(farm.sam)];
    const [animalId] = farm.animalIds;
    await alex.enqueueWrites({
      kind: 'archiveAnimals',
      payload: { periods: [{ id: randomUUID(), animalId }], date: TODAY },
    });
    await sam.enqueueWrites(
      buildAnimalUpdate(animalId, { name: 'Clover' }),
      buildNote(animalId, 'Limping'),
      buildCheckOff(buildCompletion(farm, animalId)),
    );

    for (const phone of [alex, sam]) await phone.engine.syncNow();

    const records = await fetchRecords(server, farm.owner);
    assert.deepEqual(
      [
        records.animals.get(animalId).name,
        records.archivePeriods.size,
        records.animalNotes.size,
        listCompletions(records).length,
      ],
      ['Clover', 1, 1, 1],
    );
  });

  test('a cursor that the server refuses leads to a full sync', async () => {
    const farm = await createFarm(server);
    const sam = await openPhone(farm.sam);
    const [manifestKey, manifest] = [...sam.storage.values].find(([key]) => key.endsWith('/manifest'));
    sam.storage.values.set(manifestKey, manifest.replace('"cursor":"', '"cursor":"x'));
    await sam.restart();
    await writeDirectly(farm, () => AnimalModel.destroy({ where: { id: farm.animalIds[0] } }));

    await sam.engine.syncNow();

    assert.equal(sam.records.animals.size, 0);
  });
});
