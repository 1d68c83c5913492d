import { sumBy } from '@domain/collections';
import type { DateString, LocalTime, TimeOfDay } from '@domain/dates';
import { addDays, compareAscending, listDates } from '@domain/dates';
import type { RoutineTask } from '@domain/dueItems';
import {
  countOpenItems,
  listHealthDueItems,
  listOverdueRoutineTasks,
  listRoutineTasks,
} from '@domain/dueItems';
import type { GroupRecords } from '@domain/groupRecords';
import { OVERDUE_WINDOW_DAYS, PREVIEW_WINDOW_DAYS } from '@domain/limits';
import { summarizeNames } from '@domain/nameSummary';
import { getRoutinesById } from '@domain/schedule';
import { formatCount, joinDetails } from '@domain/text';
import type { LocalNotification } from '@/services/device/notifications';

const LISTED_NAME_COUNT = 3;
const MAX_INSTRUCTIONS_LENGTH = 120;

export type ReminderGroup = { groupId: string; groupName: string; records: GroupRecords };

/** A notification at a wall-clock time, which the planner converts to an instant. */
export type CareReminder = Omit<LocalNotification, 'deliverAt' | 'localTime'> & { localTime: LocalTime };

/** A group with the routine tasks that this phone has seen open after their time. */
type MorningSource = ReminderGroup & { lateTasks: RoutineTask[] };
type DueSummary = ReminderGroup & { itemCount: number; overdueCount: number; titles: string[] };

export function createMorningSource(group: ReminderGroup, now: LocalTime): MorningSource {
  const lateTasksOfToday = listRoutineTasks(group.records, now.date).filter(
    ({ timeSlot, openAnimals }) => timeSlot.timeOfDay < now.timeOfDay && openAnimals.length > 0,
  );
  return { ...group, lateTasks: [...listOverdueRoutineTasks(group.records, now.date), ...lateTasksOfToday] };
}

/** Routine items between now and `date` do not count as overdue, because other members may do them. */
function summarizeDueItems(source: MorningSource, date: DateString): DueSummary {
  const firstOverdueDate = addDays(date, -OVERDUE_WINDOW_DAYS);
  const overdueTasks = source.lateTasks.filter(
    ({ dueDate }) => dueDate >= firstOverdueDate && dueDate < date,
  );
  const dueTasks = listRoutineTasks(source.records, date).filter((task) => task.openAnimals.length > 0);
  const healthItems = listHealthDueItems(source.records).filter(({ dueDate }) => dueDate <= date);
  const tasks = [...dueTasks, ...overdueTasks];
  return {
    ...source,
    itemCount: countOpenItems(tasks) + healthItems.length,
    overdueCount: countOpenItems(overdueTasks) + healthItems.filter(({ dueDate }) => dueDate < date).length,
    titles: [
      ...new Set([
        ...healthItems.map(({ entry }) => entry.title),
        ...tasks.map(({ revision }) => revision.title),
      ]),
    ],
  };
}

/** Null when nothing is due or overdue on that date. A tap opens the first group with items. */
export function buildMorningReminder(sources: MorningSource[], localTime: LocalTime): CareReminder | null {
  const summaries = sources
    .map((source) => summarizeDueItems(source, localTime.date))
    .filter(({ itemCount }) => itemCount > 0);
  const [firstSummary] = summaries;
  if (!firstSummary) return null;
  const itemCount = sumBy(summaries, (summary) => summary.itemCount);
  const overdueCount = sumBy(summaries, (summary) => summary.overdueCount);
  const details =
    summaries.length > 1
      ? summaries.map((summary) => `${summary.groupName}: ${summary.itemCount}`)
      : [summarizeNames(firstSummary.titles, (title) => title, LISTED_NAME_COUNT)];
  return {
    id: `morning/${localTime.date}/${localTime.timeOfDay}`,
    title: `${formatCount(itemCount, 'care item')} due today`,
    body: joinDetails([...details, overdueCount > 0 && `${overdueCount} overdue`]),
    localTime,
    target: { groupId: firstSummary.groupId },
  };
}

/** Today, the preview window, and then each later health due date, in case the app stays closed for months. */
export function listMorningDates(groups: ReminderGroup[], today: DateString): DateString[] {
  const lastDate = addDays(today, PREVIEW_WINDOW_DAYS);
  const healthDueDates = groups.flatMap(({ records }) =>
    listHealthDueItems(records).map(({ dueDate }) => dueDate),
  );
  const laterDates = [...new Set(healthDueDates)].filter((date) => date > lastDate);
  return [...listDates(today, lastDate), ...laterDates.sort(compareAscending)];
}

function buildRoutineReminder(
  { key, revision, timeSlot, dueDate, openAnimals }: RoutineTask,
  groupId: string,
  formatTime: (timeOfDay: TimeOfDay) => string,
): CareReminder {
  // Cutting instructions short could change a dose, so long ones are left to the app.
  const instructions = revision.instructions.length <= MAX_INSTRUCTIONS_LENGTH && revision.instructions;
  return {
    id: `routine/${key}/${timeSlot.timeOfDay}`,
    title: `${revision.title} at ${formatTime(timeSlot.timeOfDay)}`,
    body: joinDetails([
      summarizeNames(openAnimals, (animal) => animal.name, LISTED_NAME_COUNT),
      instructions,
    ]),
    localTime: { date: dueDate, timeOfDay: timeSlot.timeOfDay },
    target: { groupId },
  };
}

/** The reminders of `routineIds` on one date, in time order, for the animals that are still open. */
export function listRoutineReminders(
  groups: ReminderGroup[],
  routineIds: readonly string[],
  date: DateString,
  formatTime: (timeOfDay: TimeOfDay) => string,
): CareReminder[] {
  return groups
    .filter(({ records }) => routineIds.some((routineId) => getRoutinesById(records).has(routineId)))
    .flatMap(({ groupId, records }) =>
      listRoutineTasks(records, date)
        .filter(
          ({ revision, openAnimals }) => routineIds.includes(revision.routineId) && openAnimals.length > 0,
        )
        .map((task) => buildRoutineReminder(task, groupId, formatTime)),
    )
    .sort((first, second) => compareAscending(first.localTime.timeOfDay, second.localTime.timeOfDay));
}

export function hasScheduledCare({ records }: ReminderGroup): boolean {
  return getRoutinesById(records).size > 0 || listHealthDueItems(records).length > 0;
}
