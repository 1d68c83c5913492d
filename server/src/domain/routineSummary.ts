import type { DateString, TimeOfDay } from './dates.ts';
import { getDayOfMonth } from './dates.ts';
import type { RoutineSettings } from './records/index.ts';
import { joinWithAnd } from './text.ts';

export type SummaryFormat = {
  formatTime: (timeOfDay: TimeOfDay) => string;
  formatWeekday: (weekday: number) => string;
  /** The seven weekday numbers in display order. */
  weekdayOrder: number[];
};

type ScheduleSettings = Pick<
  RoutineSettings,
  'recurrence' | 'weekdays' | 'intervalDays' | 'anchorDate' | 'timeSlots'
>;

const ENGLISH_FORMAT: SummaryFormat = {
  formatTime: (timeOfDay) => timeOfDay,
  formatWeekday: (weekday) => ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'][weekday] ?? '',
  weekdayOrder: [1, 2, 3, 4, 5, 6, 0],
};

function formatOrdinal(dayOfMonth: number): string {
  const isTeen = dayOfMonth >= 11 && dayOfMonth <= 13;
  return `${dayOfMonth}${(isTeen ? undefined : ['th', 'st', 'nd', 'rd'][dayOfMonth % 10]) ?? 'th'}`;
}

function describeInterval(intervalDays: number): string {
  const [count, unit] = intervalDays % 7 === 0 ? [intervalDays / 7, 'week'] : [intervalDays, 'day'];
  return count === 1 ? `Every ${unit}` : `Every ${count} ${unit}s`;
}

function describeRecurrence(
  settings: ScheduleSettings,
  startDate: DateString,
  format: SummaryFormat,
): string {
  switch (settings.recurrence) {
    case 'daily':
      return 'Every day';
    case 'weekly':
      if (settings.weekdays.length === 7) return 'Every day';
      return joinWithAnd(
        format.weekdayOrder
          .filter((weekday) => settings.weekdays.includes(weekday))
          .map(format.formatWeekday),
      );
    case 'everyNDays':
      return describeInterval(settings.intervalDays ?? 1);
    case 'monthly': {
      const dayOfMonth = getDayOfMonth(settings.anchorDate ?? startDate);
      return `Monthly on the ${formatOrdinal(dayOfMonth)}${dayOfMonth > 28 ? ' (or the last day)' : ''}`;
    }
  }
}

/** "Mon, Wed and Fri at 08:00 and 18:00". */
export function describeSchedule(
  settings: ScheduleSettings,
  startDate: DateString,
  format = ENGLISH_FORMAT,
): string {
  const times = settings.timeSlots
    .map(({ timeOfDay }) => timeOfDay)
    .sort()
    .map(format.formatTime);
  return `${describeRecurrence(settings, startDate, format)} at ${joinWithAnd(times)}`;
}
