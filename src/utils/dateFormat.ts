import { getCalendars, getLocales } from 'expo-localization';

import type { DateString, TimeOfDay } from '@domain/dates';
import { addDays, countDaysBetween, getWeekday, listDates } from '@domain/dates';

const locale = getLocales()[0]?.languageTag;
const calendar = getCalendars()[0];
const REFERENCE_SUNDAY = '2023-01-01';

/** 0 (Sunday) to 6, from the device's settings. */
const FIRST_WEEKDAY = (calendar?.firstWeekday ?? 2) - 1;

/** Formats calendar dates as UTC, so that no time zone can shift them. Results are cached because `Intl` is slow on Hermes. */
export function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: DateString) => string {
  const textsByDate = new Map<string, string>();
  let formatter: Intl.DateTimeFormat | undefined;
  return (date) => {
    formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    const text = textsByDate.get(date) ?? formatter.format(new Date(date));
    textsByDate.set(date, text);
    return text;
  };
}

const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'short' });
const formatDayWithWeekday = createDateFormatter({ weekday: 'short', day: 'numeric', month: 'short' });
const uses24HourClock =
  calendar?.uses24hourClock ??
  createDateFormatter({ hour: 'numeric' })(`${REFERENCE_SUNDAY}T13:00:00Z`).includes('13');
const formatClock = createDateFormatter({
  hour: uses24HourClock ? '2-digit' : 'numeric',
  minute: '2-digit',
  hourCycle: uses24HourClock ? 'h23' : 'h12',
});

/** "9 Jan 2026" */
export const formatFullDate = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
/** "Thursday 14 January" */
export const formatLongDay = createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' });
/** "January 2027" */
export const formatMonthAndYear = createDateFormatter({ month: 'long', year: 'numeric' });
/** "Thu" */
export const formatShortWeekday = createDateFormatter({ weekday: 'short' });
/** "Thursday" */
export const formatLongWeekday = createDateFormatter({ weekday: 'long' });

const isSameYear = (date: DateString, today: DateString): boolean => date.slice(0, 4) === today.slice(0, 4);

/** "13 Jan", with the year when it is not the current one. */
export function formatDate(date: DateString, today: DateString): string {
  return isSameYear(date, today) ? formatDayAndMonth(date) : formatFullDate(date);
}

/** "today", "yesterday", "tomorrow", "Fri 15 Jan", or the full date when far away. */
export function formatRelativeDay(date: DateString, today: DateString): string {
  const dayOffset = countDaysBetween(today, date);
  const relativeName = ['yesterday', 'today', 'tomorrow'][dayOffset + 1];
  if (relativeName) return relativeName;
  return isSameYear(date, today) || Math.abs(dayOffset) <= 60
    ? formatDayWithWeekday(date)
    : formatFullDate(date);
}

export function formatTime(timeOfDay: TimeOfDay): string {
  return formatClock(`${REFERENCE_SUNDAY}T${timeOfDay}:00Z`);
}

/** Returns a date that falls on `weekday`, for the weekday formatters. */
export function getWeekdayDate(weekday: number): DateString {
  return addDays(REFERENCE_SUNDAY, weekday);
}

/** The seven weekday numbers, starting with the device's first day of the week. */
export function listWeekdays(): number[] {
  return Array.from({ length: 7 }, (_, offset) => (FIRST_WEEKDAY + offset) % 7);
}

/** The seven dates of the week that contains `date`. */
export function listWeekDates(date: DateString): DateString[] {
  const firstDate = addDays(date, -listWeekdays().indexOf(getWeekday(date)));
  return listDates(firstDate, addDays(firstDate, 6));
}
