import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ShiftSignup } from '@domain/records';
import { ATTENDANCE_VALUES } from '@domain/records';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { PALETTE, RADII, TONES } from '@/constants';

import { useMarkAttendance } from '../hooks/useMarkAttendance';
import { SIGNUP_BADGES } from '../services/shiftState';

/** Tapping the selected value clears it. */
export function AttendanceButtons({ signup, name }: { signup: ShiftSignup; name: string }): ReactNode {
  const markAttendance = useMarkAttendance(signup.shiftId);
  return (
    <View style={styles.row}>
      {ATTENDANCE_VALUES.map((attendance) => {
        const { label, tone } = SIGNUP_BADGES[attendance];
        const isSelected = signup.attendance === attendance;
        const color = PALETTE[TONES[tone].foreground];
        return (
          <Touchable
            key={attendance}
            role="checkbox"
            aria-label={`${label}: ${name}`}
            aria-checked={isSelected}
            onPress={() => void markAttendance([signup], isSelected ? null : attendance)}
          >
            <View style={[styles.circle, isSelected && { backgroundColor: color, borderColor: color }]}>
              <Icon
                name={attendance === 'attended' ? 'checkmark' : 'close'}
                color={isSelected ? 'textOnAction' : 'textSecondary'}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  circle: {
    width: 36,
    height: 36,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: PALETTE.checkboxBorder,
    borderRadius: RADII.full,
  },
});
