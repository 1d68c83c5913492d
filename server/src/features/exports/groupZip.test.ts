import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { afterEach, describe, expect, test, vi } from 'vitest';

import {
  addMember,
  createAnimal,
  createCompletion,
  createGroup,
  createRoutine,
  fetchRecords,
  writeDirectly,
} from '../../../test/factories.ts';
import { dependencies, filesDirectory, serverUrl, TODAY } from '../../../test/testServer.ts';
import { getOpenArchivePeriod, listAllAnimals } from '../../domain/animals.ts';
import { AnimalModel } from '../animals/model.ts';
import { ArchivePeriodModel } from '../archive/model.ts';
import { CompletionModel } from '../completions/model.ts';
import { DocumentModel } from '../documents/model.ts';
import { HealthEntryModel } from '../health/model.ts';
import { AnimalNoteModel } from '../notes/model.ts';

const downloadZip = async (group) =>
  (await group.owner.client.get(`/groups/${group.id}/export`).responseType('blob').expect(200)).body;
const downloadEntries = async (group) => unzipSync(await downloadZip(group));
const parseCsv = (content) => Papa.parse(strFromU8(content), { header: true, skipEmptyLines: true }).data;
const createRecord = (group, model, animal, fields) =>
  writeDirectly(group, () => model.create({ groupId: group.id, animalId: animal.id, ...fields }));

async function attachDocument(group, animal, fileName, content?) {
  const fileId = randomUUID();
  await createRecord(group, DocumentModel, animal, {
    fileId,
    fileName,
    mimeType: 'application/pdf',
    sizeBytes: 1,
    kind: 'vet',
  });
  if (content)
    await dependencies.fileStore.saveFile(
      { groupId: group.id, animalId: animal.id, fileName: fileId },
      Buffer.from(content),
    );
}

afterEach(() => vi.restoreAllMocks());

describe('GET /groups/:groupId/export', () => {
  test('is an archive that unzip accepts', async () => {
    const zipPath = path.join(filesDirectory, 'export.zip');
    await writeFile(zipPath, await downloadZip(await createGroup()));
    expect(execFileSync('unzip', ['-t', zipPath], { encoding: 'utf8' })).toContain('No errors detected');
  });

  test('a CSV file starts with a byte order mark', async () => {
    const entries = await downloadEntries(await createGroup());
    expect(Buffer.from(entries['animals.csv']).toString()).toMatch(/^\ufeffName,Tag,/);
  });

  test("holds each kind of record, with names and the owner's local time", async () => {
    const group = await createGroup();
    await group.owner.client.patch('/me').send({ timezone: 'Europe/Berlin' }).expect(200);
    const animal = await createAnimal(group, { tagId: '017' });
    await createCompletion(group.owner, await createRoutine(group, [animal]), animal);
    const entry = await createRecord(group, HealthEntryModel, animal, {
      type: 'vaccine',
      date: '2026-01-13',
      title: 'Rabies',
      nextDueDate: TODAY,
    });
    await createRecord(group, CompletionModel, animal, {
      healthEntryId: entry.id,
      dueDate: TODAY,
      status: 'skipped',
      completedAt: new Date(),
    });
    await createRecord(group, AnimalNoteModel, animal, { date: TODAY, text: 'Two\nlines, "quoted"' });
    await createRecord(group, ArchivePeriodModel, animal, { startDate: TODAY, reason: 'adopted' });

    const entries = await downloadEntries(group);
    expect(
      Object.fromEntries(Object.entries(entries).map(([name, content]) => [name, parseCsv(content)])),
    ).toMatchObject({
      'animals.csv': [{ Name: 'Pip', Tag: '017', Status: 'Adopted' }],
      'archive-periods.csv': [{ Animal: 'Pip', Reason: 'Adopted', 'Archived on': TODAY }],
      'health-entries.csv': [{ Type: 'Vaccine', Title: 'Rabies', 'Next due': TODAY }],
      'notes.csv': [{ Note: 'Two\nlines, "quoted"', 'Written by': 'Former member' }],
      'routines.csv': [{ Routine: 'Feed', Schedule: 'Every day at 08:00' }],
      'routine-animals.csv': [{ Animal: 'Pip', 'Added on': TODAY }],
      'completions.csv': [
        {
          Task: 'Feed',
          'Due time': '08:00',
          'Checked at (Europe/Berlin)': `${TODAY} 13:00`,
          'Checked by': 'Alex',
        },
        { Task: 'Rabies', Status: 'Skipped' },
      ],
    });
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the name %s does not become a formula', async (name) => {
    const group = await createGroup();
    await createAnimal(group, { name });
    expect(parseCsv((await downloadEntries(group))['animals.csv'])).toMatchObject([{ Name: `'${name}` }]);
  });

  test.each(['\n', '\r'])('a cell with the bare line break %j is quoted', async (lineBreak) => {
    const group = await createGroup();
    const notes = `Lame in May${lineBreak}now fine`;
    await createAnimal(group, { notes });
    expect(strFromU8((await downloadEntries(group))['animals.csv'])).toContain(`,"${notes}",`);
  });

  test('holds every record of a table larger than one page, once', async () => {
    const group = await createGroup();
    const animal = await createAnimal(group);
    const texts = Array.from({ length: 1_001 }, (_, index) => `Note ${index}`);
    await writeDirectly(group, () =>
      AnimalNoteModel.bulkCreate(
        texts.map((text) => ({ groupId: group.id, animalId: animal.id, date: TODAY, text })),
      ),
    );
    const rows = parseCsv((await downloadEntries(group))['notes.csv']);
    expect(rows.map((row) => row['Note']).sort()).toEqual(texts.sort());
  });

  test("leaves out another group's records", async () => {
    await createAnimal(await createGroup());
    expect(parseCsv((await downloadEntries(await createGroup()))['animals.csv'])).toEqual([]);
  });

  test('holds photos', async () => {
    const group = await createGroup();
    const [{ id }, photoId] = [await createAnimal(group), randomUUID()];
    await writeDirectly(group, () => AnimalModel.update({ photoIds: [photoId] }, { where: { id } }));
    await dependencies.fileStore.saveFile(
      { groupId: group.id, animalId: id, fileName: photoId },
      Buffer.from('JPEG'),
    );
    expect(strFromU8((await downloadEntries(group))[`photos/Pip (${id.slice(0, 8)})/1.jpg`])).toBe('JPEG');
  });

  test('documents with one name get separate paths inside their directory', async () => {
    const group = await createGroup();
    const animal = await createAnimal(group, { name: '../Μέλι' });
    await attachDocument(group, animal, '../scan.pdf', 'first');
    await attachDocument(group, animal, '../scan.pdf', 'second');

    const entries = await downloadEntries(group);
    const paths = parseCsv(entries['documents.csv']).map((row) => row['File']);
    expect(paths.map((filePath) => strFromU8(entries[filePath]))).toEqual(['first', 'second']);
    expect(paths[0]).toMatch(/^documents\/_Μέλι \(\w{8}\)\/_scan \(\w{8}\)\.pdf$/);
  });

  test('lists a file that is missing from the store', async () => {
    const group = await createGroup();
    await attachDocument(group, await createAnimal(group), 'scan.pdf');
    expect(strFromU8((await downloadEntries(group))['missing-files.txt'])).toContain('scan');
  });

  test('a read error fails the download instead of ending a partial archive', async () => {
    const group = await createGroup();
    await attachDocument(group, await createAnimal(group), 'scan.pdf');
    const content = new Readable({ read: () => content.destroy(new Error('EIO')) });
    vi.spyOn(dependencies.fileStore, 'openFile').mockResolvedValue(content);
    await expect(downloadZip(group)).rejects.toThrow();
  });

  test('a cancelled download closes the file being read', async () => {
    const group = await createGroup();
    await attachDocument(group, await createAnimal(group), 'scan.pdf');
    const content = new Readable({ read: () => content.push(Buffer.alloc(65_536)) });
    vi.spyOn(dependencies.fileStore, 'openFile').mockResolvedValue(content);

    const response = await fetch(`${serverUrl}/groups/${group.id}/export`, {
      headers: { Authorization: `Bearer ${group.owner.token}` },
    });
    await expect.poll(() => content.readableDidRead, { timeout: 10_000 }).toBe(true);
    await response.body.cancel();
    await expect.poll(() => content.destroyed, { timeout: 10_000 }).toBe(true);
  });

  test('refuses an editor', async () => {
    const group = await createGroup();
    const editor = await addMember(group, 'editor');
    expect((await editor.client.get(`/groups/${group.id}/export`)).status).toBe(403);
  });
});

