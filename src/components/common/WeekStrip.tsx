import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { DateString } from '@domain/dates';
import { addDays, getDayOfMonth } from '@domain/dates';
import type { ColorName } from '@/constants';
import { PALETTE, RADII, SPACE } from '@/constants';
import { formatLongDay, formatShortWeekday, listWeekDates } from '@/utils/dateFormat';

import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

/** `description` says in words what the colour shows. A ring differs from a dot in shape as well as colour. */
export type DayMarker = { color: ColorName; description: string; isRing?: boolean };

type WeekStripProps = {
  selectedDate: DateString;
  today: DateString;
  onSelect: (date: DateString) => void;
  getMarker: (date: DateString) => DayMarker | null;
  minimumDate?: DateString;
  maximumDate?: DateString;
};

/** The week of `selectedDate`. A horizontal swipe moves the selection by a week; screens also offer buttons for that. */
export function WeekStrip({
  selectedDate,
  today,
  onSelect,
  getMarker,
  minimumDate = '',
  maximumDate = '9999',
}: WeekStripProps): ReactNode {
  const clampDate = (date: DateString): DateString => [minimumDate, date, maximumDate].sort()[1] ?? date;
  const createSwipe = (direction: Directions, dayCount: number): ReturnType<typeof Gesture.Fling> =>
    Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onEnd(() => onSelect(clampDate(addDays(selectedDate, dayCount))));

  return (
    <GestureDetector
      gesture={Gesture.Race(createSwipe(Directions.LEFT, 7), createSwipe(Directions.RIGHT, -7))}
    >
      <View role="tablist" collapsable={false} style={styles.strip}>
        {listWeekDates(selectedDate).map((date) => {
          const isSelected = date === selectedDate;
          const isDisabled = clampDate(date) !== date;
          const marker = isDisabled ? null : getMarker(date);
          const markerColor = marker ? PALETTE[isSelected ? 'card' : marker.color] : PALETTE.transparent;
          const label = [formatLongDay(date), date === today && 'today', marker?.description]
            .filter(Boolean)
            .join(', ');
          return (
            <Touchable
              key={date}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              disabled={isDisabled}
              onPress={() => onSelect(date)}
              style={styles.target}
            >
              <View style={[styles.day, date === today && styles.today, isSelected && styles.selectedDay]}>
                <StyledText
                  variant="caption"
                  color={isSelected ? 'textOnAction' : 'textSecondary'}
                  maxFontSizeMultiplier={1.2}
                >
                  {formatShortWeekday(date)}
                </StyledText>
                <StyledText
                  variant="button"
                  color={isSelected ? 'textOnAction' : 'text'}
                  maxFontSizeMultiplier={1.4}
                >
                  {getDayOfMonth(date)}
                </StyledText>
                <View
                  style={[
                    styles.marker,
                    marker?.isRing
                      ? { borderColor: markerColor, borderWidth: 2 }
                      : { backgroundColor: markerColor, transform: [{ scale: 0.75 }] },
                  ]}
                />
              </View>
            </Touchable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -SPACE.md },
  target: { flex: 1, alignItems: 'center' },
  day: {
    width: '100%',
    maxWidth: 46,
    alignItems: 'center',
    paddingTop: SPACE.xs,
    paddingBottom: 7,
    borderRadius: RADII.card,
  },
  today: { backgroundColor: PALETTE.periwinkleSoft },
  selectedDay: { backgroundColor: PALETTE.action },
  marker: { width: 8, height: 8, marginTop: 1, borderRadius: RADII.full },
});
