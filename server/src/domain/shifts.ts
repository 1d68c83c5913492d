import { addDays } from './dates.ts';
import type { Attendance } from './records/index.ts';
import { toInstant, toLocalTime } from './timezones.ts';

export const MILLISECONDS_PER_HOUR = 3_600_000;
export const SHIFT_LIMITS = { slotCount: 50, weekCount: 12 } as const;
/** Hours before the start at which cancellation closes and the checklist opens. */
export const CUTOFF_HOURS = 2;

/** Database rows hold a `Date` where synced records hold a timestamp. */
type Instant = Date | string;
type ShiftPeriod = { start: Instant; end: Instant };
type SignupState = {
  cancelledAt: Instant | null;
  attendance: Attendance | null;
  submittedAt: Instant | null;
};

export type SignupStatus = 'signedUp' | 'cancelled' | 'attended' | 'noShow' | 'completed';

export function getShiftTitle({ title }: { title: string | null }): string {
  return title || 'Shift';
}

export function getSignupStatus({ cancelledAt, attendance, submittedAt }: SignupState): SignupStatus {
  if (cancelledAt) return 'cancelled';
  if (attendance === 'noShow') return 'noShow';
  if (submittedAt) return 'completed';
  return attendance ?? 'signedUp';
}

export function countFilledSlots(signups: readonly SignupState[]): number {
  return signups.filter((signup) => !['cancelled', 'noShow'].includes(getSignupStatus(signup))).length;
}

export function hasShiftStarted({ start }: ShiftPeriod, now: Date): boolean {
  return now >= new Date(start);
}

export function hasShiftEnded({ end }: ShiftPeriod, now: Date): boolean {
  return now >= new Date(end);
}

export function getCutoff({ start }: ShiftPeriod): Date {
  return new Date(new Date(start).getTime() - CUTOFF_HOURS * MILLISECONDS_PER_HOUR);
}

export function isPastCutoff(shift: ShiftPeriod, now: Date): boolean {
  return now > getCutoff(shift);
}

/** Returns `weekCount` periods, the given one first. Each keeps its wall-clock times in `timezone`. */
export function listWeeklyPeriods(
  firstPeriod: { start: Date; end: Date },
  weekCount: number,
  timezone: string,
): { start: Date; end: Date }[] {
  const durationMs = firstPeriod.end.getTime() - firstPeriod.start.getTime();
  const addWeeks = (instant: Date, weekIndex: number): Date => {
    const { date, timeOfDay } = toLocalTime(instant, timezone);
    return toInstant(addDays(date, weekIndex * 7), timeOfDay, timezone);
  };
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    if (weekIndex === 0) return firstPeriod;
    const start = addWeeks(firstPeriod.start, weekIndex);
    const end = addWeeks(firstPeriod.end, weekIndex);
    // A daylight saving gap can move the start to or past the end.
    return { start, end: end > start ? end : new Date(start.getTime() + durationMs) };
  });
}
