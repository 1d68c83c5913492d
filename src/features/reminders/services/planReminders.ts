import type { DateString, LocalTime, TimeOfDay, Timestamp } from '@domain/dates';
import { addDays, listDates } from '@domain/dates';
import { PREVIEW_WINDOW_DAYS } from '@domain/limits';
import type { LocalNotification } from '@/services/device/notifications';
import { toDeviceInstant, toDeviceLocalTime } from '@/utils/deviceTime';

import type { CareReminder, ReminderGroup } from './careReminders';
import {
  buildMorningReminder,
  createMorningSource,
  listMorningDates,
  listRoutineReminders,
} from './careReminders';

/** iOS keeps 64 pending notifications and drops the rest. */
const MAX_PENDING_COUNT = 60;
// These two shares come first, and leave at least 10 for routine reminders.
const PRIORITY_MORNING_DAY_COUNT = 30;
const PRIORITY_PUSH_COUNT = 20;

type PlanInput = {
  groups: ReminderGroup[];
  /** Null when the morning reminder is off. */
  morningTime: TimeOfDay | null;
  /** The routines that remind at their own times. */
  routineIds: readonly string[];
  /** Earliest first. */
  pushNotifications: LocalNotification[];
  pendingIds: ReadonlySet<string>;
  now: Date;
  timezone: string;
  formatTime: (timeOfDay: TimeOfDay) => string;
};

const timestampsByLocalTime = new Map<string, Timestamp>();

/** Results are cached because `Intl` is slow on Hermes and the plan is rebuilt after every write. */
function toTimestamp({ date, timeOfDay }: LocalTime, timezone: string): Timestamp {
  const cacheKey = `${date} ${timeOfDay} ${timezone}`;
  const timestamp =
    timestampsByLocalTime.get(cacheKey) ?? toDeviceInstant(date, timeOfDay, timezone).toISOString();
  timestampsByLocalTime.set(cacheKey, timestamp);
  return timestamp;
}

/** Android can deliver hours late, so an elapsed notification that is still pending stays in the plan. */
function isDeliverable({ id, deliverAt }: LocalNotification, { now, pendingIds }: PlanInput): boolean {
  return new Date(deliverAt) > now || pendingIds.has(id);
}

/** Yields notifications by priority. It is lazy, so dates beyond the limit cost nothing. */
function* generateCandidates(input: PlanInput): Generator<LocalNotification> {
  const { groups, morningTime, routineIds, timezone, formatTime } = input;
  const localNow = toDeviceLocalTime(input.now, timezone);
  const today = localNow.date;
  const morningSources = groups.map((group) => createMorningSource(group, localNow));
  const morningDates = listMorningDates(groups, today);
  const pushNotifications = input.pushNotifications.filter((notification) =>
    isDeliverable(notification, input),
  );

  const toNotification = (reminder: CareReminder): LocalNotification => ({
    ...reminder,
    deliverAt: toTimestamp(reminder.localTime, timezone),
  });

  function* generateMorningReminders(dates: DateString[]): Generator<LocalNotification> {
    for (const date of dates) {
      const reminder = morningTime && buildMorningReminder(morningSources, { date, timeOfDay: morningTime });
      if (reminder) yield toNotification(reminder);
    }
  }

  yield* generateMorningReminders(morningDates.slice(0, PRIORITY_MORNING_DAY_COUNT));
  yield* pushNotifications.slice(0, PRIORITY_PUSH_COUNT);
  // From yesterday, whose last dose may still be pending after midnight.
  for (const date of listDates(addDays(today, -1), addDays(today, PREVIEW_WINDOW_DAYS)))
    yield* listRoutineReminders(groups, routineIds, date, formatTime).map(toNotification);
  yield* pushNotifications.slice(PRIORITY_PUSH_COUNT);
  yield* generateMorningReminders(morningDates.slice(PRIORITY_MORNING_DAY_COUNT));
}

/** Lists the notifications that the phone should have pending. Equal input gives equal IDs. */
export function planReminders(input: PlanInput): LocalNotification[] {
  const plan: LocalNotification[] = [];
  for (const notification of generateCandidates(input)) {
    if (isDeliverable(notification, input)) plan.push(notification);
    if (plan.length === MAX_PENDING_COUNT) break;
  }
  return plan;
}
