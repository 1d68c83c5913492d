import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import {
  addMember,
  createAnimal,
  createCompletion,
  createGroup,
  createRoutine,
  writeDirectly,
} from '../../../../test/factories.ts';
import { dependencies, TODAY } from '../../../../test/testServer.ts';
import { addDays } from '../../../domain/dates.ts';
import { AnimalModel } from '../../animals/model.ts';
import { ArchivePeriodModel } from '../../archive/model.ts';
import { DocumentModel } from '../../documents/model.ts';
import { HealthEntryModel } from '../../health/model.ts';
import { AnimalNoteModel } from '../../notes/model.ts';

async function createScenario(animalFields = {}) {
  const group = await createGroup();
  const animal = await createAnimal(group, animalFields);
  const createRecords = (model, records) =>
    writeDirectly(group, () =>
      model.bulkCreate(records.map((fields) => ({ groupId: group.id, animalId: animal.id, ...fields }))),
    );
  const downloadPdf = async (user = group.owner) =>
    (await user.client.get(`/animals/${animal.id}/record.pdf`).responseType('blob').expect(200)).body;
  const readText = async (user = group.owner) =>
    execFileSync('pdftotext', ['-layout', '-', '-'], {
      input: await downloadPdf(user),
      encoding: 'utf8',
    }).replace(/ +/g, ' ');
  return { group, animal, createRecords, downloadPdf, readText };
}

const buildVaccine = (date, nextDueDate, title = 'Rabies') => ({ type: 'vaccine', title, date, nextDueDate });

describe('GET /animals/:id/record.pdf', () => {
  test.each(['Łucja Zoë', 'Μελίνα', 'Мурка', 'Pip (2) \\ "Jr"'])('prints the name %s', async (name) => {
    const { readText } = await createScenario({ name });
    expect(await readText()).toContain(name);
  });

  test('prints each type of health entry', async () => {
    const { createRecords, readText } = await createScenario();
    await createRecords(HealthEntryModel, [
      buildVaccine('2026-06-01', '2027-06-01'),
      { type: 'medication', title: 'Carprofen', dose: '75 mg', date: TODAY },
      { type: 'treatment', title: 'Worming', date: TODAY },
      { type: 'vetVisit', title: 'Limp', vetName: 'Mill Lane Vets', notes: 'Rest for a week', date: TODAY },
      { type: 'weight', weightKg: 31.4, date: TODAY },
    ]);
    expect(await readText()).toMatch(
      /Vaccines.+Rabies Next due 1 Jun 2027.+Carprofen.+75 mg.+Worming.+Mill Lane Vets.+Rest for a week.+Weight.+31.4 kg/s,
    );
  });

  test('only the latest entry of a title has a due date', async () => {
    const { createRecords, readText } = await createScenario();
    await createRecords(HealthEntryModel, [
      buildVaccine('2025-01-09', '2026-01-09'),
      buildVaccine('2026-01-09', '2027-01-09'),
    ]);
    expect((await readText()).match(/Overdue since .*/g)).toEqual(['Overdue since 9 Jan 2027']);
  });

  test('nothing is overdue for an animal that has died', async () => {
    const { createRecords, readText } = await createScenario();
    await createRecords(HealthEntryModel, [buildVaccine('2025-01-09', '2026-01-09')]);
    await createRecords(ArchivePeriodModel, [{ startDate: '2025-06-01', reason: 'died' }]);
    expect(await readText()).not.toContain('Overdue');
  });

  test("weights use the reader's unit", async () => {
    const { group, createRecords, readText } = await createScenario();
    await createRecords(HealthEntryModel, [{ type: 'weight', weightKg: 105.687, date: TODAY }]);
    expect(await readText(await addMember(group, 'viewer', { weightUnit: 'lb' }))).toContain('233 lb');
  });

  test('prints current routines and counts the care given', async () => {
    const { group, animal, readText } = await createScenario();
    const routine = await createRoutine(group, [animal], {
      title: 'Insulin',
      instructions: '2 units',
      startDate: '2027-01-12',
    });
    await createCompletion(group.owner, routine, animal);
    await createCompletion(group.owner, routine, animal, { dueDate: '2027-01-12', status: 'skipped' });
    expect(await readText()).toMatch(
      /Every day at 08:00\s+2 units.+1 done Insulin\s+12 Jan 2027 to 13 Jan 2027 · 1 skipped/s,
    );
  });

  test("shows an archived animal's outcome without notes or documents", async () => {
    const { createRecords, readText } = await createScenario();
    await createRecords(ArchivePeriodModel, [
      { startDate: TODAY, reason: 'adopted', note: 'Confidential address' },
    ]);
    await createRecords(AnimalNoteModel, [{ date: TODAY, text: 'Confidential remark' }]);
    await createRecords(DocumentModel, [
      {
        fileId: randomUUID(),
        fileName: 'Confidential.pdf',
        mimeType: 'application/pdf',
        sizeBytes: 1,
        kind: 'vet',
      },
    ]);
    const text = await readText();
    expect(text).toContain('Adopted, 13 Jan 2027');
    expect(text).not.toContain('Confidential');
  });

  test('a long history continues over numbered pages and loses no entry', async () => {
    const { createRecords, readText } = await createScenario();
    const entries = Array.from({ length: 80 }, (_, index) =>
      buildVaccine(addDays(TODAY, -index), null, `Dose ${index}`),
    );
    await createRecords(HealthEntryModel, entries);
    const text = await readText();
    expect(text.match(/Dose \d+/g)).toEqual(entries.map(({ title }) => title));
    expect(text).toMatch(/Page 1 of \d\s+Vaccines \(continued\)/);
  });

  test('embeds the cover photo', async () => {
    const { group, animal, downloadPdf } = await createScenario();
    const photoId = randomUUID();
    const photo = await sharp({ create: { width: 80, height: 60, channels: 3, background: 'tan' } })
      .jpeg()
      .toBuffer();
    await dependencies.fileStore.saveFile(
      { groupId: group.id, animalId: animal.id, fileName: photoId },
      photo,
    );
    await writeDirectly(group, () =>
      AnimalModel.update({ photoIds: [photoId] }, { where: { id: animal.id } }),
    );
    expect((await downloadPdf()).includes('/Subtype /Image')).toBe(true);
  });

  test("refuses another group's owner", async () => {
    const { animal } = await createScenario();
    const { owner } = await createGroup();
    expect((await owner.client.get(`/animals/${animal.id}/record.pdf`)).status).toBe(403);
  });
});
