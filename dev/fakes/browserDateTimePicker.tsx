import type { ReactNode } from 'react';

import { FONTS, PALETTE, RADII, SPACE } from '@/constants';
import type { DateTimeInputProps, DateTimePicker } from '@/services/device/dateTimePicker';

const INPUT_STYLE = {
  padding: SPACE.lg,
  border: 'none',
  borderRadius: RADII.input,
  background: PALETTE.page,
  color: PALETTE.text,
  fontFamily: FONTS.medium,
  fontSize: 17,
};

function BrowserInput({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeInputProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      data-testid="date-time-input"
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      required
      style={INPUT_STYLE}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = { presentation: 'inline', Input: BrowserInput };
