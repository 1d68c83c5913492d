import type { ReactNode } from 'react';
import { useState } from 'react';

import type { TimeOfDay } from '@domain/dates';
import { DateTimeSheet } from '@/components/modal/DateTimeSheet';
import { formatTime } from '@/utils/dateFormat';

import type { FieldFrameProps } from './FieldFrame';
import { ValueField } from './ValueField';

type TimeFieldProps = FieldFrameProps & { value: TimeOfDay; onChange: (timeOfDay: TimeOfDay) => void };

export function TimeField({ value, onChange, ...frameProps }: TimeFieldProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ValueField
        {...frameProps}
        icon="time-outline"
        text={formatTime(value)}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimeSheet
          mode="time"
          label={frameProps.label}
          value={value}
          onConfirm={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
