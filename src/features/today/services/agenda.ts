import { groupBy, sumBy } from '@domain/collections';
import type { DateString } from '@domain/dates';
import { addDays, compareAscending, listDates } from '@domain/dates';
import { countOpenItems } from '@domain/dueItems';
import type { GroupRecords } from '@domain/groupRecords';
import { getMemberName } from '@domain/groupRecords';
import { OVERDUE_WINDOW_DAYS } from '@domain/limits';
import { summarizeNames } from '@domain/nameSummary';
import type { Animal, Completion, HealthEntry } from '@domain/records';

import type { AgendaFilter, AgendaTask, Occurrence } from './agendaTasks';
import {
  filterTasks,
  listCompletedHealthTasks,
  listDayTasks,
  listOpenHealthTasks,
  listRoutineAgendaTasks,
} from './agendaTasks';

const MAX_SEPARATE_ANIMALS = 3;
const MAX_SEPARATE_OVERDUE_DAYS = 2;
const MAX_NAMED_AUTHORS = 2;

type SectionName = 'overdue' | 'due' | 'done';

type RowBase = { key: string; section: SectionName };
type SectionRow = RowBase & { type: 'section'; itemCount: number };
export type ItemRow = RowBase & {
  type: 'item';
  occurrence: Occurrence;
  animal: Animal;
  completion?: Completion;
  authorName?: string;
  healthEntry?: HealthEntry;
  isInGroup: boolean;
};
export type GroupRow = RowBase & {
  type: 'group';
  occurrence: Occurrence;
  animals: readonly Animal[];
  openAnimals: readonly Animal[];
  openHealthEntryIds: readonly string[];
  totalCount: number;
  /** Those of `animals`, in the done section only. */
  completions: readonly Completion[];
  authorNames: string;
  isExpanded: boolean;
};
/** Stands for the overdue days of one routine. `occurrence` is the oldest. */
type BacklogRow = RowBase & {
  type: 'backlog';
  occurrence: Occurrence;
  animals: readonly Animal[];
  dayCount: number;
  isExpanded: boolean;
};
export type AgendaRow = SectionRow | ItemRow | GroupRow | BacklogRow;

type AgendaOptions = {
  date: DateString;
  today: DateString;
  timezone: string;
  filter: AgendaFilter;
  expandedKeys: ReadonlySet<string>;
  /** Routine completions as of a moment ago. A newer one leaves its row where it is, so that the list does not move between consecutive taps. */
  settledCompletions: GroupRecords['routineCompletionsByDate'];
};

export type Agenda = {
  rows: AgendaRow[];
  /** The tasks of the selected date, open and completed. */
  dayTasks: readonly AgendaTask[];
  /** Empty unless the selected date is today. */
  overdueTasks: readonly AgendaTask[];
};

/** A task with the animals that one section lists for it. */
type ListedTask = { task: AgendaTask; animals: readonly Animal[] };
type RowContext = { records: GroupRecords; expandedKeys: ReadonlySet<string> };

function listUnsettledAnimals(
  task: AgendaTask,
  records: GroupRecords,
  { settledCompletions }: AgendaOptions,
): readonly Animal[] {
  const { kind, dueDate } = task.occurrence;
  const settledById = settledCompletions.get(dueDate);
  if (kind === 'health' || settledById === records.routineCompletionsByDate.get(dueDate))
    return task.openAnimals;
  return task.animals.filter(
    (animal) => !settledById?.has(task.completionsByAnimalId.get(animal.id)?.id ?? ''),
  );
}

export function getItemKey(taskRowKey: string, animalId: string): string {
  return `${taskRowKey}/${animalId}`;
}

function buildTaskRows(
  { task, animals }: ListedTask,
  section: SectionName,
  { records, expandedKeys }: RowContext,
): AgendaRow[] {
  const { occurrence, completionsByAnimalId, entriesByAnimalId } = task;
  const key = `${section}/${occurrence.key}`;
  const isGroup = (section === 'due' ? task.animals : animals).length > MAX_SEPARATE_ANIMALS;

  function buildItemRow(animal: Animal): ItemRow {
    const completion = completionsByAnimalId.get(animal.id);
    return {
      type: 'item',
      key: getItemKey(key, animal.id),
      section,
      occurrence,
      animal,
      completion,
      authorName: completion && getMemberName(records, completion.completedBy),
      healthEntry: entriesByAnimalId?.get(animal.id),
      isInGroup: isGroup,
    };
  }
  if (!isGroup) return animals.map(buildItemRow);

  const isDone = section === 'done';
  const openAnimals = isDone ? [] : task.openAnimals;
  const completions = isDone ? animals.flatMap(({ id }) => completionsByAnimalId.get(id) ?? []) : [];
  const authorIds = [...new Set(completions.map(({ completedBy }) => completedBy))];
  const groupRow: GroupRow = {
    type: 'group',
    key,
    section,
    occurrence,
    animals,
    openAnimals,
    openHealthEntryIds: entriesByAnimalId
      ? openAnimals.flatMap(({ id }) => entriesByAnimalId.get(id)?.id ?? [])
      : [],
    totalCount: task.animals.length,
    completions,
    authorNames: summarizeNames(authorIds, (userId) => getMemberName(records, userId), MAX_NAMED_AUTHORS),
    isExpanded: expandedKeys.has(key),
  };
  return groupRow.isExpanded ? [groupRow, ...animals.map(buildItemRow)] : [groupRow];
}

