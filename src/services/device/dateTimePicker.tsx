import NativeDateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ComponentType, ReactNode } from 'react';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateString } from '@domain/dates';
import { PALETTE } from '@/constants';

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

// Noon keeps the calendar date stable across daylight saving changes.
const toLocalNoon = (date: DateString): Date => dayjs(`${date}T12:00`).toDate();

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
      value={mode === 'date' ? toLocalNoon(value) : dayjs(`2000-01-15T${value}`).toDate()}
      minimumDate={minimumDate ? dayjs(minimumDate).toDate() : undefined}
      maximumDate={maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined}
      display={Platform.OS === 'ios' ? inlineDisplay : 'default'}
      accentColor={PALETTE.action}
      themeVariant="light"
      style={styles.picker}
      onValueChange={(_event, date) => onChange(dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'))}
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
