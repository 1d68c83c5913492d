import type { ReactNode } from 'react';

import { COLORS, FONTS, RADIUS, SPACING } from '@/constants';
import type { DateTimeInputProps, DateTimePicker } from '@/services/device/dateTimePicker';

const INPUT_STYLE = {
  padding: SPACING.lg,
  border: 'none',
  borderRadius: RADIUS.input,
  background: COLORS.page,
  color: COLORS.text,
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
