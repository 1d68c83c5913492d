import { listActiveAnimals } from './animals.ts';
import { groupBy } from './collections.ts';
import type { DateString } from './dates.ts';
import { compareAscending } from './dates.ts';
import type { GroupRecords, RecordMap } from './groupRecords.ts';
import { memoize } from './memoize.ts';
import type { Participant } from './participants.ts';
import { createAnimalLister } from './participants.ts';
import type {
  Animal,
  ArchivePeriod,
  Routine,
  RoutineAssignment,
  RoutineRevision,
  TimeSlot,
} from './records/index.ts';
import { isScheduledOn } from './recurrence.ts';
import type { RoutineState } from './routineChanges.ts';
import { compareNames } from './text.ts';

type ScheduleRecords = Pick<
  GroupRecords,
  'animals' | 'archivePeriods' | 'routines' | 'routineRevisions' | 'routineAssignments'
>;

/** A routine with its revisions in order and all of its assignments. */
export type RoutineDetails = RoutineState & { revisions: readonly RoutineRevision[] };

/** One routine at one time slot on one date, with the animals it is due for, sorted by name. */
export type ScheduledTask = {
  key: string;
  revision: RoutineRevision;
  timeSlot: TimeSlot;
  dueDate: DateString;
  animals: readonly Animal[];
};

const indexRoutines = memoize(
  (
    routines: RecordMap<Routine>,
    revisions: RecordMap<RoutineRevision>,
    assignments: RecordMap<RoutineAssignment>,
  ) => {
    const sortedRevisions = [...revisions.values()].sort((first, second) => first.sequence - second.sequence);
    const revisionsByRoutineId = groupBy(sortedRevisions, (revision) => revision.routineId);
    const assignmentsByRoutineId = groupBy(assignments.values(), (assignment) => assignment.routineId);
    const detailsById = new Map<string, RoutineDetails>();
    for (const routine of routines.values()) {
      const routineRevisions = revisionsByRoutineId.get(routine.id) ?? [];
      const latestRevision = routineRevisions.at(-1);
      if (!latestRevision || routine.deletedAt) continue;
      detailsById.set(routine.id, {
        routine,
        latestRevision,
        revisions: routineRevisions,
        assignments: assignmentsByRoutineId.get(routine.id) ?? [],
      });
    }
    return detailsById;
  },
);

/** The routines that are not deleted, by ID. */
export function getRoutinesById(records: ScheduleRecords): ReadonlyMap<string, RoutineDetails> {
  return indexRoutines(records.routines, records.routineRevisions, records.routineAssignments);
}

/** The routines on which `animalId` has an open assignment, sorted by title. */
export function listAnimalRoutines(records: ScheduleRecords, animalId: string): RoutineDetails[] {
  return [...getRoutinesById(records).values()]
    .filter(({ assignments }) =>
      assignments.some((assignment) => assignment.animalId === animalId && assignment.endDate === null),
    )
    .sort((first, second) => compareNames(first.latestRevision.title, second.latestRevision.title));
}

/** The last revision effective on `date`. The first revision also covers all earlier dates. */
export function getRevisionOn<Revision extends Pick<RoutineRevision, 'effectiveDate'>>(
  revisions: readonly Revision[],
  date: DateString,
): Revision | undefined {
  return revisions.findLast((revision) => revision.effectiveDate <= date) ?? revisions[0];
}

/** Builds a function that lists one date's tasks and caches each date's result. */
const createTaskLister = memoize(
  (
    routinesById: ReadonlyMap<string, RoutineDetails>,
    activeAnimals: readonly Animal[],
    periods: RecordMap<ArchivePeriod>,
  ) => {
    const periodsByAnimalId = groupBy(periods.values(), (period) => period.animalId);
    const sortIndexByAnimalId = new Map(activeAnimals.map((animal, index) => [animal.id, index]));

    const schedules = [...routinesById.values()].map((details) => {
      const assignmentsBySortIndex = groupBy(
        details.assignments,
        ({ animalId }) => sortIndexByAnimalId.get(animalId) ?? -1,
      );
      const participants = [...assignmentsBySortIndex]
        .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
        .flatMap(([sortIndex, assignments]): Participant[] => {
          const animal = activeAnimals[sortIndex];
          return animal
            ? [{ animal, assignments, archivePeriods: periodsByAnimalId.get(animal.id) ?? [] }]
            : [];
        });
      return { details, listAnimals: createAnimalLister(participants) };
    });

    const tasksByDate = new Map<DateString, ScheduledTask[]>();
    return (date: DateString): ScheduledTask[] => {
      const tasks =
        tasksByDate.get(date) ??
        schedules
          .flatMap(({ details, listAnimals }) => buildTasks(details, listAnimals, date))
          .sort(compareTasks);
      tasksByDate.set(date, tasks);
      return tasks;
    };
  },
);

function buildTasks(
  { routine, revisions }: RoutineDetails,
  listAnimals: (date: DateString) => readonly Animal[],
  dueDate: DateString,
): ScheduledTask[] {
  const revision = getRevisionOn(revisions, dueDate);
  if (!revision || !isScheduledOn(revision, routine.startDate, dueDate)) return [];
  const animals = listAnimals(dueDate);
  if (animals.length === 0) return [];
  return revision.timeSlots.map((timeSlot) => ({
    key: `${routine.id}/${timeSlot.id}/${dueDate}`,
    revision,
    timeSlot,
    dueDate,
    animals,
  }));
}

function compareTasks(first: ScheduledTask, second: ScheduledTask): number {
  return (
    compareAscending(first.timeSlot.timeOfDay, second.timeSlot.timeOfDay) ||
    compareNames(first.revision.title, second.revision.title)
  );
}

/** Lists the tasks of `date` in time order, without deleted routines and archived animals. */
export function listScheduledTasks(records: ScheduleRecords, date: DateString): readonly ScheduledTask[] {
  return createTaskLister(getRoutinesById(records), listActiveAnimals(records), records.archivePeriods)(date);
}
