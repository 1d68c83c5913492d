import { groupBy, sumBy } from '@domain/collections';
import type { DateString } from '@domain/dates';
import { addDays, compareAscending, listDates } from '@domain/dates';
import { countOpenItems } from '@domain/dueItems';
import type { GroupRecords } from '@domain/groupRecords';
import { OVERDUE_WINDOW_DAYS } from '@domain/limits';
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

export type SectionName = 'overdue' | 'due' | 'done';

type RowBase = { key: string; section: SectionName };
export type SectionRow = RowBase & { type: 'section'; itemCount: number };
export type ItemRow = RowBase & {
  type: 'item';
  occurrence: Occurrence;
  animal: Animal;
  completion?: Completion;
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
  skippedCount: number;
  isExpanded: boolean;
};
/** Stands for the overdue days of one routine. `occurrence` is the oldest. */
export type BacklogRow = RowBase & {
  type: 'backlog';
  occurrence: Occurrence;
  animals: readonly Animal[];
  dayCount: number;
  itemCount: number;
  isExpanded: boolean;
};
export type AgendaRow = SectionRow | ItemRow | GroupRow | BacklogRow;

export type AgendaOptions = {
  date: DateString;
  today: DateString;
  timezone: string;
  filter: AgendaFilter;
  expandedKeys: ReadonlySet<string>;
  /** Routine completions as of a moment ago. A newer one leaves its row where it is, so that the list does not shift under a finger. */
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

function buildTaskRows(
  { task, animals }: ListedTask,
  section: SectionName,
  expandedKeys: ReadonlySet<string>,
): AgendaRow[] {
  const { occurrence, completionsByAnimalId, entriesByAnimalId } = task;
  const key = `${section}/${occurrence.key}`;
  const isGroup = (section === 'due' ? task.animals : animals).length > MAX_SEPARATE_ANIMALS;
  const isExpanded = expandedKeys.has(key);
  const itemRows = (isGroup && !isExpanded ? [] : animals).map((animal): ItemRow => {
    const state = {
      completion: completionsByAnimalId.get(animal.id),
      healthEntry: entriesByAnimalId?.get(animal.id),
    };
    return {
      type: 'item',
      key: `${key}/${animal.id}`,
      section,
      occurrence,
      animal,
      isInGroup: isGroup,
      ...state,
    };
  });
  if (!isGroup) return itemRows;

  const openAnimals = section === 'done' ? [] : task.openAnimals;
  const openHealthEntryIds = entriesByAnimalId
    ? openAnimals.flatMap(({ id }) => entriesByAnimalId.get(id)?.id ?? [])
    : [];
  const skippedCount =
    section === 'done'
      ? animals.filter(({ id }) => completionsByAnimalId.get(id)?.status === 'skipped').length
      : 0;
  const totalCount = task.animals.length;
  return [
    {
      type: 'group',
      key,
      section,
      occurrence,
      animals,
      openAnimals,
      openHealthEntryIds,
      totalCount,
      skippedCount,
      isExpanded,
    },
    ...itemRows,
  ];
}

function countListedOpenItems(listedTasks: ListedTask[]): number {
  return countOpenItems(listedTasks.map(({ task }) => task));
}

function getSeriesKey({ task: { occurrence } }: ListedTask): string {
  return occurrence.kind === 'routine' ? occurrence.revision.routineId : occurrence.key;
}

/** `listedTasks` are oldest first. A routine's backlog takes the position of its oldest task. */
function buildOverdueRows(listedTasks: ListedTask[], expandedKeys: ReadonlySet<string>): AgendaRow[] {
  const tasksBySeries = groupBy(listedTasks, getSeriesKey);
  return listedTasks.flatMap((listedTask): AgendaRow[] => {
    const series = tasksBySeries.get(getSeriesKey(listedTask)) ?? [];
    const dayCount = new Set(series.map(({ task }) => task.occurrence.dueDate)).size;
    if (dayCount <= MAX_SEPARATE_OVERDUE_DAYS) return buildTaskRows(listedTask, 'overdue', expandedKeys);
    if (listedTask !== series[0]) return [];

    const key = `backlog/${getSeriesKey(listedTask)}`;
    const isExpanded = expandedKeys.has(key);
    const itemCount = countListedOpenItems(series);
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
        itemCount,
        isExpanded,
      },
      ...(isExpanded
        ? series.flatMap((seriesTask) => buildTaskRows(seriesTask, 'overdue', expandedKeys))
        : []),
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
    .map(({ task, animals }) => {
      const unsettledAnimals = new Set(animals);
      return { task, animals: task.animals.filter((animal) => !unsettledAnimals.has(animal)) };
    })
    .filter(hasAnimals);

  const rows = [
    ...addSectionRow('overdue', countListedOpenItems(overdue), buildOverdueRows(overdue, expandedKeys)),
    ...addSectionRow(
      'due',
      countListedOpenItems(due),
      due.flatMap((listedTask) => buildTaskRows(listedTask, 'due', expandedKeys)),
    ),
    ...addSectionRow(
      'done',
      sumBy(done, ({ animals }) => animals.length),
      done.flatMap((listedTask) => buildTaskRows(listedTask, 'done', expandedKeys)),
    ),
  ];
  return {
    rows,
    dayTasks,
    overdueTasks: overdue.map(({ task }) => task).filter((task) => task.openAnimals.length > 0),
  };
}
