import type { DateString } from './dates.ts';
import { addDays, addMonths, compareAscending, countDaysBetween, countMonthsBetween } from './dates.ts';
import type { HealthEntry, WeightUnit } from './records/index.ts';
import { toKilograms } from './weights.ts';

const MAX_VALUE_STEP_COUNT = 3;
const MAX_DATE_TICK_COUNT = 5;
/** Keeps a negligible change from filling the whole height. */
const MIN_RELATIVE_SPAN = 0.04;
const DAY_STEPS = [1, 2, 7, 14];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 600, 1200];

export type WeightEntry = HealthEntry & { weightKg: number };
export type DateTickUnit = 'day' | 'month' | 'year';

/** `x` and `y` are fractions of the plot area: `x` runs from its left edge, `y` from its top edge. */
export type WeightChart = {
  points: { entry: WeightEntry; x: number; y: number }[];
  /** The unit of `valueTicks`. Kilograms become grams when every weight is under 1 kg. */
  axisUnit: WeightUnit | 'g';
  valueTicks: { value: number; y: number }[];
  /** The precision that the labels of `dateTicks` need. */
  dateTickUnit: DateTickUnit;
  dateTicks: { date: DateString; x: number }[];
};

/** Oldest first. */
export function listWeightEntries(entries: Iterable<HealthEntry>): WeightEntry[] {
  return [...entries]
    .filter((entry): entry is WeightEntry => entry.weightKg !== null)
    .sort(
      (first, second) =>
        compareAscending(first.date, second.date) || compareAscending(first.createdAt, second.createdAt),
    );
}

/** Multiples of 1, 2 or 5 times a power of ten that enclose all of `values`. */
function listValueTicks(values: number[]): number[] {
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  const padding = Math.max(0, maximum * MIN_RELATIVE_SPAN - (maximum - minimum)) / 2;
  const minimumStep = (maximum - minimum + 2 * padding) / MAX_VALUE_STEP_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minimumStep) ?? 10);
  const firstIndex = Math.floor((minimum - padding) / step);
  const lastIndex = Math.ceil((maximum + padding) / step);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) =>
    Number(((firstIndex + offset) * step).toPrecision(10)),
  );
}

/** Evenly spaced days for a short span, otherwise the first days of months or years. */
function listDateTicks(
  firstDate: DateString,
  lastDate: DateString,
): { unit: DateTickUnit; dates: DateString[] } {
  const listSteps = (getDate: (index: number) => DateString): DateString[] =>
    Array.from({ length: MAX_DATE_TICK_COUNT + 1 }, (_, index) => getDate(index)).filter(
      (date) => date >= firstDate && date <= lastDate,
    );
  const dayCount = countDaysBetween(firstDate, lastDate);
  const dayStep = DAY_STEPS.find((step) => dayCount < step * MAX_DATE_TICK_COUNT);
  if (dayStep) return { unit: 'day', dates: listSteps((index) => addDays(firstDate, index * dayStep)) };

  const monthCount = countMonthsBetween(firstDate, lastDate) + 1;
  const monthStep = MONTH_STEPS.find((step) => monthCount <= step * MAX_DATE_TICK_COUNT) ?? monthCount;
  const firstMonthIndex = Number(firstDate.slice(0, 4)) * 12 + Number(firstDate.slice(5, 7)) - 1;
  const alignedDate = addMonths(`${firstDate.slice(0, 7)}-01`, -(firstMonthIndex % monthStep));
  return {
    unit: monthStep < 12 ? 'month' : 'year',
    dates: listSteps((index) => addMonths(alignedDate, index * monthStep)),
  };
}

/** Lays out the weights among `entries` on a linear date axis. Returns null when there are none. */
export function buildWeightChart(entries: Iterable<HealthEntry>, unit: WeightUnit): WeightChart | null {
  const weights = listWeightEntries(entries);
  const firstDate = weights[0]?.date;
  const lastDate = weights.at(-1)?.date;
  if (!firstDate || !lastDate) return null;

  const axisUnit = unit === 'kg' && weights.every(({ weightKg }) => weightKg < 1) ? 'g' : unit;
  const kilogramsPerUnit = axisUnit === 'g' ? 0.001 : toKilograms(1, axisUnit);
  const getValue = ({ weightKg }: WeightEntry): number => weightKg / kilogramsPerUnit;
  const tickValues = listValueTicks(weights.map(getValue));
  const bottomValue = Math.min(...tickValues);
  const topValue = Math.max(...tickValues);
  const dayCount = countDaysBetween(firstDate, lastDate);
  const getX = (date: DateString): number =>
    dayCount === 0 ? 0.5 : countDaysBetween(firstDate, date) / dayCount;
  const getY = (value: number): number => (topValue - value) / (topValue - bottomValue);
  const dateTicks = listDateTicks(firstDate, lastDate);

  return {
    points: weights.map((entry) => ({ entry, x: getX(entry.date), y: getY(getValue(entry)) })),
    axisUnit,
    valueTicks: tickValues.map((value) => ({ value, y: getY(value) })),
    dateTickUnit: dateTicks.unit,
    dateTicks: dateTicks.dates.map((date) => ({ date, x: getX(date) })),
  };
}
