import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { StyledText } from '@/components/common/StyledText';
import { Touchable } from '@/components/common/Touchable';
import { SPACE } from '@/constants';

import type { FieldFrameProps } from './FieldFrame';
import { FieldFrame, inputBoxStyles } from './FieldFrame';

type ValueFieldProps = FieldFrameProps & {
  text: string;
  isPlaceholder?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  onClear?: () => void;
};

/** Looks like a text field, shows a value, and opens a picker when tapped. */
export function ValueField({
  text,
  isPlaceholder,
  icon,
  leading,
  hasChevron,
  isDisabled,
  onPress,
  onClear,
  ...frameProps
}: ValueFieldProps): ReactNode {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <View style={[inputBoxStyles.box, Boolean(frameProps.error) && inputBoxStyles.invalid]}>
        <Touchable
          aria-label={`${frameProps.label}: ${text}`}
          disabled={isDisabled}
          onPress={openPicker}
          style={[styles.value, onClear && styles.clearableValue]}
        >
          {leading}
          {icon && <Icon name={icon} color="textSecondary" />}
          <StyledText
            variant={isPlaceholder ? 'body' : 'bodyMedium'}
            color={isPlaceholder ? 'textSecondary' : 'text'}
            style={styles.text}
          >
            {text}
          </StyledText>
          {hasChevron && <Icon name="chevron-down" size={18} color="textSecondary" />}
        </Touchable>
        {onClear && (
          <IconButton
            icon="close-circle"
            label={`Clear ${frameProps.label}`}
            size={18}
            color="checkboxBorder"
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  clearableValue: { paddingRight: 0 },
  text: { flex: 1 },
});
