import { getOpenArchivePeriod } from './animals.ts';
import { groupBy, sumBy } from './collections.ts';
import type { DateString } from './dates.ts';
import { addDays, compareAscending, listDates } from './dates.ts';
import type { GroupRecords, RecordMap } from './groupRecords.ts';
import { EMPTY_RECORD_MAP } from './groupRecords.ts';
import { OVERDUE_WINDOW_DAYS } from './limits.ts';
import { memoize } from './memoize.ts';
import type { Animal, ArchivePeriod, Completion, HealthEntry } from './records/index.ts';
import type { ScheduledTask } from './schedule.ts';
import { listScheduledTasks } from './schedule.ts';

/** A scheduled task with its state. Each of its animals is one due item. */
export type RoutineTask = ScheduledTask & {
  completionsByAnimalId: ReadonlyMap<string, Completion>;
  openAnimals: readonly Animal[];
};

export type HealthDueItem = { entry: HealthEntry; animal: Animal; dueDate: DateString };

const joinCompletions = memoize(
  (tasks: readonly ScheduledTask[], completions: RecordMap<Completion>): RoutineTask[] => {
    const completionsByTimeSlotId = groupBy(completions.values(), (completion) => completion.timeSlotId);
    return tasks.map((task) => {
      const completionsByAnimalId = new Map<string, Completion>();
      for (const completion of completionsByTimeSlotId.get(task.timeSlot.id) ?? []) {
        if (completion.routineId === task.revision.routineId)
          completionsByAnimalId.set(completion.animalId, completion);
      }
      const openAnimals =
        completionsByAnimalId.size === 0
          ? task.animals
          : task.animals.filter((animal) => !completionsByAnimalId.has(animal.id));
      return { ...task, completionsByAnimalId, openAnimals };
    });
  },
);

/** Lists the tasks of `date` in time order, open and completed. */
export function listRoutineTasks(records: GroupRecords, date: DateString): readonly RoutineTask[] {
  return joinCompletions(
    listScheduledTasks(records, date),
    records.routineCompletionsByDate.get(date) ?? EMPTY_RECORD_MAP,
  );
}

/** Lists the tasks before `today` that still have open animals, oldest first. */
export function listOverdueRoutineTasks(records: GroupRecords, today: DateString): RoutineTask[] {
  return listDates(addDays(today, -OVERDUE_WINDOW_DAYS), addDays(today, -1))
    .flatMap((date) => listRoutineTasks(records, date))
    .filter((task) => task.openAnimals.length > 0);
}

function isNewerEntry(entry: HealthEntry, otherEntry: HealthEntry): boolean {
  return entry.date === otherEntry.date
    ? entry.createdAt > otherEntry.createdAt
    : entry.date > otherEntry.date;
}

/** The latest entry per animal and title (trimmed, case-insensitive), weights excluded. */
export const listLatestHealthEntries = memoize((entries: RecordMap<HealthEntry>): readonly HealthEntry[] => {
  const latestEntries = new Map<string, HealthEntry>();
  for (const entry of entries.values()) {
    if (entry.type === 'weight') continue;
    const seriesKey = `${entry.animalId}/${entry.title.trim().toLowerCase()}`;
    const latestEntry = latestEntries.get(seriesKey);
    if (!latestEntry || isNewerEntry(entry, latestEntry)) latestEntries.set(seriesKey, entry);
  }
  return [...latestEntries.values()];
});

const buildHealthDueItems = memoize(
  (
    entries: RecordMap<HealthEntry>,
    completions: RecordMap<Completion>,
    animals: RecordMap<Animal>,
    archivePeriods: RecordMap<ArchivePeriod>,
  ) => {
    const completionsByEntryId = groupBy(completions.values(), (completion) => completion.healthEntryId);
    return listLatestHealthEntries(entries)
      .flatMap((entry): HealthDueItem[] => {
        const animal = animals.get(entry.animalId);
        const dueDate = entry.nextDueDate;
        if (!dueDate || !animal || getOpenArchivePeriod({ archivePeriods }, animal.id)) return [];
        const isCompleted = completionsByEntryId
          .get(entry.id)
          ?.some((completion) => completion.dueDate === dueDate);
        return isCompleted ? [] : [{ entry, animal, dueDate }];
      })
      .sort((first, second) => compareAscending(first.dueDate, second.dueDate));
  },
);

/** Lists every open health item of the active animals, past and future, earliest first. */
export function listHealthDueItems(records: GroupRecords): readonly HealthDueItem[] {
  return buildHealthDueItems(
    records.healthEntries,
    records.healthCompletions,
    records.animals,
    records.archivePeriods,
  );
}

export function countOpenItems(tasks: readonly Pick<RoutineTask, 'openAnimals'>[]): number {
  return sumBy(tasks, (task) => task.openAnimals.length);
}

export function countOverdueItemsByAnimal(records: GroupRecords, today: DateString): Map<string, number> {
  const overdueAnimals = [
    ...listOverdueRoutineTasks(records, today).flatMap((task) => task.openAnimals),
    ...listHealthDueItems(records)
      .filter((item) => item.dueDate < today)
      .map((item) => item.animal),
  ];
  const countsByAnimalId = new Map<string, number>();
  for (const { id } of overdueAnimals) countsByAnimalId.set(id, (countsByAnimalId.get(id) ?? 0) + 1);
  return countsByAnimalId;
}
