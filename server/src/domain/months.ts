import type { DateString } from './dates.ts';

/** A calendar month, `YYYY-MM`. Lexical order equals chronological order. */
export type MonthString = string;

export function getMonth(date: DateString): MonthString {
  return date.slice(0, 7);
}

export function getFirstDate(month: MonthString): DateString {
  return `${month}-01`;
}
