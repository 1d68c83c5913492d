import type { DateString } from '@domain/dates';
import { addDays, addMonths, countDaysBetween, countMonthsBetween } from '@domain/dates';
import type { HealthEntry, HealthEntryType } from '@domain/records';
import { formatCount } from '@domain/text';

export type DueInterval = { unit: 'day' | 'month'; count: number };

const createDayInterval = (count: number): DueInterval => ({ unit: 'day', count });
const createMonthInterval = (count: number): DueInterval => ({ unit: 'month', count });

const COMMON_INTERVALS: Record<HealthEntryType, DueInterval[]> = {
  vaccine: [createDayInterval(21), ...[6, 12, 36].map(createMonthInterval)],
  treatment: [createDayInterval(14), ...[1, 3, 6].map(createMonthInterval)],
  medication: [...[1, 7].map(createDayInterval), ...[1, 3].map(createMonthInterval)],
  vetVisit: [...[7, 14].map(createDayInterval), ...[6, 12].map(createMonthInterval)],
  weight: [],
};

export function addInterval(date: DateString, { unit, count }: DueInterval): DateString {
  return unit === 'month' ? addMonths(date, count) : addDays(date, count);
}

/** Whole months where they fit, so that a yearly booster keeps its date across a leap year. */
export function measureInterval({
  date,
  nextDueDate,
}: Pick<HealthEntry, 'date' | 'nextDueDate'>): DueInterval | null {
  if (!nextDueDate || nextDueDate <= date) return null;
  const monthCount = countMonthsBetween(date, nextDueDate);
  return addMonths(date, monthCount) === nextDueDate
    ? createMonthInterval(monthCount)
    : createDayInterval(countDaysBetween(date, nextDueDate));
}

/** "10 days", "3 weeks", "6 months" or "1 year". */
export function formatInterval({ unit, count }: DueInterval): string {
  if (unit === 'month')
    return count % 12 === 0 ? formatCount(count / 12, 'year') : formatCount(count, 'month');
  return count % 7 === 0 ? formatCount(count / 7, 'week') : formatCount(count, 'day');
}

/** The usual choices for `type`, after `previousInterval` when they do not include it. */
export function listQuickIntervals(
  type: HealthEntryType,
  previousInterval: DueInterval | null,
): DueInterval[] {
  const intervals = COMMON_INTERVALS[type];
  const isListed = intervals.some(
    ({ unit, count }) => unit === previousInterval?.unit && count === previousInterval.count,
  );
  return previousInterval && !isListed ? [previousInterval, ...intervals] : intervals;
}
