import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { SPACE } from '@/constants';

import type { FieldFrameProps } from './FieldFrame';
import { TextField } from './TextField';

/** `value` is the typed text, so that the form can report an empty or out-of-range number. */
type StepperProps = FieldFrameProps & {
  value: string;
  onChange: (value: string) => void;
  minimum: number;
  maximum: number;
};

export function Stepper({ value, onChange, minimum, maximum, ...frameProps }: StepperProps): ReactNode {
  const stepValue = (step: number): void =>
    onChange(String(Math.min(maximum, Math.max(minimum, (Number(value) || 0) + step))));
  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        icon="remove"
        color="action"
        label={`Decrease ${frameProps.label}`}
        isDisabled={Number(value) <= minimum}
        onPress={() => stepValue(-1)}
      />
      <IconButton
        icon="add"
        color="action"
        label={`Increase ${frameProps.label}`}
        isDisabled={Number(value) >= maximum}
        onPress={() => stepValue(1)}
      />
    </View>
  );
  return (
    <TextField
      {...frameProps}
      value={value}
      onChangeText={onChange}
      keyboardType="number-pad"
      selectTextOnFocus
      trailing={buttons}
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', paddingRight: SPACE.xs } });
