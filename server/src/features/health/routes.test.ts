import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  addMember,
  createAnimal,
  createGroup,
  fetchRecords,
  listCompletions,
  writeDirectly,
} from '../../../test/factories.ts';
import { setNow, TODAY } from '../../../test/testServer.ts';
import { listHealthDueItems } from '../../domain/dueItems.ts';
import { AnimalModel } from '../animals/model.ts';

const VACCINE = { type: 'vaccine', title: 'Rabies', date: '2026-01-09', nextDueDate: '2027-01-09' };
const WEIGHT = { type: 'weight', title: undefined, nextDueDate: undefined, weightKg: 4.25 };

async function createGroupWithAnimal() {
  const group = await createGroup();
  return { group, client: group.owner.client, animal: await createAnimal(group) };
}

const buildEntry = (animal, fields = {}) => ({
  id: randomUUID(),
  animalId: animal.id,
  ...VACCINE,
  ...fields,
});

async function createEntry(client, animal, fields = {}) {
  const entry = buildEntry(animal, fields);
  await client.post('/health-entries').send(entry).expect(201);
  return entry;
}

const fetchEntries = async (group) => [...(await fetchRecords(group)).healthEntries.values()];
const fetchDueDates = async (group) =>
  listHealthDueItems(await fetchRecords(group)).map(({ dueDate }) => dueDate);

describe('POST /health-entries', () => {
  test.each([
    { type: 'vaccine', dose: '1 ml', vetName: "Dr Zoë O'Neil" },
    { type: 'medication', dose: '75 mg', notes: 'With food\n$1' },
    { type: 'treatment', nextDueDate: null },
    { type: 'vetVisit', title: 'Limp' },
    { type: 'weight', title: '', nextDueDate: null, weightKg: 0.001 },
    { type: 'weight', title: '', nextDueDate: null, weightKg: 2000 },
  ])('stores %j with its author', async (fields) => {
    const { group, client, animal } = await createGroupWithAnimal();
    const entry = await createEntry(client, animal, fields);
    expect(await fetchEntries(group)).toMatchObject([{ ...entry, createdBy: group.owner.id }]);
  });

  test.each([
    ['title', { title: ' ' }],
    ['title', { title: 'x'.repeat(121) }],
    ['date', { date: '2027-01-15', nextDueDate: null }],
    ['date', { date: '2026-02-30' }],
    ['nextDueDate', { nextDueDate: '2026-01-08' }],
    ['nextDueDate', { ...WEIGHT, nextDueDate: '2027-02-01' }],
    ['weightKg', { weightKg: 3 }],
    ['weightKg', { ...WEIGHT, weightKg: null }],
    ['weightKg', { ...WEIGHT, weightKg: 0.0009 }],
    ['weightKg', { ...WEIGHT, weightKg: 2000.001 }],
  ])('refuses an invalid %s in %j', async (field, fields) => {
    const { group, client, animal } = await createGroupWithAnimal();
    const { body } = await client.post('/health-entries').send(buildEntry(animal, fields)).expect(422);
    expect(body.errors[0].field).toBe(field);
    expect(await fetchEntries(group)).toEqual([]);
  });

  test('a replay after deletion does not restore the entry', async () => {
    const { group, client, animal } = await createGroupWithAnimal();
    const [entry, key] = [buildEntry(animal), randomUUID()];
    const sendEntry = () =>
      client.post('/health-entries').set('Idempotency-Key', key).send(entry).expect(201);
    await sendEntry();
    await client.delete(`/health-entries/${entry.id}`).expect(200);
    await sendEntry();
    expect(await fetchEntries(group)).toEqual([]);
  });
});

describe('POST /health-entries/batch', () => {
  const buildBatch = (group, animals) => ({
    groupId: group.id,
    entries: animals.map(({ id }) => ({ id: randomUUID(), animalId: id })),
    ...VACCINE,
  });

  test('logs one entry per animal and skips a deleted animal', async () => {
    const { group, client, animal } = await createGroupWithAnimal();
    const [otherAnimal, deletedAnimal] = [await createAnimal(group), await createAnimal(group)];
    await writeDirectly(group, () => AnimalModel.destroy({ where: { id: deletedAnimal.id } }));
    const batch = buildBatch(group, [animal, otherAnimal, deletedAnimal]);
    await client.post('/health-entries/batch').send(batch).expect(201);
    const animalIds = (await fetchEntries(group)).map(({ animalId }) => animalId);
    expect(animalIds.sort()).toEqual([animal.id, otherAnimal.id].sort());
  });

  test("stores nothing when one animal is another group's", async () => {
    const { group, client, animal } = await createGroupWithAnimal();
    const batch = buildBatch(group, [animal, (await createGroupWithAnimal()).animal]);
    await client.post('/health-entries/batch').send(batch).expect(404);
    expect(await fetchEntries(group)).toEqual([]);
  });
});

describe('POST /health-entries/batch-delete', () => {
  test('deletes the listed entries only', async () => {
    const { group, client, animal } = await createGroupWithAnimal();
    const [keptEntry, { id }] = [await createEntry(client, animal), await createEntry(client, animal)];
    await client
      .post('/health-entries/batch-delete')
      .send({ groupId: group.id, ids: [id, randomUUID()] })
      .expect(200);
    expect(await fetchEntries(group)).toMatchObject([keptEntry]);
  });

  test("leaves another group's entry", async () => {
    const { group, client, animal } = await createGroupWithAnimal();
    const { id } = await createEntry(client, animal);
    const otherGroup = await createGroup();
    await otherGroup.owner.client
      .post('/health-entries/batch-delete')
      .send({ groupId: otherGroup.id, ids: [id] })
      .expect(200);
    expect(await fetchEntries(group)).toHaveLength(1);
  });
});

