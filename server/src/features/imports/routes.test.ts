import { describe, expect, test } from 'vitest';

import { addMember, createAnimal, createGroup, fetchRecords } from '../../../test/factories.ts';

const HERD_CSV =
  'Name,Tag,Species,Outcome,Outcome date\nClover,017,Goat,,\nBarley,0208,Sheep,Sold,2026-05-20';

const sendFile = (path, user, content, fields) =>
  user.client.post(path).field(fields).attach('file', Buffer.from(content), 'herd.csv');
const previewFile = (group, content, fields = {}, user = group.owner) =>
  sendFile(`/groups/${group.id}/imports/preview`, user, content, fields);
const importFile = (group, content, fields = {}, user = group.owner) =>
  sendFile(`/groups/${group.id}/imports`, user, content, fields);
const listAnimals = async (group) => [...(await fetchRecords(group)).animals.values()];
const listNames = async (group) => (await listAnimals(group)).map(({ name }) => name).sort();

describe('POST /groups/:groupId/imports/preview', () => {
  test('returns the rows and writes nothing', async () => {
    const group = await createGroup();
    const { body } = await previewFile(group, HERD_CSV).expect(200);
    expect(body.rows[0]).toMatchObject({ animal: { name: 'Clover' }, validationErrors: [] });
    expect(await listAnimals(group)).toEqual([]);
  });

  test('reports a tag that an animal of another species has', async () => {
    const group = await createGroup();
    await createAnimal(group, { name: 'Clover', species: 'Goat', tagId: '017' });
    const { body } = await previewFile(group, 'Tag,Species\n017,Sheep').expect(200);
    expect(body.rows).toMatchObject([
      {
        status: 'new',
        animal: { tagId: '017' },
        warnings: [{ code: 'duplicate_tag', otherAnimalName: 'Clover' }],
      },
    ]);
  });

  test('a reused tag with another birth date is a new animal', async () => {
    const group = await createGroup();
    await createAnimal(group, { name: '017', species: 'Sheep', tagId: '017', birthDate: '2018-04-01' });
    const { body } = await previewFile(group, 'Tag,Species,Born\n017,Sheep,2026-04-01').expect(200);
    expect(body.rows[0].status).toBe('new');
  });

  test('an exact match takes precedence over a match by tag', async () => {
    const group = await createGroup();
    await createAnimal(group, { name: 'Clover', species: 'Goat', tagId: '017' });
    const { body } = await previewFile(group, 'Name,Tag,Species\nDaisy,017,Goat\nClover,017,Goat').expect(
      200,
    );
    expect(body.rows.map(({ status }) => status)).toEqual(['new', 'existing']);
  });

  test.each([
    { columnFields: 'name,name' },
    { columnFields: 'colour' },
    { dateOrder: 'iso' },
    { sheetName: 'Herd' },
  ])('refuses the option %j', async (fields) => {
    const { body } = await previewFile(await createGroup(), HERD_CSV, fields).expect(422);
    expect(body.errors[0].field).toContain(Object.keys(fields)[0]);
  });

  test('refuses a viewer', async () => {
    const group = await createGroup();
    expect((await previewFile(group, HERD_CSV, {}, await addMember(group, 'viewer'))).status).toBe(403);
  });
});

describe('POST /groups/:groupId/imports', () => {
  test("adds an editor's animals, archiving those with an outcome", async () => {
    const group = await createGroup();
    const editor = await addMember(group, 'editor');
    const { body } = await importFile(group, HERD_CSV, {}, editor).expect(201);

    expect(body).toMatchObject({ addedCount: 2, archivedCount: 1, existingCount: 0, invalidCount: 0 });
    const { animals, archivePeriods } = await fetchRecords(group);
    const [period] = archivePeriods.values();
    expect(period).toMatchObject({
      reason: 'sold',
      startDate: '2026-05-20',
      endDate: null,
      archivedBy: editor.id,
    });
    expect(animals.get(period.animalId)).toMatchObject({ name: 'Barley', tagId: '0208' });
  });

  test('importing the same file twice adds nothing', async () => {
    const group = await createGroup();
    const content = `${HERD_CSV}\nHen,,Chicken,,\nHen,,Chicken,,`;
    await importFile(group, content).expect(201);
    const { body } = await importFile(group, content).expect(201);
    expect(body).toMatchObject({ addedCount: 0, existingCount: 4 });
    expect(await listNames(group)).toEqual(['Barley', 'Clover', 'Hen', 'Hen']);
  });

  test('two simultaneous imports add each animal once', async () => {
    const group = await createGroup();
    await Promise.all([importFile(group, HERD_CSV).expect(201), importFile(group, HERD_CSV).expect(201)]);
    expect(await listNames(group)).toEqual(['Barley', 'Clover']);
  });

  test('never changes or archives an existing animal', async () => {
    const group = await createGroup();
    await createAnimal(group, { name: 'Clover', species: 'Goat', tagId: '017' });
    const recordsBefore = await fetchRecords(group);
    await importFile(group, 'Name,Tag,Species,Breed,Outcome\nDaisy,017,goat,Nubian,Sold').expect(201);
    expect(await fetchRecords(group)).toEqual(recordsBefore);
  });

  test('stores text exactly as written', async () => {
    const group = await createGroup();
    const name = "Zoë'); -- $1 \\ :name ? 🐐";
    await importFile(group, `Name,Species\n${name},Goat`).expect(201);
    expect(await listNames(group)).toEqual([name]);
  });

  test('applies the confirmed columns, date order and species', async () => {
    const group = await createGroup();
    const fields = { columnFields: ',name,birthDate', dateOrder: 'monthFirst', defaultSpecies: 'Goat' };
    await importFile(group, 'Name,Known as,Since\nAlex,Pip,03/04/2021', fields).expect(201);
    expect(await listAnimals(group)).toMatchObject([
      { name: 'Pip', species: 'Goat', birthDate: '2021-03-04' },
    ]);
  });

  test('skips invalid rows on request', async () => {
    const group = await createGroup();
    const { body } = await importFile(group, `${HERD_CSV}\nPip,,,,`, { skipInvalidRows: 'true' }).expect(201);
    expect(body).toMatchObject({ addedCount: 2, invalidCount: 1 });
  });

  test.each([
    ['an invalid row', 'invalid_rows', `${HERD_CSV}\nPip,,,,`, {}],
    [
      'an ambiguous date',
      'ambiguous_date',
      `${HERD_CSV}\nPip,,Goat,Sold,03/04/2021`,
      { skipInvalidRows: 'true' },
    ],
    ['a file over 10 MiB', 'file_too_large', HERD_CSV.padEnd(10 * 1024 * 1024 + 1), {}],
    ['an empty file', 'file_empty', '', {}],
  ])('%s is refused as %s and writes nothing', async (_, code, content, fields) => {
    const group = await createGroup();
    expect((await importFile(group, content, fields)).body.code).toBe(code);
    expect(await listAnimals(group)).toEqual([]);
  });

  test('refuses a viewer', async () => {
    const group = await createGroup();
    expect((await importFile(group, HERD_CSV, {}, await addMember(group, 'viewer'))).status).toBe(403);
  });
});
