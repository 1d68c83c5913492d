import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ComponentType, ReactNode } from 'react';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateString, TimeOfDay } from '@domain/dates';
import { PALETTE } from '@/constants';
import { toDeviceInstant, toDeviceLocalTime } from '@/utils/deviceTime';

import { systemClock } from './clock';

export type DateTimeInputProps = {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string;
  minimumDate?: DateString;
  maximumDate?: DateString;
  onChange: (value: string) => void;
  onDismiss: () => void;
};

/** A `dialog` input opens when mounted and reports once. An `inline` input needs a surrounding sheet. */
export type DateTimePicker = { presentation: 'dialog' | 'inline'; Input: ComponentType<DateTimeInputProps> };

/** Any date without a daylight saving change. */
const TIME_PICKER_DATE = '2000-01-15';

// The native picker uses the system's time zone, while a `Date`'s local fields use the one that Hermes has cached.
function toPickerDate(date: DateString, timeOfDay: TimeOfDay): Date {
  return toDeviceInstant(date, timeOfDay, systemClock.getTimezone());
}

function readPickerDate(pickerDate: Date, mode: DateTimeInputProps['mode']): string {
  const { date, timeOfDay } = toDeviceLocalTime(pickerDate, systemClock.getTimezone());
  return mode === 'date' ? date : timeOfDay;
}

function NativeInput({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DateTimeInputProps): ReactNode {
  const inlineDisplay = mode === 'date' ? 'inline' : 'spinner';
  const picker = (
    <NativeDateTimePicker
      mode={mode}
      accessibilityLabel={label}
      value={mode === 'date' ? toPickerDate(value, '12:00') : toPickerDate(TIME_PICKER_DATE, value)}
      minimumDate={minimumDate ? toPickerDate(minimumDate, '00:00') : undefined}
      maximumDate={maximumDate ? toPickerDate(maximumDate, '23:59') : undefined}
      display={Platform.OS === 'ios' ? inlineDisplay : 'default'}
      accentColor={PALETTE.action}
      themeVariant="light"
      style={styles.picker}
      onValueChange={(_event, date) => onChange(readPickerDate(date, mode))}
      onDismiss={onDismiss}
    />
  );
  // The Android dialog reopens with its initial value whenever its props change.
  const [initialPicker] = useState(picker);
  return Platform.OS === 'android' ? initialPicker : picker;
}

export const nativeDateTimePicker: DateTimePicker = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Input: NativeInput,
};

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
