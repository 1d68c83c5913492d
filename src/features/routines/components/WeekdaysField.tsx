import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StyledText } from '@/components/common/StyledText';
import { Touchable } from '@/components/common/Touchable';
import { FieldFrame } from '@/components/form/FieldFrame';
import { PALETTE, RADII, SPACE } from '@/constants';
import { createDateFormatter, formatLongWeekday, getWeekdayDate, listWeekdays } from '@/utils/dateFormat';
import { toggleValue } from '@/utils/toggleValue';

const formatWeekdayInitial = createDateFormatter({ weekday: 'narrow' });

type WeekdaysFieldProps = { weekdays: number[]; onChange: (weekdays: number[]) => void; error?: string };

export function WeekdaysField({ weekdays, onChange, error }: WeekdaysFieldProps): ReactNode {
  return (
    <FieldFrame label="Days" isLabelHidden error={error}>
      <View style={styles.row}>
        {listWeekdays().map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatLongWeekday(getWeekdayDate(weekday))}
              aria-checked={isSelected}
              onPress={() => onChange(toggleValue(weekdays, weekday).sort())}
              style={styles.target}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <StyledText
                  variant={isSelected ? 'controlStrong' : 'control'}
                  color={isSelected ? 'textOnAction' : 'textSecondary'}
                  maxFontSizeMultiplier={1.4}
                >
                  {formatWeekdayInitial(getWeekdayDate(weekday))}
                </StyledText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.xxs },
  target: { flexBasis: '14.2%', alignItems: 'center' },
  day: {
    width: 41,
    height: 41,
    borderRadius: RADII.full,
    backgroundColor: PALETTE.page,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedDay: { backgroundColor: PALETTE.action },
});
