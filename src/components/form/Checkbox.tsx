import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { Icon } from '@/components/common/Icon';
import { StyledText } from '@/components/common/StyledText';
import { Touchable } from '@/components/common/Touchable';
import { PALETTE, RADII, SPACE } from '@/constants';

type CheckMarkProps = { isChecked: boolean; icon?: IconName };

/** The box alone, for a row that is itself the control. */
export function CheckMark({ isChecked, icon = 'checkmark' }: CheckMarkProps): ReactNode {
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon name={icon} size={18} color="textOnAction" />}
    </View>
  );
}

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
};

export function Checkbox({ label, isChecked, onChange, isDisabled }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <CheckMark isChecked={isChecked} />
      <StyledText style={styles.label}>{label}</StyledText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 28,
    height: 28,
    borderRadius: RADII.checkbox,
    borderWidth: 2,
    borderColor: PALETTE.checkboxBorder,
    backgroundColor: PALETTE.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedBox: { borderColor: PALETTE.action, backgroundColor: PALETTE.action },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xs },
  label: { flex: 1 },
});
