import type { DateString } from './dates.ts';
import {
  addDays,
  countDaysBetween,
  countDaysInMonth,
  getDayOfMonth,
  getLaterDate,
  getWeekday,
} from './dates.ts';
import { LIMITS } from './limits.ts';
import type { RoutineSettings } from './records/index.ts';

export type RecurrenceRule = Pick<
  RoutineSettings,
  'recurrence' | 'weekdays' | 'intervalDays' | 'anchorDate' | 'endDate' | 'active' | 'resumeDate'
>;

export function isPausedOn(rule: Pick<RecurrenceRule, 'active' | 'resumeDate'>, date: DateString): boolean {
  return !rule.active && (rule.resumeDate === null || date < rule.resumeDate);
}

function matchesRecurrence(rule: RecurrenceRule, anchorDate: DateString, date: DateString): boolean {
  switch (rule.recurrence) {
    case 'daily':
      return true;
    case 'weekly':
      return rule.weekdays.includes(getWeekday(date));
    case 'everyNDays':
      return date >= anchorDate && countDaysBetween(anchorDate, date) % (rule.intervalDays ?? 1) === 0;
    case 'monthly':
      return (
        date >= anchorDate &&
        getDayOfMonth(date) === Math.min(getDayOfMonth(anchorDate), countDaysInMonth(date))
      );
  }
}

export function isScheduledOn(rule: RecurrenceRule, startDate: DateString, date: DateString): boolean {
  const isWithinBounds = date >= startDate && (rule.endDate === null || date <= rule.endDate);
  return (
    isWithinBounds && !isPausedOn(rule, date) && matchesRecurrence(rule, rule.anchorDate ?? startDate, date)
  );
}

/** Lists up to `count` scheduled dates on or after `fromDate`. */
export function listNextDates(
  rule: RecurrenceRule,
  startDate: DateString,
  fromDate: DateString,
  count: number,
): DateString[] {
  if (!rule.active && rule.resumeDate === null) return [];
  const usesAnchor = rule.recurrence === 'everyNDays' || rule.recurrence === 'monthly';
  const firstDate = [startDate, usesAnchor ? rule.anchorDate : null, rule.active ? null : rule.resumeDate]
    .filter((date) => date !== null)
    .reduce(getLaterDate, fromDate);
  const lastDate = rule.endDate ?? addDays(firstDate, count * LIMITS.intervalDays);

  const dates: DateString[] = [];
  for (let date = firstDate; date <= lastDate && dates.length < count; date = addDays(date, 1)) {
    if (isScheduledOn(rule, startDate, date)) dates.push(date);
  }
  return dates;
}
