import { randomUUID } from 'node:crypto';

import { buildArchiveRequest, createNote, unarchiveAnimals } from '../../archiveRequests.ts';
import { PDF } from '../../fileFixtures.ts';
import { TODAY } from '../../testServer.ts';
import {
  createAnimalWithHistory,
  createArchivePeriodIds,
  insertAnimal,
  insertAnimals,
  SMALL_JPEG,
  uploadDocument,
  uploadPhoto,
} from './targets.ts';

const buildAnimalParams = async (group) => ({ id: (await insertAnimal(group)).id });
const buildNoteParams = async (group) => ({ id: (await createNote(group, await insertAnimal(group))).id });
const buildPhotoRequest = async ({ group }) => ({ params: await uploadPhoto(group) });
const buildDocumentRequest = async ({ group }) => ({ params: await uploadDocument(group) });

async function buildHistoryRequest({ group, itemCount }) {
  return { params: { id: await createAnimalWithHistory(group, itemCount) } };
}

function buildImportRequest({ groupId, itemCount }) {
  const rows = Array.from({ length: itemCount }, () => `Clover,Goat,${randomUUID()},2020-03-14`);
  return {
    params: { groupId },
    body: { file: Buffer.from(['Name,Species,Tag,Birth date', ...rows].join('\n')) },
  };
}

export const ANIMAL_EXAMPLES = {
  createAnimal: ({ groupId }) => ({ body: { id: randomUUID(), groupId, name: 'Pip', species: 'Rabbit' } }),
  updateAnimal: async ({ group }) => ({ params: await buildAnimalParams(group), body: { breed: 'Lop' } }),
  deleteAnimal: async ({ group }) => ({ params: await buildAnimalParams(group) }),
  getAnimalHistory: buildHistoryRequest,
  getAnimalCareTotals: buildHistoryRequest,
  getAnimalRecord: buildHistoryRequest,
  previewImport: buildImportRequest,
  importAnimals: buildImportRequest,

  archiveAnimals: async ({ group, itemCount }) => ({
    body: buildArchiveRequest(group, await insertAnimals(group, itemCount)),
  }),
  unarchiveAnimals: async ({ group, groupId, itemCount }) => ({
    body: { groupId, periodIds: await createArchivePeriodIds(group, itemCount), date: TODAY },
  }),
  deleteArchivePeriods: async ({ group, groupId, itemCount }) => ({
    body: { groupId, ids: await createArchivePeriodIds(group, itemCount) },
  }),
  async reopenArchivePeriods({ group, groupId, itemCount }) {
    const periodIds = await createArchivePeriodIds(group, itemCount);
    await unarchiveAnimals(group, periodIds);
    return { body: { groupId, periodIds } };
  },
  async updateArchivePeriod({ group }) {
    const [id] = await createArchivePeriodIds(group, 1);
    return { params: { id }, body: { reason: 'adopted' } };
  },

  createAnimalNote: async ({ group }) => ({
    body: { id: randomUUID(), animalId: (await insertAnimal(group)).id, date: TODAY, text: 'Ate well' },
  }),
  updateAnimalNote: async ({ group }) => ({ params: await buildNoteParams(group), body: { text: 'Slept' } }),
  deleteAnimalNote: async ({ group }) => ({ params: await buildNoteParams(group) }),

  addPhoto: async ({ group }) => ({ params: await buildAnimalParams(group), body: { file: SMALL_JPEG } }),
  downloadPhoto: buildPhotoRequest,
  deletePhoto: buildPhotoRequest,
  setCoverPhoto: buildPhotoRequest,

  addDocument: async ({ group }) => ({
    params: await buildAnimalParams(group),
    body: { id: randomUUID(), fileName: 'Blood test.pdf', kind: 'vet', file: PDF },
  }),
  downloadDocument: buildDocumentRequest,
  updateDocument: async ({ group }) => ({ params: await uploadDocument(group), body: { kind: 'other' } }),
  deleteDocument: buildDocumentRequest,
};
