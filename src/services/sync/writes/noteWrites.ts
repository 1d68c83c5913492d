import type { GroupRecords } from '@domain/groupRecords';
import type { ApiSchemas } from '@/services/api/client';
import { readData } from '@/services/api/client';

import type { WriteDefinitions } from './writeDefinition';
import { getAnimalName } from './writeDefinition';

export type NotePayloads = {
  createNote: ApiSchemas['AnimalNoteCreation'];
  updateNote: { id: string; changes: ApiSchemas['AnimalNoteUpdate'] };
  deleteNote: { id: string };
};

function getSubjectName(records: GroupRecords, noteId: string): string {
  return getAnimalName(records, records.animalNotes.get(noteId)?.animalId ?? '');
}

export const noteWrites: WriteDefinitions<NotePayloads> = {
  createNote: {
    send: (api, note, { headers }) => readData(api.POST('/animal-notes', { body: note, headers })),
    predict(records, note, { userId, createdAt }) {
      if (records.animalNotes.has(note.id) || !records.animals.has(note.animalId)) return {};
      return { records: { animalNotes: [{ ...note, createdAt, updatedAt: createdAt, createdBy: userId }] } };
    },
    summarize: (records, { animalId, text }) => ({
      title: `Add a note for ${getAnimalName(records, animalId)}`,
      text,
    }),
  },

  updateNote: {
    send: (api, { id, changes }, { headers }) =>
      readData(api.PATCH('/animal-notes/{id}', { params: { path: { id } }, body: changes, headers })),
    predict(records, { id, changes }, { createdAt }) {
      const note = records.animalNotes.get(id);
      return note ? { records: { animalNotes: [{ ...note, ...changes, updatedAt: createdAt }] } } : {};
    },
    summarize: (records, { id, changes }) => ({
      title: `Edit a note for ${getSubjectName(records, id)}`,
      text: changes.text ?? '',
    }),
  },

  deleteNote: {
    send: (api, { id }, { headers }) =>
      readData(api.DELETE('/animal-notes/{id}', { params: { path: { id } }, headers })),
    predict: (_records, { id }) => ({ deletions: [{ type: 'animalNotes', id }] }),
    summarize: (records, { id }) => ({ title: `Delete a note for ${getSubjectName(records, id)}`, text: '' }),
  },
};
