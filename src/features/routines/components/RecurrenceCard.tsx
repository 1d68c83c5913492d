import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useFormState, useWatch } from 'react-hook-form';

import { LIMITS } from '@domain/limits';
import type { Recurrence } from '@domain/records';
import { listNextDates } from '@domain/recurrence';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { DateField } from '@/components/form/DateField';
import { PickerField } from '@/components/form/PickerField';
import { Stepper } from '@/components/form/Stepper';
import { useLocalDay } from '@/services/device/ClockContext';

import type { RoutineFormValues } from '../services/routineForm';
import { toRoutineSettings } from '../services/routineForm';
import { TimeSlotsField } from './TimeSlotsField';
import { WeekdaysField } from './WeekdaysField';

const RECURRENCE_OPTIONS: { value: Recurrence; label: string; shortLabel: string }[] = [
  { value: 'daily', label: 'Every day', shortLabel: 'Daily' },
  { value: 'weekly', label: 'On chosen days of the week', shortLabel: 'Weekly' },
  { value: 'everyNDays', label: 'Every few days or weeks', shortLabel: 'Every…' },
  { value: 'monthly', label: 'Once a month', shortLabel: 'Monthly' },
];

type RecurrenceCardProps = { form: UseFormReturn<RoutineFormValues>; canChooseNextDate: boolean };

export function RecurrenceCard({
  form: { control, setValue, getValues },
  canChooseNextDate,
}: RecurrenceCardProps): ReactNode {
  const { today } = useLocalDay();
  const values = { ...getValues(), ...useWatch({ control }) } as RoutineFormValues;
  const { errors, isSubmitted } = useFormState({ control });
  const options = { shouldDirty: true, shouldValidate: isSubmitted };
  const selectRecurrence = (recurrence: Recurrence): void => setValue('recurrence', recurrence, options);
  const usesAnchor = values.recurrence === 'everyNDays' || values.recurrence === 'monthly';
  const [nextDate = null] = listNextDates(
    { ...toRoutineSettings(values), endDate: null, active: true, resumeDate: null },
    values.startDate,
    today,
    1,
  );

  return (
    <Card>
      <PickerField
        label="Repeats"
        options={RECURRENCE_OPTIONS}
        value={values.recurrence}
        onChange={selectRecurrence}
      />
      <ChipGroup layout="fill">
        {RECURRENCE_OPTIONS.map(({ value, shortLabel }) => (
          <Chip
            key={value}
            label={shortLabel}
            isSelected={value === values.recurrence}
            onPress={() => selectRecurrence(value)}
          />
        ))}
      </ChipGroup>
      {values.recurrence === 'weekly' && (
        <WeekdaysField
          weekdays={values.weekdays}
          onChange={(weekdays) => setValue('weekdays', weekdays, options)}
          error={errors.weekdays?.message}
        />
      )}
      {values.recurrence === 'everyNDays' && (
        <Stepper
          label="Number of days"
          minimum={1}
          maximum={LIMITS.intervalDays}
          value={values.intervalDays}
          onChange={(text) => setValue('intervalDays', text, options)}
          error={errors.intervalDays?.message}
        />
      )}
      {usesAnchor && canChooseNextDate && (
        <DateField
          label="Next date"
          value={nextDate}
          minimumDate={today}
          onChange={(date) => setValue('anchorDate', date, options)}
        />
      )}
      <TimeSlotsField
        timeSlots={values.timeSlots}
        onChange={(timeSlots) => setValue('timeSlots', timeSlots, options)}
        error={errors.timeSlots?.message}
      />
    </Card>
  );
}
