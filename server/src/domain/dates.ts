import dayjs from 'dayjs';

/** A calendar date, `YYYY-MM-DD`. Lexical order equals chronological order. */
export type DateString = string;
/** A wall-clock time, `HH:mm`. */
export type TimeOfDay = string;
/** An instant in ISO 8601 format, in UTC. */
export type Timestamp = string;
export type LocalTime = { date: DateString; timeOfDay: TimeOfDay };

export const MILLISECONDS_PER_DAY = 86_400_000;
const DATE_FORMAT = 'YYYY-MM-DD';

export function addDays(date: DateString, dayCount: number): DateString {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Clamps to the end of the month, so always count from the original date. */
export function addMonths(date: DateString, monthCount: number): DateString {
  return dayjs(date).add(monthCount, 'month').format(DATE_FORMAT);
}

export function countDaysBetween(startDate: DateString, endDate: DateString): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function countMonthsBetween(startDate: DateString, endDate: DateString): number {
  return dayjs(endDate).diff(startDate, 'month');
}

/** Returns 0 (Sunday) to 6 (Saturday). */
export function getWeekday(date: DateString): number {
  return new Date(date).getUTCDay();
}

export function getDayOfMonth(date: DateString): number {
  return Number(date.slice(8));
}

export function countDaysInMonth(date: DateString): number {
  return dayjs(date).daysInMonth();
}

/** Both bounds are inclusive. */
export function listDates(firstDate: DateString, lastDate: DateString): DateString[] {
  const dayCount = Math.max(0, countDaysBetween(firstDate, lastDate) + 1);
  return Array.from({ length: dayCount }, (_, offset) => addDays(firstDate, offset));
}

export function getLaterDate(firstDate: DateString, secondDate: DateString): DateString {
  return firstDate > secondDate ? firstDate : secondDate;
}

export function toMinuteOfDay(timeOfDay: TimeOfDay): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** Comparator for ASCII values such as dates, times and timestamps. */
export function compareAscending(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}
