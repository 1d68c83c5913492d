import type { WeightUnit } from './records/index.ts';

export const WEIGHT_LIMITS_KG = { minimum: 0.001, maximum: 2_000 } as const;

const KILOGRAMS_PER_POUND = 0.45359237;

/** Not rounded, so that a value typed in pounds reads back unchanged. */
export function toKilograms(value: number, unit: WeightUnit): number {
  return unit === 'lb' ? value * KILOGRAMS_PER_POUND : value;
}

/** Rounded to three decimals. */
export function fromKilograms(weightKg: number, unit: WeightUnit): number {
  return Number((unit === 'lb' ? weightKg / KILOGRAMS_PER_POUND : weightKg).toFixed(3));
}

/** "31.4 kg", "850 g" or "69.23 lb". */
export function formatWeight(weightKg: number, unit: WeightUnit): string {
  if (unit === 'kg' && weightKg < 1) return `${Number((weightKg * 1000).toFixed(1))} g`;
  const value = fromKilograms(weightKg, unit);
  return `${value < 10 ? value : Number(value.toFixed(2))} ${unit}`;
}

/** Accepts a decimal point or a decimal comma. Returns null for anything but one plain number. */
export function parseWeight(text: string, unit: WeightUnit): number | null {
  const decimal = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(decimal) ? toKilograms(Number(decimal), unit) : null;
}

export function isWithinWeightLimits(weightKg: number): boolean {
  return weightKg >= WEIGHT_LIMITS_KG.minimum && weightKg <= WEIGHT_LIMITS_KG.maximum;
}
