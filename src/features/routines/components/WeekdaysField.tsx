import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StyledText } from '@/components/common/StyledText';
import { Touchable } from '@/components/common/Touchable';
import { FieldFrame } from '@/components/form/FieldFrame';
import { METRICS, PALETTE, RADII } from '@/constants';
import {
  createDateFormatter,
  formatLongWeekday,
  formatShortWeekday,
  getWeekdayDate,
  listWeekdays,
} from '@/utils/dateFormat';
import { toggleValue } from '@/utils/toggleValue';
import { useIsCompact } from '@/utils/useIsCompact';

const formatWeekdayInitial = createDateFormatter({ weekday: 'narrow' });

type WeekdaysFieldProps = { weekdays: number[]; onChange: (weekdays: number[]) => void; error?: string };

export function WeekdaysField({ weekdays, onChange, error }: WeekdaysFieldProps): ReactNode {
  const isCompact = useIsCompact();
  const formatWeekday = isCompact ? formatShortWeekday : formatWeekdayInitial;
  return (
    <FieldFrame label="Days" isLabelHidden error={error}>
      <View style={isCompact ? styles.grid : styles.row}>
        {listWeekdays().map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatLongWeekday(getWeekdayDate(weekday))}
              aria-checked={isSelected}
              onPress={() => onChange(toggleValue(weekdays, weekday).sort())}
              style={isCompact ? styles.gridTarget : styles.rowTarget}
            >
              <View style={[styles.day, !isCompact && styles.circle, isSelected && styles.selectedDay]}>
                <StyledText
                  variant={isSelected ? 'controlStrong' : 'control'}
                  color={isSelected ? 'textOnAction' : 'textSecondary'}
                  maxFontSizeMultiplier={1.4}
                >
                  {formatWeekday(getWeekdayDate(weekday))}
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
  // Seven touch targets extend into the card's padding when they need to.
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    justifyContent: 'space-between',
    width: '100%',
    minWidth: 7 * METRICS.touchTarget,
  },
  rowTarget: { alignItems: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  gridTarget: { width: '25%', padding: 3 },
  circle: { width: 41 },
  day: {
    height: 41,
    borderRadius: RADII.full,
    backgroundColor: PALETTE.page,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedDay: { backgroundColor: PALETTE.action },
});
