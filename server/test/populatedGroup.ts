// A rescue with a row in every table, for tests that check which rows a request changes.
import { randomUUID } from 'node:crypto';

import { QueryTypes } from 'sequelize';

import { ArchivePeriodModel } from '../src/features/archive/model.ts';
import { AssistantMessageModel } from '../src/features/assistant/model.ts';
import { DocumentModel } from '../src/features/documents/model.ts';
import { HealthEntryModel } from '../src/features/health/model.ts';
import { AnimalNoteModel } from '../src/features/notes/model.ts';
import { ShiftModel, ShiftSignupModel } from '../src/features/shifts/model.ts';
import { VolunteerNoteModel } from '../src/features/volunteers/model.ts';
import {
  addMember,
  createAnimal,
  createCompletion,
  createGroup,
  createRoutine,
  writeDirectly,
} from './factories.ts';
import { dependencies, TODAY } from './testServer.ts';

export function createSignup(group, user, date) {
  const groupId = group.id;
  return writeDirectly(group, async () => {
    const shift = await ShiftModel.create({
      groupId,
      start: new Date(`${date}T08:00:00Z`),
      end: new Date(`${date}T10:00:00Z`),
      slotsNeeded: 1,
    });
    const target = { groupId, shiftId: shift.id };
    const messageId = await dependencies.pushSender.send(user.id, 'Shift', 'Soon', shift.start, target);
    return ShiftSignupModel.create({ ...target, userId: user.id, reminderMessageIds: [messageId] });
  });
}

function createAuthoredRecords(group, animal, author) {
  const [groupId, userId] = [group.id, author.id];
  const parents = { groupId, animalId: animal.id };
  return writeDirectly(group, async () => {
    const period = { startDate: '2026-01-01', endDate: '2026-01-02' };
    const file = { fileId: randomUUID(), fileName: 'Vet.pdf', mimeType: 'application/pdf', sizeBytes: 1 };
    await ArchivePeriodModel.create({ ...parents, ...period, archivedBy: userId, unarchivedBy: userId });
    await AnimalNoteModel.create({ ...parents, date: TODAY, text: 'Ate well', createdBy: userId });
    await HealthEntryModel.create({ ...parents, type: 'vaccine', date: TODAY, createdBy: userId });
    await DocumentModel.create({ ...parents, ...file, kind: 'vet', uploadedBy: userId });
    await VolunteerNoteModel.create({ groupId, volunteerId: userId, text: 'About the author' });
    await VolunteerNoteModel.create({ groupId, volunteerId: group.owner.id, authorId: userId, text: 'Hi' });
    await AssistantMessageModel.create({ groupId, userId, question: 'Q', answer: 'A', citedRecordIds: [] });
  });
}

/** Adds rows to every table. `author` is a coordinator with a unique name, referenced by every author column. */
export async function populateGroup(group) {
  const displayName = `Author ${randomUUID()}`;
  const author = { ...(await addMember(group, 'coordinator', { displayName })), displayName };
  const animal = await createAnimal(group);
  const completion = await createCompletion(author, await createRoutine(group, [animal]), animal);
  await author.client
    .patch(`/animals/${animal.id}`)
    .set('Idempotency-Key', randomUUID())
    .send({ breed: 'Lop' })
    .expect(200);
  await author.client.post(`/groups/${group.id}/invites`).send({ role: 'volunteer' }).expect(201);
  await createAuthoredRecords(group, animal, author);
  const pastSignup = await createSignup(group, author, '2027-01-06');
  await createSignup(group, author, '2027-01-20');
  const deletedSignup = await createSignup(group, group.owner, '2027-01-05');
  await writeDirectly(group, () => deletedSignup.destroy());
  return { group, author, animal, completion, pastSignup };
}

export async function createPopulatedGroup() {
  return populateGroup(await createGroup({ type: 'rescue' }));
}

/** Searches every column of every table, so that a table added later is covered. */
export async function listTablesContaining(text) {
  const selectRows = (sql, bind?) => dependencies.sequelize.query(sql, { bind, type: QueryTypes.SELECT });
  const tables = await selectRows(`SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`);
  const tableNames = [];
  for (const { tablename } of tables) {
    const sql = `SELECT 1 FROM "${tablename}" AS item WHERE strpos(item::text, $text) > 0 LIMIT 1`;
    if ((await selectRows(sql, { text })).length > 0) tableNames.push(tablename);
  }
  return tableNames;
}
