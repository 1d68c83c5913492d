import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useController } from 'react-hook-form';

import type { TimeOfDay } from '@domain/dates';
import { hasShiftEnded } from '@domain/shifts';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldFrame';
import { TimeField } from '@/components/form/TimeField';
import { useLocalDay } from '@/services/device/ClockContext';

import { useShiftContext } from '../hooks/useShiftContext';
import type { ShiftFormValues } from '../services/shiftForm';
import { getMovedEndTime, toPeriod } from '../services/shiftForm';

export function ShiftTimeFields({ control }: { control: Control<ShiftFormValues> }): ReactNode {
  const { timezone } = useLocalDay();
  const { now } = useShiftContext();
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
  const { value: startTime, onChange: setStartTime } = useController({ control, name: 'startTime' }).field;
  const {
    field: { value: endTime, onChange: setEndTime },
    fieldState: { error: endTimeError },
  } = useController({ control, name: 'endTime' });
  const localPeriod = { date, startTime, endTime };

  function moveStart(newStartTime: TimeOfDay): void {
    setStartTime(newStartTime);
    setEndTime(getMovedEndTime(localPeriod, newStartTime));
  }

  return (
    <>
      <DateField
        label="Date"
        value={date}
        hint={
          hasShiftEnded(toPeriod(localPeriod, timezone), now)
            ? 'This time has passed, so nobody can sign up.'
            : undefined
        }
        onChange={setDate}
      />
      <FieldRow>
        <TimeField label="Starts" value={startTime} onChange={moveStart} />
        <TimeField
          label="Ends"
          value={endTime}
          hint={endTime < startTime ? 'On the next day' : undefined}
          error={endTimeError?.message}
          onChange={setEndTime}
        />
      </FieldRow>
    </>
  );
}
