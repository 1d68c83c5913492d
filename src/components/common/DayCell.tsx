import type { ReactNode } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateString } from '@domain/dates';
import { getDayOfMonth } from '@domain/dates';
import type { ColorName } from '@/constants';
import { PALETTE, RADII, SPACE } from '@/constants';
import { formatLongDay, formatShortWeekday } from '@/utils/dateFormat';

import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

/** `description` says in words what the colour shows. A ring differs from a dot in shape as well as colour. */
export type DayMarker = { color: ColorName; description: string; isRing?: boolean };

type MarkerDotProps = { marker: DayMarker | null; isInverted?: boolean };

export function MarkerDot({ marker, isInverted }: MarkerDotProps): ReactNode {
  const color = marker ? PALETTE[isInverted ? 'card' : marker.color] : PALETTE.transparent;
  return (
    <View
      style={
        marker?.isRing ? [styles.ring, { borderColor: color }] : [styles.dot, { backgroundColor: color }]
      }
    />
  );
}

type DayCellProps = {
  date: DateString;
  marker: DayMarker | null;
  isToday: boolean;
  isSelected: boolean;
  isDisabled?: boolean;
  showsWeekday?: boolean;
  onSelect: (date: DateString) => void;
};

/** One date in a calendar row. Its parent needs the `tablist` role. */
export const DayCell = memo(function DayCell({
  date,
  marker,
  isToday,
  isSelected,
  isDisabled,
  showsWeekday,
  onSelect,
}: DayCellProps): ReactNode {
  return (
    <Touchable
      role="tab"
      aria-label={[formatLongDay(date), isToday && 'today', marker?.description].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={styles.target}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}>
        {showsWeekday && (
          <StyledText
            variant="caption"
            color={isSelected ? 'textOnAction' : 'textSecondary'}
            maxFontSizeMultiplier={1.2}
          >
            {formatShortWeekday(date)}
          </StyledText>
        )}
        <StyledText variant="button" color={isSelected ? 'textOnAction' : 'text'} maxFontSizeMultiplier={1.4}>
          {getDayOfMonth(date)}
        </StyledText>
        <MarkerDot marker={marker} isInverted={isSelected} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { flex: 1, alignItems: 'center' },
  day: {
    width: '100%',
    maxWidth: 46,
    alignItems: 'center',
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
    borderRadius: RADII.card,
  },
  today: { backgroundColor: PALETTE.periwinkleSoft },
  selectedDay: { backgroundColor: PALETTE.action },
  dot: { width: 6, height: 6, margin: 1, borderRadius: RADII.full },
  ring: { width: 8, height: 8, borderWidth: 2, borderRadius: RADII.full },
});
