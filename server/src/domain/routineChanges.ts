import type { DateString } from './dates.ts';
import { compareAscending, getLaterDate } from './dates.ts';
import type {
  Routine,
  RoutineAssignment,
  RoutineRevision,
  RoutineSettings,
  TimeSlot,
} from './records/index.ts';

/** The records that a routine write upserts. The server stores them; the phone shows them while the write is queued. */
export type RoutineChanges = {
  routines: Routine[];
  routineRevisions: [RoutineRevision];
  routineAssignments: RoutineAssignment[];
};

export type RoutineCreation = Pick<RoutineSettings, 'title' | 'recurrence' | 'timeSlots'> &
  Partial<RoutineSettings> & { id: string; startDate: DateString; animalIds: string[] };

export type RoutineUpdate = Partial<RoutineSettings> & {
  revisionId: string;
  effectiveDate?: DateString;
  startDate?: DateString;
  addAnimalIds?: string[];
  removeAnimalIds?: string[];
};

export type RoutineState = {
  routine: Routine;
  latestRevision: RoutineRevision;
  assignments: readonly RoutineAssignment[];
};

const DEFAULT_SETTINGS = {
  instructions: '',
  checklist: [],
  weekdays: [],
  intervalDays: null,
  anchorDate: null,
  endDate: null,
  active: true,
  resumeDate: null,
} satisfies Partial<RoutineSettings>;

/**
 * Joins the last 64 bits of both UUIDs, so that an offline phone and the server give an assignment
 * the same ID and a later queued write can refer to it.
 */
function deriveAssignmentId(revisionId: string, animalId: string): string {
  const digits = revisionId.replaceAll('-', '').slice(16);
  return `${digits.slice(0, 8)}-${digits.slice(8, 12)}-${digits.slice(12)}-${animalId.slice(19)}`;
}

function buildAssignments(
  revision: RoutineRevision,
  animalIds: string[],
  startDate: DateString | null,
): RoutineAssignment[] {
  return [...new Set(animalIds)].map((animalId) => ({
    id: deriveAssignmentId(revision.id, animalId),
    routineId: revision.routineId,
    animalId,
    startDate,
    endDate: null,
  }));
}

function sortTimeSlots(timeSlots: TimeSlot[]): TimeSlot[] {
  return [...timeSlots].sort((first, second) => compareAscending(first.timeOfDay, second.timeOfDay));
}

/**
 * Gives each added slot the ID of a slot removed in the same edit, so that a dose already given
 * does not reopen. Slots with the same time pair first, the rest in time order.
 */
function reuseTimeSlotIds(previousSlots: TimeSlot[], nextSlots: TimeSlot[]): TimeSlot[] {
  const removedSlots = previousSlots.filter((slot) => !nextSlots.some(({ id }) => id === slot.id));
  const addedSlots = sortTimeSlots(nextSlots).filter(
    (slot) => !previousSlots.some(({ id }) => id === slot.id),
  );
  const findSameTime = (slots: TimeSlot[], slot: TimeSlot): TimeSlot | undefined =>
    slots.find(({ timeOfDay }) => timeOfDay === slot.timeOfDay);
  const unpairedSlots = removedSlots.filter((slot) => !findSameTime(addedSlots, slot));

  return sortTimeSlots(nextSlots).map((slot) => {
    if (!addedSlots.includes(slot)) return slot;
    const replacedSlot = findSameTime(removedSlots, slot) ?? unpairedSlots.shift();
    return { ...slot, id: replacedSlot?.id ?? slot.id };
  });
}

export function buildRoutineCreation(creation: RoutineCreation, today: DateString): RoutineChanges {
  const { id, startDate, animalIds, ...settings } = creation;
  const revision: RoutineRevision = {
    ...DEFAULT_SETTINGS,
    ...settings,
    timeSlots: sortTimeSlots(settings.timeSlots),
    id,
    routineId: id,
    sequence: 1,
    effectiveDate: today,
  };
  return {
    routines: [{ id, startDate, deletedAt: null }],
    routineRevisions: [revision],
    routineAssignments: buildAssignments(revision, animalIds, null),
  };
}

/** Merges the changed fields onto the latest revision, effective no earlier than `today`. */
export function buildRoutineUpdate(
  state: RoutineState,
  update: RoutineUpdate,
  today: DateString,
): RoutineChanges {
  const { routine, latestRevision, assignments } = state;
  const {
    revisionId,
    effectiveDate = today,
    startDate,
    addAnimalIds = [],
    removeAnimalIds = [],
    ...settings
  } = update;
  const revision: RoutineRevision = {
    ...latestRevision,
    ...settings,
    timeSlots: reuseTimeSlotIds(latestRevision.timeSlots, settings.timeSlots ?? latestRevision.timeSlots),
    id: revisionId,
    sequence: latestRevision.sequence + 1,
    effectiveDate: [today, latestRevision.effectiveDate].reduce(getLaterDate, effectiveDate),
  };

  const openAssignments = assignments.filter((assignment) => assignment.endDate === null);
  const assignedAnimalIds = new Set(openAssignments.map((assignment) => assignment.animalId));
  const removedAnimalIds = new Set(removeAnimalIds);
  const addedAnimalIds = addAnimalIds.filter((animalId) => !assignedAnimalIds.has(animalId));
  const endedAssignments = openAssignments
    .filter((assignment) => removedAnimalIds.has(assignment.animalId))
    .map((assignment) => ({ ...assignment, endDate: revision.effectiveDate }));

  return {
    routines: startDate && startDate !== routine.startDate ? [{ ...routine, startDate }] : [],
    routineRevisions: [revision],
    routineAssignments: [
      ...endedAssignments,
      ...buildAssignments(revision, addedAnimalIds, revision.effectiveDate),
    ],
  };
}
