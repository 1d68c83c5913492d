import type { ReactNode, Ref } from 'react';
import { useState } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useController } from 'react-hook-form';
import type { StyleProp, TextInputProps, TextStyle, ViewStyle } from 'react-native';
import { StyleSheet, TextInput, View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { Icon } from '@/components/common/Icon';
import { FONTS, METRICS, PALETTE, SPACE } from '@/constants';

import type { FieldFrameProps } from './FieldFrame';
import { FieldFrame, inputBoxStyles } from './FieldFrame';

type TextFieldProps = FieldFrameProps &
  Omit<TextInputProps, 'style'> & {
    ref?: Ref<TextInput>;
    icon?: IconName;
    trailing?: ReactNode;
    boxStyle?: StyleProp<ViewStyle>;
    inputStyle?: StyleProp<TextStyle>;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon,
  trailing,
  boxStyle,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View
        style={[
          inputBoxStyles.box,
          styles.box,
          boxStyle,
          isFocused && inputBoxStyles.focused,
          Boolean(error) && inputBoxStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={PALETTE.textSecondary}
          cursorColor={PALETTE.action}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A `TextField` bound to a react-hook-form value. The form focuses it when it is the first invalid field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: SPACE.lg, gap: 10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: METRICS.touchTarget,
    alignSelf: 'stretch',
    paddingLeft: 0,
    paddingRight: SPACE.md,
    fontFamily: FONTS.regular,
    fontSize: 15,
    color: PALETTE.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 240, paddingVertical: 15, textAlignVertical: 'top' },
});