function countListedOpenItems(listedTasks: ListedTask[]): number {
  return countOpenItems(listedTasks.map(({ task }) => task));
}

function getSeriesKey({ task: { occurrence } }: ListedTask): string {
  return occurrence.kind === 'routine' ? occurrence.revision.routineId : occurrence.key;
}

/** `listedTasks` are oldest first. A routine's backlog row is at the index of its oldest task. */
function buildOverdueRows(listedTasks: ListedTask[], context: RowContext): AgendaRow[] {
  const tasksBySeries = groupBy(listedTasks, getSeriesKey);
  return listedTasks.flatMap((listedTask): AgendaRow[] => {
    const series = tasksBySeries.get(getSeriesKey(listedTask)) ?? [];
    const dayCount = new Set(series.map(({ task }) => task.occurrence.dueDate)).size;
    if (dayCount <= MAX_SEPARATE_OVERDUE_DAYS) return buildTaskRows(listedTask, 'overdue', context);
    if (listedTask !== series[0]) return [];

    const key = `backlog/${getSeriesKey(listedTask)}`;
    const isExpanded = context.expandedKeys.has(key);
    const { animals } = series.reduce((largest, other) =>
      other.animals.length > largest.animals.length ? other : largest,
    );
    return [
      {
        type: 'backlog',
        key,
        section: 'overdue',
        occurrence: listedTask.task.occurrence,
        animals,
        dayCount,
        isExpanded,
      },
      ...(isExpanded ? series.flatMap((seriesTask) => buildTaskRows(seriesTask, 'overdue', context)) : []),
    ];
  });
}

function addSectionRow(section: SectionName, itemCount: number, rows: AgendaRow[]): AgendaRow[] {
  return rows.length > 0 ? [{ type: 'section', key: section, section, itemCount }, ...rows] : [];
}

function listEarlierTasks(records: GroupRecords, today: DateString): AgendaTask[] {
  const healthTasks = listOpenHealthTasks(records).filter(({ occurrence }) => occurrence.dueDate < today);
  const routineTasks = listDates(addDays(today, -OVERDUE_WINDOW_DAYS), addDays(today, -1)).flatMap((date) =>
    listRoutineAgendaTasks(records, date),
  );
  return [...healthTasks, ...routineTasks].sort((first, second) =>
    compareAscending(first.occurrence.dueDate, second.occurrence.dueDate),
  );
}

/** Builds the rows of the Today screen for one date: overdue (on today only), then due, then done. */
export function buildAgenda(records: GroupRecords, options: AgendaOptions): Agenda {
  const { date, today, timezone, filter, expandedKeys } = options;
  const listUnsettled = (task: AgendaTask): ListedTask => ({
    task,
    animals: listUnsettledAnimals(task, records, options),
  });
  const hasAnimals = ({ animals }: ListedTask): boolean => animals.length > 0;

  const overdue = filterTasks(date === today ? listEarlierTasks(records, today) : [], filter)
    .map(listUnsettled)
    .filter(hasAnimals);
  const dayTasks = filterTasks(
    [...listCompletedHealthTasks(records, date, timezone), ...listDayTasks(records, date)],
    filter,
  );
  const unsettled = dayTasks.map(listUnsettled);
  const due = unsettled.filter(hasAnimals);
  const done = unsettled
    .filter(({ task, animals }) => animals.length < task.animals.length)
    .map(({ task, animals }) => {
      const unsettledAnimals = new Set(animals);
      return { task, animals: task.animals.filter((animal) => !unsettledAnimals.has(animal)) };
    });

  const context = { records, expandedKeys };
  const rows = [
    ...addSectionRow('overdue', countListedOpenItems(overdue), buildOverdueRows(overdue, context)),
    ...addSectionRow(
      'due',
      countListedOpenItems(due),
      due.flatMap((listedTask) => buildTaskRows(listedTask, 'due', context)),
    ),
    ...addSectionRow(
      'done',
      sumBy(done, ({ animals }) => animals.length),
      done.flatMap((listedTask) => buildTaskRows(listedTask, 'done', context)),
    ),
  ];
  return {
    rows,
    dayTasks,
    overdueTasks: overdue.map(({ task }) => task).filter((task) => task.openAnimals.length > 0),
  };
}
