import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { StyledText } from '@/components/common/StyledText';
import { Sheet } from '@/components/modal/Sheet';
import { FONTS, METRICS, PALETTE, RADII, SPACE } from '@/constants';

import type { FieldFrameProps } from './FieldFrame';
import { ValueField } from './ValueField';

export type PickerOption<Value> = { value: Value; label: string; description?: string };

type PickerFieldProps<Value> = FieldFrameProps & {
  options: readonly PickerOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
  leading?: ReactNode;
};

export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}: PickerFieldProps<Value>): ReactNode {
  const selectedOption = options.find((option) => option.value === value);
  // Null while the sheet is closed. The iOS wheel shows its first item without reporting it, so a draft always starts from a listed option.
  const [draftOption, setDraftOption] = useState<PickerOption<Value> | null>(null);

  function confirmOption(option: PickerOption<Value>): void {
    setDraftOption(null);
    onChange(option.value);
  }

  return (
    <>
      <ValueField
        {...fieldProps}
        hasChevron
        text={selectedOption?.label ?? placeholder}
        isPlaceholder={!selectedOption}
        onPress={() => setDraftOption(selectedOption ?? options[0] ?? null)}
      />
      {draftOption && (
        <Sheet
          title={fieldProps.label}
          onClose={() => setDraftOption(null)}
          footer={<Button label="Done" onPress={() => confirmOption(draftOption)} />}
        >
          <View style={styles.pickerBox}>
            <Picker
              accessibilityLabel={fieldProps.label}
              prompt={fieldProps.label}
              selectedValue={draftOption.value}
              onValueChange={(_value, index) => setDraftOption(options[index] ?? draftOption)}
              style={Platform.OS === 'ios' ? undefined : styles.dropdown}
              itemStyle={styles.wheelItem}
            >
              {options.map((option) => (
                <Picker.Item key={option.value} value={option.value} label={option.label} />
              ))}
            </Picker>
          </View>
          {draftOption.description ? (
            <StyledText color="textSecondary">{draftOption.description}</StyledText>
          ) : null}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pickerBox: { paddingHorizontal: SPACE.md, borderRadius: RADII.input, backgroundColor: PALETTE.page },
  dropdown: {
    minHeight: METRICS.input,
    borderWidth: 0,
    backgroundColor: PALETTE.transparent,
    color: PALETTE.text,
    fontFamily: FONTS.medium,
    fontSize: 15,
  },
  wheelItem: { color: PALETTE.text, fontFamily: FONTS.medium },
});
