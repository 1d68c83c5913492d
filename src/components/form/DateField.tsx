import type { ReactNode } from 'react';
import { useState } from 'react';

import type { DateString } from '@domain/dates';
import { capitalizeText } from '@domain/text';
import { DateTimeSheet } from '@/components/modal/DateTimeSheet';
import { useLocalDay } from '@/services/device/ClockContext';
import { formatRelativeDay } from '@/utils/dateFormat';

import type { FieldFrameProps } from './FieldFrame';
import { ValueField } from './ValueField';

type DateFieldProps = FieldFrameProps & {
  value: DateString | null;
  onChange: (date: DateString) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  placeholder?: string;
  minimumDate?: DateString;
  maximumDate?: DateString;
  isDisabled?: boolean;
};

export function DateField({
  value,
  onChange,
  onClear,
  placeholder = 'Not set',
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { today } = useLocalDay();
  const [isPicking, setIsPicking] = useState(false);
  const initialDate = value ?? (minimumDate && minimumDate > today ? minimumDate : today);
  return (
    <>
      <ValueField
        {...fieldProps}
        icon="calendar-outline"
        text={value ? capitalizeText(formatRelativeDay(value, today)) : placeholder}
        isPlaceholder={!value}
        onPress={() => setIsPicking(true)}
        onClear={value ? onClear : undefined}
      />
      {isPicking && (
        <DateTimeSheet
          mode="date"
          label={fieldProps.label}
          value={initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
