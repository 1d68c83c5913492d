import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Recurrence } from '@domain/records';
import { RECURRENCES } from '@domain/records';
import { listNextDates } from '@domain/recurrence';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { DateField } from '@/components/form/DateField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { PickerField } from '@/components/form/PickerField';
import { Stepper } from '@/components/form/Stepper';
import { SPACE } from '@/constants';
import { useLocalDay } from '@/services/device/ClockContext';

import type { RoutineFormValues } from '../services/routineForm';
import { getMaximumIntervalCount, toNewRoutineSettings } from '../services/routineForm';
import { TimeSlotsField } from './TimeSlotsField';
import { WeekdaysField } from './WeekdaysField';

const RECURRENCE_LABELS: Record<Recurrence, string> = {
  daily: 'Daily',
  weekly: 'Weekly',
  everyNDays: 'Every…',
  monthly: 'Monthly',
};
const INTERVAL_UNIT_OPTIONS = [
  { value: 'days', label: 'Days' },
  { value: 'weeks', label: 'Weeks' },
] as const;

type RecurrenceCardProps = { form: UseFormReturn<RoutineFormValues>; canChooseNextDate: boolean };

export function RecurrenceCard({
  form: { control, setValues, getValues, trigger },
  canChooseNextDate,
}: RecurrenceCardProps): ReactNode {
  const { today } = useLocalDay();
  const values = { ...getValues(), ...useWatch({ control }) } as RoutineFormValues;
  const { errors, isSubmitted } = useFormState({ control });

  function changeValues(changes: Partial<RoutineFormValues>): void {
    setValues(changes, { shouldDirty: true });
    // One field can resolve another's error, such as the unit and the count.
    if (isSubmitted) void trigger();
  }

  const usesAnchor = values.recurrence === 'everyNDays' || values.recurrence === 'monthly';
  const [nextDate = null] = listNextDates(
    { ...toNewRoutineSettings(values), endDate: null },
    values.startDate,
    today,
    1,
  );

  return (
    <Card style={styles.card}>
      <FieldFrame label="Repeats">
        <ChipGroup layout="fill">
          {RECURRENCES.map((recurrence) => (
            <Chip
              key={recurrence}
              label={RECURRENCE_LABELS[recurrence]}
              isSelected={recurrence === values.recurrence}
              onPress={() => changeValues({ recurrence })}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      {values.recurrence === 'weekly' && (
        <WeekdaysField
          weekdays={values.weekdays}
          onChange={(weekdays) => changeValues({ weekdays })}
          error={errors.weekdays?.message}
        />
      )}
      {values.recurrence === 'everyNDays' && (
        <View style={styles.interval}>
          <Stepper
            label={`Number of ${values.intervalUnit}`}
            minimum={1}
            maximum={getMaximumIntervalCount(values.intervalUnit)}
            value={values.intervalCount}
            onChange={(text) => changeValues({ intervalCount: text })}
            error={errors.intervalCount?.message}
            style={styles.count}
          />
          <PickerField
            label="Counted in"
            options={INTERVAL_UNIT_OPTIONS}
            value={values.intervalUnit}
            onChange={(intervalUnit) => changeValues({ intervalUnit })}
            style={styles.unit}
          />
        </View>
      )}
      {usesAnchor && canChooseNextDate && (
        <DateField
          label="Next date"
          value={nextDate}
          minimumDate={today}
          onChange={(date) => changeValues({ anchorDate: date })}
        />
      )}
      <TimeSlotsField
        timeSlots={values.timeSlots}
        onChange={(timeSlots) => changeValues({ timeSlots })}
        error={errors.timeSlots?.message}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  interval: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  count: { flexGrow: 3, flexBasis: 180 },
  unit: { flexGrow: 2, flexBasis: 'auto', minWidth: 116 },
});
