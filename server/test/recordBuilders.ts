// Builds in-memory records for the domain tests and the app's tests. It needs no database.
import { randomUUID } from 'node:crypto';

import { applyRecordChanges, createGroupRecords } from '../src/domain/groupRecords.ts';
import { buildRoutineCreation, buildRoutineUpdate } from '../src/domain/routineChanges.ts';
import { getRevisionOn, getRoutinesById } from '../src/domain/schedule.ts';

const CREATED_AT = '2026-01-01T00:00:00.000Z';

/** `records` is the current `GroupRecords`; every method replaces it. */
export class RecordBuilder {
  records = createGroupRecords();
  lists = {};

  /** Inserts or replaces one record of any type. */
  add(type, record) {
    this.records = applyRecordChanges(this.records, { records: { [type]: [record] } });
    this.lists[type] = [...(this.lists[type] ?? []).filter(({ id }) => id !== record.id), record];
    return record;
  }

  remove(type, { id }) {
    this.records = applyRecordChanges(this.records, { deletions: [{ type, id }] });
    this.lists[type] = this.lists[type].filter((record) => record.id !== id);
  }

  addMember(fields = {}) {
    return this.add('memberships', {
      id: randomUUID(),
      userId: randomUUID(),
      role: 'editor',
      status: 'active',
      joinedAt: CREATED_AT,
      displayName: 'Sam',
      email: null,
      ...fields,
    });
  }

  addAnimal(fields = {}) {
    const profile = {
      name: 'Pip',
      species: 'Rabbit',
      breed: null,
      sex: 'unknown',
      birthDate: null,
      tagId: null,
      location: null,
      photoIds: [],
      notes: '',
    };
    return this.add('animals', {
      id: randomUUID(),
      ...profile,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
      updatedBy: null,
      ...fields,
    });
  }

  /** Returns the first revision, whose `id` is the routine's. */
  addRoutine(animals, { startDate, times = ['08:00'], ...settings }) {
    const timeSlots = times.map((timeOfDay) => ({ id: randomUUID(), timeOfDay }));
    const creation = {
      id: randomUUID(),
      title: 'Feed',
      recurrence: 'daily',
      timeSlots,
      startDate,
      animalIds: animals.map(({ id }) => id),
      ...settings,
    };
    return this.addRoutineChanges(buildRoutineCreation(creation, startDate));
  }

  updateRoutine(routine, today, changes) {
    return this.addRoutineChanges(
      buildRoutineUpdate(
        getRoutinesById(this.records).get(routine.id),
        { revisionId: randomUUID(), ...changes },
        today,
      ),
    );
  }

  addCompletion(routine, animal, dueDate, { slotIndex = 0, ...fields } = {}) {
    const revision = getRevisionOn(getRoutinesById(this.records).get(routine.id).revisions, dueDate);
    const { id: timeSlotId, timeOfDay } = revision.timeSlots[slotIndex];
    const item = {
      animalId: animal.id,
      routineId: routine.id,
      revisionId: revision.id,
      timeSlotId,
      healthEntryId: null,
      dueDate,
    };
    return this.add('completions', {
      id: randomUUID(),
      ...item,
      status: 'done',
      note: '',
      checklistDone: [],
      completedAt: `${dueDate}T${timeOfDay}:00.000Z`,
      completedBy: null,
      ...fields,
    });
  }

  addHealthEntry(animal, fields) {
    const defaults = {
      type: 'vaccine',
      title: 'Rabies',
      dose: null,
      weightKg: null,
      nextDueDate: null,
      vetName: null,
      notes: '',
      createdAt: CREATED_AT,
      createdBy: null,
    };
    return this.add('healthEntries', { id: randomUUID(), animalId: animal.id, ...defaults, ...fields });
  }

  addArchivePeriod(animal, fields) {
    const defaults = {
      endDate: null,
      reason: null,
      note: '',
      createdAt: CREATED_AT,
      archivedBy: null,
      unarchivedBy: null,
    };
    return this.add('archivePeriods', { id: randomUUID(), animalId: animal.id, ...defaults, ...fields });
  }

  private addRoutineChanges(changes) {
    for (const [type, records] of Object.entries(changes))
      records.forEach((record) => this.add(type, record));
    return changes.routineRevisions[0];
  }
}
