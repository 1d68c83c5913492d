import { createHash } from 'node:crypto';

import { groupBy } from '../../domain/collections.ts';
import type { DateString } from '../../domain/dates.ts';
import { addDays, listDates } from '../../domain/dates.ts';
import type { HealthDueItem } from '../../domain/dueItems.ts';
import { listHealthDueItems } from '../../domain/dueItems.ts';
import type { GroupRecords } from '../../domain/groupRecords.ts';
import { PREVIEW_WINDOW_DAYS } from '../../domain/limits.ts';
import { summarizeNames } from '../../domain/nameSummary.ts';
import type { Animal, Shift } from '../../domain/records/index.ts';
import type { ScheduledTask } from '../../domain/schedule.ts';
import { listScheduledTasks } from '../../domain/schedule.ts';
import { getShiftTitle } from '../../domain/shifts.ts';
import { compareNames } from '../../domain/text.ts';
import { toInstant } from '../../domain/timezones.ts';

const ROUTINE_DURATION_MS = 15 * 60_000;
const SUMMARY_NAME_COUNT = 3;
const DESCRIPTION_NAME_COUNT = 25;

export type FeedSource = {
  groupId: string;
  groupName: string;
  records: GroupRecords;
  today: DateString;
  timezone: string;
};

export type FeedEvent = {
  id: string;
  summary: string;
  description: string;
  start: Date;
  end: Date;
  isAllDay?: boolean;
  /** Whether the event blocks the subscriber's time. */
  isBusy?: boolean;
};

export function getAllDayRange(date: DateString): Pick<FeedEvent, 'start' | 'end' | 'isAllDay'> {
  return { start: new Date(date), end: new Date(addDays(date, 1)), isAllDay: true };
}

/** Omits instructions and doses: a calendar refreshes hours late, and would show an outdated dose. */
function describeCare(title: string, animals: readonly Animal[]): Pick<FeedEvent, 'summary' | 'description'> {
  const animalLabel =
    animals.length > SUMMARY_NAME_COUNT
      ? `${animals.length} animals`
      : summarizeNames(animals, (animal) => animal.name, SUMMARY_NAME_COUNT);
  return {
    summary: `${title}: ${animalLabel}`,
    description: `For ${summarizeNames(animals, (animal) => animal.name, DESCRIPTION_NAME_COUNT)}.`,
  };
}

function buildRoutineEvent(task: ScheduledTask, timezone: string): FeedEvent {
  const start = toInstant(task.dueDate, task.timeSlot.timeOfDay, timezone);
  return {
    id: task.key.replaceAll('/', '_'),
    ...describeCare(task.revision.title, task.animals),
    start,
    end: new Date(start.getTime() + ROUTINE_DURATION_MS),
  };
}

/** One event per title, so that a herd's booster does not fill the calendar. */
function listHealthEvents(items: HealthDueItem[], date: DateString, groupId: string): FeedEvent[] {
  const itemsByTitle = groupBy(items, ({ entry }) => entry.title.toLowerCase());
  return [...itemsByTitle]
    .sort(([firstTitle], [secondTitle]) => compareNames(firstTitle, secondTitle))
    .map(([normalizedTitle, titleItems]) => {
      const titleHash = createHash('sha256').update(normalizedTitle).digest('hex').slice(0, 16);
      const animals = titleItems
        .map(({ animal }) => animal)
        .sort((first, second) => compareNames(first.name, second.name));
      return {
        id: `${groupId}_${titleHash}_${date}`,
        ...describeCare(`${titleItems[0]?.entry.title} due`, animals),
        ...getAllDayRange(date),
      };
    });
}

function buildShiftEvent(shift: Shift, groupName: string): FeedEvent {
  return {
    id: shift.id,
    summary: `${getShiftTitle(shift)} at ${groupName}`,
    description: "You're signed up for this shift.",
    start: new Date(shift.start),
    end: new Date(shift.end),
    isBusy: true,
  };
}

/** Yields events by priority, for a reader that stops at a size limit: shifts, health due dates, routines. */
export function* generateFeedEvents(source: FeedSource): Generator<FeedEvent> {
  const { groupId, groupName, records, today, timezone } = source;
  const dates = listDates(today, addDays(today, PREVIEW_WINDOW_DAYS));
  const windowEnd = toInstant(addDays(today, PREVIEW_WINDOW_DAYS + 1), '00:00', timezone).toISOString();
  for (const shift of records.shifts.values()) {
    if (shift.start < windowEnd) yield buildShiftEvent(shift, groupName);
  }

  const healthItemsByDate = groupBy(listHealthDueItems(records), (item) => item.dueDate);
  for (const date of dates) yield* listHealthEvents(healthItemsByDate.get(date) ?? [], date, groupId);

  for (const date of dates) {
    for (const task of listScheduledTasks(records, date)) yield buildRoutineEvent(task, timezone);
  }
}
