import { z } from 'zod';

import type { DateString, TimeOfDay } from '@domain/dates';
import { addDays, toMinuteOfDay } from '@domain/dates';
import { LIMITS } from '@domain/limits';
import type { Shift } from '@domain/records';
import { SHIFT_LIMITS } from '@domain/shifts';
import { checklistFormSchema } from '@/components/form/ChecklistEditor';
import type { LocalDay } from '@/services/device/ClockContext';
import { toDeviceInstant } from '@/utils/deviceTime';
import { createTextSchema } from '@/utils/formSchemas';

import { getLocalPeriod } from './shiftLabels';

export const MIN_REPEAT_WEEK_COUNT = 2;

type LocalPeriodValues = { date: DateString; startTime: TimeOfDay; endTime: TimeOfDay };

const fieldsSchema = z.object({
  title: createTextSchema(LIMITS.titleLength),
  date: z.string(),
  startTime: z.string(),
  endTime: z.string(),
  slotsNeeded: z.string(),
  isRepeated: z.boolean(),
  weekCount: z.string(),
  checklist: checklistFormSchema,
  notes: createTextSchema(LIMITS.noteLength),
});

export type ShiftFormValues = z.input<typeof fieldsSchema>;

/** An end time before the start time is on the next day. */
export function toPeriod(
  { date, startTime, endTime }: LocalPeriodValues,
  timezone: string,
): Pick<Shift, 'start' | 'end'> {
  const endDate = endTime < startTime ? addDays(date, 1) : date;
  return {
    start: toDeviceInstant(date, startTime, timezone).toISOString(),
    end: toDeviceInstant(endDate, endTime, timezone).toISOString(),
  };
}

function isIntegerBetween(text: string, minimum: number, maximum: number): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) >= minimum && Number(text) <= maximum;
}

export function isValidWeekCount(text: string): boolean {
  return isIntegerBetween(text, MIN_REPEAT_WEEK_COUNT, SHIFT_LIMITS.weekCount);
}

export function createShiftFormSchema(timezone: string, filledCount: number): typeof fieldsSchema {
  return fieldsSchema.superRefine((values, context) => {
    const addError = (field: keyof ShiftFormValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const { start, end } = toPeriod(values, timezone);
    if (end <= start) addError('endTime', 'Choose an end time after the start.');
    if (!isIntegerBetween(values.slotsNeeded, 1, SHIFT_LIMITS.slotCount)) {
      addError('slotsNeeded', `Enter a number from 1 to ${SHIFT_LIMITS.slotCount}.`);
    } else if (Number(values.slotsNeeded) < filledCount) {
      addError('slotsNeeded', `${filledCount} people have signed up. Take someone off the shift first.`);
    }
    if (values.isRepeated && !isValidWeekCount(values.weekCount)) {
      addError('weekCount', `Enter a number from ${MIN_REPEAT_WEEK_COUNT} to ${SHIFT_LIMITS.weekCount}.`);
    }
  });
}

export function toShiftFields(values: ShiftFormValues, timezone: string): Omit<Shift, 'id' | 'cancelledAt'> {
  const { title, slotsNeeded, checklist, notes } = values;
  return {
    title: title || null,
    ...toPeriod(values, timezone),
    slotsNeeded: Number(slotsNeeded),
    checklist,
    notes,
  };
}

export function getBlankFormValues(date: DateString): ShiftFormValues {
  return {
    title: '',
    date,
    startTime: '09:00',
    endTime: '11:00',
    slotsNeeded: '2',
    isRepeated: false,
    weekCount: '4',
    checklist: [],
    notes: '',
  };
}

export function toFormValues(shift: Shift, localDay: LocalDay): ShiftFormValues {
  const { start, end } = getLocalPeriod(shift, localDay);
  return {
    ...getBlankFormValues(start.date),
    title: shift.title ?? '',
    startTime: start.timeOfDay,
    endTime: end.timeOfDay,
    slotsNeeded: String(shift.slotsNeeded),
    checklist: shift.checklist,
    notes: shift.notes,
  };
}

/** The copy falls on the shift's weekday, in the first later week that is not in the past. */
export function toCopyFormValues(shift: Shift, localDay: LocalDay): ShiftFormValues {
  const values = toFormValues(shift, localDay);
  let date = addDays(values.date, 7);
  while (date < localDay.today) date = addDays(date, 7);
  return { ...values, date };
}

/** Returns the end time that keeps the shift's length when it starts at `newStartTime`. */
export function getMovedEndTime(
  { startTime, endTime }: LocalPeriodValues,
  newStartTime: TimeOfDay,
): TimeOfDay {
  const minuteOffset = toMinuteOfDay(endTime) + toMinuteOfDay(newStartTime) - toMinuteOfDay(startTime);
  return new Date(minuteOffset * 60_000).toISOString().slice(11, 16);
}