describe('exporting and importing', () => {
  const importFile = (group, content) =>
    group.owner.client
      .post(`/groups/${group.id}/imports`)
      .attach('file', Buffer.from(content), 'export')
      .expect(201);

  async function listProfiles(group) {
    const records = await fetchRecords(group);
    return listAllAnimals(records).map(({ id, createdAt, updatedAt, updatedBy, ...profile }) => {
      const period = getOpenArchivePeriod(records, id);
      return { ...profile, period: period && [period.startDate, period.reason, period.note] };
    });
  }

  test.each([
    ['the ZIP', downloadZip],
    ['animals.csv', async (group) => (await downloadEntries(group))['animals.csv']],
  ])('%s reproduces the animals in an empty group', async (_, downloadFile) => {
    const [group, emptyGroup] = [await createGroup(), await createGroup()];
    const profile = {
      breed: 'Nubian',
      sex: 'female',
      birthDate: '2021-03-04',
      tagId: '017',
      location: 'Pen 2',
    };
    const soldAnimal = await createAnimal(group, {
      ...profile,
      name: 'Žofie',
      notes: '- Shy; "very"\n- Kind',
    });
    await createRecord(group, ArchivePeriodModel, soldAnimal, {
      startDate: '2026-05-20',
      reason: 'sold',
      note: 'To Hill Farm',
    });
    await createRecord(group, ArchivePeriodModel, await createAnimal(group, { name: '=Мурка' }), {
      startDate: TODAY,
    });
    await createAnimal(group, { name: 'NA', species: 'cattle', breed: 'Unknown' });
    await createAnimal(group, { name: 'Hen', tagId: '1' });
    await createAnimal(group, { name: 'Hen', tagId: '1' });

    await importFile(emptyGroup, await downloadFile(group));
    expect(await listProfiles(emptyGroup)).toEqual(await listProfiles(group));
  });

  test('an export adds nothing to its own group, even after a rename', async () => {
    const group = await createGroup();
    const animal = await createAnimal(group);
    const zip = await downloadZip(group);
    await group.owner.client.patch(`/animals/${animal.id}`).send({ name: 'Pippin' }).expect(200);
    expect((await importFile(group, zip)).body).toMatchObject({ addedCount: 0, existingCount: 1 });
  });
});
