// Each generator builds a write from what the phone shows, and names the row changes that it must cause.
import { randomUUID } from 'node:crypto';

import { addDays } from '@domain/dates';

import {
  buildAnimalCreation,
  buildAnimalUpdate,
  buildCheckOff,
  buildCompletion,
  buildNote,
  buildUncheck,
  listCompletions,
  TODAY,
} from '../support/scenario';

export const DUE_DATES = [0, -1, -2].map((dayOffset) => addDays(TODAY, dayOffset));

/** `marker` is text that only this write contains. `isOptional` marks a change that another phone may have made first. */
const describeChange = (table, operation, id, { marker = '', isOptional = false } = {}) => ({
  table,
  operation,
  id,
  marker,
  isOptional,
});

function checkOffItems({ farm, records, random }) {
  const dueDate = random.pickItem(DUE_DATES);
  const doneAnimalIds = [...(records.routineCompletionsByDate.get(dueDate)?.values() ?? [])].map(
    ({ animalId }) => animalId,
  );
  const completions = farm.animalIds
    .filter((id) => records.animals.has(id) && !doneAnimalIds.includes(id) && random.isBelow(0.4))
    .map((id) => buildCompletion(farm, id, dueDate));
  if (completions.length === 0) return null;
  return [
    buildCheckOff(...completions),
    ...completions.map(({ id }) => describeChange('completions', 'INSERT', id)),
  ];
}

function uncheckItem({ records, random }) {
  const completion = random.pickItem(listCompletions(records));
  return completion && [buildUncheck(completion.id), describeChange('completions', 'DELETE', completion.id)];
}

function addAnimal({ marker }) {
  const write = buildAnimalCreation(marker);
  return [write, describeChange('animals', 'INSERT', write.payload.id)];
}

function renameAnimal({ animalId, marker }) {
  return [
    buildAnimalUpdate(animalId, { name: marker }),
    describeChange('animals', 'UPDATE', animalId, { marker }),
  ];
}

function addNote({ animalId, marker }) {
  const write = buildNote(animalId, marker);
  return [write, describeChange('animal_notes', 'INSERT', write.payload.id)];
}

function editNote({ records, random, marker }) {
  const id = random.pickItem(records.animalNotes.keys());
  return (
    id && [
      { kind: 'updateNote', payload: { id, changes: { text: marker } } },
      describeChange('animal_notes', 'UPDATE', id, { marker }),
    ]
  );
}

function deleteNote({ records, random }) {
  const id = random.pickItem(records.animalNotes.keys());
  return id && [{ kind: 'deleteNote', payload: { id } }, describeChange('animal_notes', 'DELETE', id)];
}

function addHealthEntry({ animalId, marker }) {
  const id = randomUUID();
  const payload = { type: 'treatment', date: TODAY, title: marker, entries: [{ id, animalId }] };
  return [{ kind: 'createHealthEntries', payload }, describeChange('health_entries', 'INSERT', id)];
}

function editRoutine({ farm, marker }) {
  const changes = { revisionId: randomUUID(), instructions: marker };
  return [
    { kind: 'updateRoutine', payload: { id: farm.routine.id, changes } },
    describeChange('routine_revisions', 'INSERT', changes.revisionId),
  ];
}

function toggleArchive({ records, animalId }) {
  const openPeriod = [...records.archivePeriods.values()].find(
    (period) => period.animalId === animalId && !period.endDate,
  );
  const id = openPeriod?.id ?? randomUUID();
  const write = openPeriod
    ? { kind: 'unarchiveAnimals', payload: { periodIds: [id], date: TODAY } }
    : { kind: 'archiveAnimals', payload: { periods: [{ id, animalId }], date: TODAY } };
  return [
    write,
    describeChange('archive_periods', openPeriod ? 'UPDATE' : 'INSERT', id, { isOptional: true }),
  ];
}

/** Repeated entries are chosen more often. */
export const WRITE_GENERATORS = [
  checkOffItems,
  checkOffItems,
  checkOffItems,
  uncheckItem,
  uncheckItem,
  uncheckItem,
  addAnimal,
  renameAnimal,
  renameAnimal,
  addNote,
  addNote,
  editNote,
  deleteNote,
  addHealthEntry,
  editRoutine,
  toggleArchive,
];
