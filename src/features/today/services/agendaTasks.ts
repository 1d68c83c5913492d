import { getOpenArchivePeriod } from '@domain/animals';
import { groupBy, indexBy } from '@domain/collections';
import type { DateString } from '@domain/dates';
import { addDays } from '@domain/dates';
import type { HealthDueItem, RoutineTask } from '@domain/dueItems';
import { listHealthDueItems, listRoutineTasks } from '@domain/dueItems';
import type { GroupRecords } from '@domain/groupRecords';
import { memoize } from '@domain/memoize';
import type {
  Animal,
  Completion,
  HealthEntry,
  HealthEntryType,
  RoutineRevision,
  TimeSlot,
} from '@domain/records';
import { matchesFacet } from '@/features/animals/services/animalSearch';
import { toDeviceInstant } from '@/utils/deviceTime';

export type RoutineOccurrence = {
  kind: 'routine';
  key: string;
  title: string;
  dueDate: DateString;
  revision: RoutineRevision;
  timeSlot: TimeSlot;
};
type HealthOccurrence = {
  kind: 'health';
  key: string;
  title: string;
  dueDate: DateString;
  healthType: HealthEntryType;
};

/** What is due and when, apart from the animals that it is due for. */
export type Occurrence = RoutineOccurrence | HealthOccurrence;

/** A routine task, or the health items that share a title and a due date. */
export type AgendaTask = Pick<RoutineTask, 'animals' | 'openAnimals' | 'completionsByAnimalId'> & {
  occurrence: Occurrence;
  entriesByAnimalId?: ReadonlyMap<string, HealthEntry>;
};

export type AgendaFilter = { animalIds: readonly string[]; species: string | null; location: string | null };

export const NO_FILTER: AgendaFilter = { animalIds: [], species: null, location: null };

export function isFilterActive({ animalIds, species, location }: AgendaFilter): boolean {
  return animalIds.length > 0 || species !== null || location !== null;
}

export function filterTasks(tasks: readonly AgendaTask[], filter: AgendaFilter): readonly AgendaTask[] {
  if (!isFilterActive(filter)) return tasks;
  const animalIds = new Set(filter.animalIds);
  const matchesFilter = (animal: Animal): boolean =>
    (animalIds.size === 0 || animalIds.has(animal.id)) &&
    matchesFacet(animal, 'species', filter.species) &&
    matchesFacet(animal, 'location', filter.location);
  return tasks
    .map((task) => ({
      ...task,
      animals: task.animals.filter(matchesFilter),
      openAnimals: task.openAnimals.filter(matchesFilter),
    }))
    .filter((task) => task.animals.length > 0);
}

export function listRoutineAgendaTasks(records: GroupRecords, date: DateString): AgendaTask[] {
  return listRoutineTasks(records, date).map(({ key, dueDate, revision, timeSlot, ...state }) => ({
    ...state,
    occurrence: { kind: 'routine', key, title: revision.title, dueDate, revision, timeSlot },
  }));
}

function groupHealthItems(
  items: readonly (HealthDueItem & { completion?: Completion })[],
  keyPrefix: string,
): AgendaTask[] {
  const itemsByKey = groupBy(
    items,
    ({ entry, dueDate }) => `${keyPrefix}/${dueDate}/${entry.type}/${entry.title.toLowerCase()}`,
  );
  return [...itemsByKey].flatMap(([key, taskItems]): AgendaTask[] => {
    const [first] = taskItems;
    if (!first) return [];
    return [
      {
        occurrence: {
          kind: 'health',
          key,
          title: first.entry.title,
          dueDate: first.dueDate,
          healthType: first.entry.type,
        },
        animals: taskItems.map(({ animal }) => animal),
        openAnimals: taskItems.filter(({ completion }) => !completion).map(({ animal }) => animal),
        completionsByAnimalId: indexBy(
          taskItems.flatMap(({ completion }) => completion ?? []),
          ({ animalId }) => animalId,
        ),
        entriesByAnimalId: indexBy(
          taskItems.map(({ entry }) => entry),
          ({ animalId }) => animalId,
        ),
      },
    ];
  });
}

const groupOpenHealthItems = memoize((items: readonly HealthDueItem[]) => groupHealthItems(items, 'health'));

/** Past and future, earliest first. */
export function listOpenHealthTasks(records: GroupRecords): readonly AgendaTask[] {
  return groupOpenHealthItems(listHealthDueItems(records));
}

/** The health items that were checked off on `date`, whenever they were due. */
export function listCompletedHealthTasks(
  records: GroupRecords,
  date: DateString,
  timezone: string,
): AgendaTask[] {
  if (records.healthCompletions.size === 0) return [];
  const startTime = toDeviceInstant(date, '00:00', timezone).toISOString();
  const endTime = toDeviceInstant(addDays(date, 1), '00:00', timezone).toISOString();
  const items = [...records.healthCompletions.values()]
    .filter(({ completedAt }) => completedAt >= startTime && completedAt < endTime)
    .flatMap((completion) => {
      const entry = records.healthEntries.get(completion.healthEntryId ?? '');
      const animal = records.animals.get(completion.animalId);
      return entry && animal && !getOpenArchivePeriod(records, animal.id)
        ? [{ entry, animal, dueDate: completion.dueDate, completion }]
        : [];
    });
  return groupHealthItems(items, 'completedHealth');
}

/** Open health items first, because they have no time; then routines by time. */
export function listDayTasks(records: GroupRecords, date: DateString): AgendaTask[] {
  return [
    ...listOpenHealthTasks(records).filter(({ occurrence }) => occurrence.dueDate === date),
    ...listRoutineAgendaTasks(records, date),
  ];
}
