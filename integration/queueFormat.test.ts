import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { readData } from '@/services/api/client';

import { MembershipModel } from '../server/src/features/groups/model';
import { ShiftModel, ShiftSignupModel } from '../server/src/features/shifts/model';
import { FIXTURE_IDS, FIXTURE_TIME, QUEUE_ENTRIES } from '../test/fixtures/format1';
import { createUser, writeDirectly } from './support/database';
import { createApi, fetchRecords } from './support/scenario';
import { useServer } from './support/useServer';

/** The rescue, volunteer and shift that the stored writes refer to. */
async function createRescue(server) {
  const groupId = FIXTURE_IDS.group;
  const owner = { ...(await createUser('Alex', FIXTURE_IDS.user)), groupId };
  const volunteer = await createUser('Sam', FIXTURE_IDS.volunteer);
  await readData(
    createApi(server, owner).POST('/groups', {
      body: { id: groupId, name: 'Second Chance', type: 'rescue' },
    }),
  );
  await writeDirectly({ id: groupId, owner }, async () => {
    await MembershipModel.create({ groupId, userId: volunteer.userId, role: 'volunteer', status: 'active' });
    const shift = await ShiftModel.create({
      id: FIXTURE_IDS.shift,
      groupId,
      start: '2025-06-02T05:00:00Z',
      end: '2025-06-02T07:00:00Z',
      slotsNeeded: 2,
    });
    await ShiftSignupModel.create({
      id: FIXTURE_IDS.signup,
      groupId,
      shiftId: shift.id,
      userId: owner.userId,
    });
  });
  return owner;
}

describe('a stored queue of format 1, with every kind of write', () => {
  const { server, openPhone } = useServer();
  let remainingWrites, records;

  before(async () => {
    const owner = await createRescue(server);
    const phone = await openPhone(owner);
    phone.clockOffsetMs = FIXTURE_TIME.getTime() - Date.now();
    await phone.storage.setItems(QUEUE_ENTRIES);
    await phone.restart();
    await phone.engine.syncNow();
    remainingWrites = phone.engine.queue.writes;
    records = await fetchRecords(server, owner);
  });

  test('is accepted, which leaves only the write that had failed before', () => {
    assert.deepEqual(
      remainingWrites.map(({ summary }) => summary.text),
      ['Refused text'],
    );
  });

  test('changes the records on the server', () => {
    assert.equal(records.animals.get(FIXTURE_IDS.queuedAnimal).location, 'Kennel 3');
    assert.equal(records.shiftSignups.get(FIXTURE_IDS.signup).note, 'All quiet');
  });
});