describe('PATCH /health-entries/:id', () => {
  test('edits of different fields both survive', async () => {
    const { group, client, animal } = await createGroupWithAnimal();
    const { id } = await createEntry(client, animal);
    await client.patch(`/health-entries/${id}`).send({ dose: '1 ml' }).expect(200);
    await client.patch(`/health-entries/${id}`).send({ nextDueDate: null }).expect(200);
    expect(await fetchEntries(group)).toMatchObject([{ title: 'Rabies', dose: '1 ml', nextDueDate: null }]);
  });

  test('checks a change against the stored fields', async () => {
    const { client, animal } = await createGroupWithAnimal();
    const { id } = await createEntry(client, animal);
    const { body } = await client.patch(`/health-entries/${id}`).send({ date: TODAY }).expect(422);
    expect(body.code).toBe('due_before_date');
  });
});

test.each(['viewer', 'volunteer'])('a %s cannot add, edit or delete an entry', async (role) => {
  const group = await createGroup({ type: 'rescue' });
  const animal = await createAnimal(group);
  const entry = await createEntry(group.owner.client, animal);
  const { client } = await addMember(group, role);
  await client.post('/health-entries').send(buildEntry(animal)).expect(403);
  await client.patch(`/health-entries/${entry.id}`).send({ title: 'Other' }).expect(403);
  await client.delete(`/health-entries/${entry.id}`).expect(403);
  expect(await fetchEntries(group)).toMatchObject([entry]);
});

describe('due items', () => {
  const buildCompletion = (entry, fields = {}) => ({
    id: randomUUID(),
    healthEntryId: entry.id,
    animalId: entry.animalId,
    dueDate: entry.nextDueDate,
    completedAt: `${TODAY}T12:00:00Z`,
    ...fields,
  });
  const buildFollowUp = () => ({ id: randomUUID(), ...VACCINE, date: TODAY, nextDueDate: '2028-01-13' });

  test('a newer entry of the same title completes the item', async () => {
    const { group, client, animal } = await createGroupWithAnimal();
    await createEntry(client, animal);
    await createEntry(client, animal, { title: ' RABIES ', date: TODAY, nextDueDate: null });
    expect(await fetchDueDates(group)).toEqual([]);
  });

  test('a backdated entry completes nothing', async () => {
    const { group, client, animal } = await createGroupWithAnimal();
    await createEntry(client, animal);
    await createEntry(client, animal, { date: '2025-01-01', nextDueDate: null });
    expect(await fetchDueDates(group)).toEqual(['2027-01-09']);
  });

  test('a vaccine 200 days late is still due', async () => {
    const { group, client, animal } = await createGroupWithAnimal();
    await createEntry(client, animal, { nextDueDate: '2026-06-27' });
    expect(await fetchDueDates(group)).toEqual(['2026-06-27']);
  });

  test('a vaccine marked done with no new entry is not due 40 days later', async () => {
    const { group, client, animal } = await createGroupWithAnimal();
    await client
      .post('/completions')
      .send(buildCompletion(await createEntry(client, animal)))
      .expect(201);
    setNow('2027-02-22T12:00:00Z');
    expect(await fetchDueDates(group)).toEqual([]);
  });

  test('a completion with a new entry moves the item to the new due date', async () => {
    const { group, client, animal } = await createGroupWithAnimal();
    const completion = buildCompletion(await createEntry(client, animal), {
      newHealthEntry: buildFollowUp(),
    });
    await client.post('/completions').send(completion).expect(201);
    expect(await fetchDueDates(group)).toEqual(['2028-01-13']);
  });

  test('a second completion names the first member and keeps the dose that it logged', async () => {
    const { group, client, animal } = await createGroupWithAnimal();
    const entry = await createEntry(client, animal);
    const editor = await addMember(group, 'editor');
    await client.post('/completions').send(buildCompletion(entry)).expect(201);
    const completion = buildCompletion(entry, { newHealthEntry: buildFollowUp() });
    const { body } = await editor.client.post('/completions').send(completion).expect(409);
    expect(body.completedByName).toBe('Alex');
    expect(await fetchEntries(group)).toHaveLength(2);
  });

  test('a new entry dated in the future stores neither it nor the completion', async () => {
    const { group, client, animal } = await createGroupWithAnimal();
    const newHealthEntry = { ...buildFollowUp(), date: '2027-02-01' };
    const completion = buildCompletion(await createEntry(client, animal), { newHealthEntry });
    await client.post('/completions').send(completion).expect(422);
    expect(await fetchDueDates(group)).toEqual(['2027-01-09']);
  });

  test("refuses a completion of another animal's entry", async () => {
    const { group, client, animal } = await createGroupWithAnimal();
    const completion = buildCompletion(await createEntry(client, animal), {
      animalId: (await createAnimal(group)).id,
    });
    expect((await client.post('/completions').send(completion)).status).toBe(404);
  });

  test('deleting an entry deletes its completion', async () => {
    const { group, client, animal } = await createGroupWithAnimal();
    const entry = await createEntry(client, animal);
    await client.post('/completions').send(buildCompletion(entry)).expect(201);
    await client.delete(`/health-entries/${entry.id}`).expect(200);
    expect(listCompletions(await fetchRecords(group))).toEqual([]);
  });
});
