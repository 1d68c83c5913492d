import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useController, useWatch } from 'react-hook-form';

import { addDays } from '@domain/dates';
import { SHIFT_LIMITS } from '@domain/shifts';
import { CardList } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Stepper } from '@/components/form/Stepper';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useLocalDay } from '@/services/device/ClockContext';
import { formatDate, formatLongWeekday } from '@/utils/dateFormat';

import type { ShiftFormValues } from '../services/shiftForm';
import { isValidWeekCount, MIN_REPEAT_WEEK_COUNT } from '../services/shiftForm';

export function RepeatFields({ control }: { control: Control<ShiftFormValues> }): ReactNode {
  const { today } = useLocalDay();
  const date = useWatch({ control, name: 'date' });
  const { value: isRepeated, onChange: setIsRepeated } = useController({ control, name: 'isRepeated' }).field;
  const {
    field: { value: weekCount, onChange: setWeekCount },
    fieldState: { error },
  } = useController({ control, name: 'weekCount' });
  const lastDate = isValidWeekCount(weekCount) ? addDays(date, (Number(weekCount) - 1) * 7) : undefined;

  return (
    <>
      <CardList>
        <SwitchRow
          title="Repeat weekly"
          subtitle={`Every ${formatLongWeekday(date)} at the same time`}
          leading={<Icon name="repeat" color="action" />}
          isOn={isRepeated}
          onChange={setIsRepeated}
        />
      </CardList>
      {isRepeated && (
        <Stepper
          label="Number of weeks"
          minimum={MIN_REPEAT_WEEK_COUNT}
          maximum={SHIFT_LIMITS.weekCount}
          value={weekCount}
          hint={
            lastDate &&
            `From ${formatDate(date, today)} to ${formatDate(lastDate, today)}. Each shift can then be changed on its own.`
          }
          error={error?.message}
          onChange={setWeekCount}
        />
      )}
    </>
  );
}
