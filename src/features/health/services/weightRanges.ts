import { addMonths } from '@domain/dates';
import type { WeightEntry } from '@domain/weightChart';

const MONTH_COUNTS_BY_RANGE = { '1 month': 1, '3 months': 3, '1 year': 12, All: null } as const;

export type WeightRange = keyof typeof MONTH_COUNTS_BY_RANGE;

/** `weights` are oldest first. A range counts back from the latest, so that it is never empty. */
export function filterByRange(weights: WeightEntry[], range: WeightRange): WeightEntry[] {
  const monthCount = MONTH_COUNTS_BY_RANGE[range];
  const latestWeight = weights.at(-1);
  if (!monthCount || !latestWeight) return weights;
  const startDate = addMonths(latestWeight.date, -monthCount);
  return weights.filter(({ date }) => date >= startDate);
}

/** Leaves out the ranges that would show the same as "All". */
export function listRangeOptions(
  weights: WeightEntry[],
  selectedRange: WeightRange,
): { value: WeightRange; label: string }[] {
  return (Object.keys(MONTH_COUNTS_BY_RANGE) as WeightRange[])
    .filter(
      (range) =>
        range === 'All' || range === selectedRange || filterByRange(weights, range).length < weights.length,
    )
    .map((range) => ({ value: range, label: range }));
}
