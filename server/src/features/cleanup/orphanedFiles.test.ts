import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeEach, describe, expect, test } from 'vitest';

import { createAnimal, createGroup, writeDirectly } from '../../../test/factories.ts';
import { CAMERA_JPEG, listStoredFiles, PDF } from '../../../test/fileFixtures.ts';
import { dependencies, filesDirectory } from '../../../test/testServer.ts';
import { AnimalModel } from '../animals/model.ts';
import { deleteOrphanedFiles } from './orphanedFiles.ts';

const getTimeHoursAgo = (hourCount) => new Date(dependencies.getNow().getTime() - hourCount * 3_600_000);
const runFileCleanup = (directory = filesDirectory) =>
  deleteOrphanedFiles(dependencies.sequelize, directory, dependencies.getNow());

async function createFile(pathSegments, ageHours) {
  const filePath = path.join(filesDirectory, ...pathSegments);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, 'content', { flag: 'a' });
  await utimes(filePath, getTimeHoursAgo(ageHours), getTimeHoursAgo(ageHours));
  return filePath;
}

describe('deleteOrphanedFiles', () => {
  let group, animal;
  const setLastChange = (updatedAt) =>
    writeDirectly(group, () => AnimalModel.update({ updatedAt }, { where: { id: animal.id } }));
  const createAnimalFile = (fileName, ageHours) => createFile([group.id, animal.id, fileName], ageHours);

  beforeEach(async () => {
    group = await createGroup();
    animal = await createAnimal(group);
    await setLastChange(dependencies.getNow());
  });

  test.each([
    ['an unreferenced file', ''],
    ['an unreferenced thumbnail', '-thumbnail'],
    ['a partial file', `.${randomUUID()}.partial`],
  ])('deletes %s only once it is a day old', async (_name, suffix) => {
    const filePaths = [
      await createAnimalFile(randomUUID() + suffix, 23),
      await createAnimalFile(randomUUID() + suffix, 25),
    ];
    await runFileCleanup();
    expect(filePaths.map(existsSync)).toEqual([true, false]);
  });

  test('keeps old photos, thumbnails and documents that are referenced', async () => {
    const { client } = group.owner;
    await client.post(`/animals/${animal.id}/photos`).attach('file', CAMERA_JPEG, 'a.jpg').expect(201);
    await client
      .post(`/animals/${animal.id}/documents`)
      .field({ id: randomUUID(), fileName: 'Blood test', kind: 'vet' })
      .attach('file', PDF, 'a.pdf')
      .expect(201);
    for (const fileName of await listStoredFiles(group)) await createAnimalFile(fileName, 100);
    await runFileCleanup();
    expect(await listStoredFiles(group)).toHaveLength(3);
  });

  test('deletes the files of a deleted animal', async () => {
    const filePath = await createFile([group.id, randomUUID(), randomUUID()], 25);
    await runFileCleanup();
    expect(existsSync(filePath)).toBe(false);
  });

  test('keeps and reports the files of a group that the database does not have', async () => {
    const groupId = randomUUID();
    const filePath = await createFile([groupId, randomUUID(), randomUUID()], 100);
    const { unknownGroupIds } = await runFileCleanup();
    expect(existsSync(filePath)).toBe(true);
    expect(unknownGroupIds).toContain(groupId);
  });

  test('keeps a file that is newer than an outdated copy of the database', async () => {
    await setLastChange(getTimeHoursAgo(200));
    const filePath = await createAnimalFile(randomUUID(), 100);
    await runFileCleanup();
    expect(existsSync(filePath)).toBe(true);
  });

  test("keeps files outside the file store's naming scheme", async () => {
    const filePaths = [
      await createAnimalFile('notes.partial', 100),
      await createFile(['lost+found', randomUUID(), `${randomUUID()}.partial`], 100),
    ];
    await runFileCleanup();
    expect(filePaths.map(existsSync)).toEqual([true, true]);
  });

  test('succeeds when several instances run at once', async () => {
    for (let index = 0; index < 20; index++) await createAnimalFile(randomUUID(), 25);
    await Promise.all([runFileCleanup(), runFileCleanup(), runFileCleanup()]);
    expect(await listStoredFiles(group)).toEqual([]);
  });

  test('succeeds before the first upload has created the directory', async () => {
    expect(await runFileCleanup(path.join(filesDirectory, 'missing'))).toEqual({
      deletedFileCount: 0,
      unknownGroupIds: [],
    });
  });
});
