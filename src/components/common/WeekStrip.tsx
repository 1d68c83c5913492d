import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { DateString } from '@domain/dates';
import { addDays } from '@domain/dates';
import { LIMITS } from '@domain/limits';
import { METRICS } from '@/constants';
import { listWeekDates } from '@/utils/dateFormat';

import type { DayMarker } from './DayCell';
import { DayCell } from './DayCell';

type WeekStripProps = {
  selectedDate: DateString;
  today: DateString;
  onSelect: (date: DateString) => void;
  getMarker: (date: DateString) => DayMarker | null;
  minimumDate?: DateString;
  maximumDate?: DateString;
};

function clampDate(date: DateString, minimumDate: DateString, maximumDate: DateString): DateString {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}

/** The week of `selectedDate`. A horizontal swipe moves the selection by a week; screens also offer buttons for that. */
export function WeekStrip({
  selectedDate,
  today,
  onSelect,
  getMarker,
  minimumDate = LIMITS.earliestDate,
  maximumDate = LIMITS.latestDate,
}: WeekStripProps): ReactNode {
  const swipeGesture = useMemo(() => {
    const createSwipe = (direction: Directions, dayCount: number): ReturnType<typeof Gesture.Fling> =>
      Gesture.Fling()
        .direction(direction)
        .runOnJS(true)
        .onEnd(() => onSelect(clampDate(addDays(selectedDate, dayCount), minimumDate, maximumDate)));
    return Gesture.Race(createSwipe(Directions.LEFT, 7), createSwipe(Directions.RIGHT, -7));
  }, [selectedDate, minimumDate, maximumDate, onSelect]);

  return (
    <GestureDetector gesture={swipeGesture}>
      <View role="tablist" collapsable={false} style={styles.strip}>
        {listWeekDates(selectedDate).map((date) => {
          const isDisabled = date < minimumDate || date > maximumDate;
          return (
            <DayCell
              key={date}
              date={date}
              marker={isDisabled ? null : getMarker(date)}
              isToday={date === today}
              isSelected={date === selectedDate}
              isDisabled={isDisabled}
              showsWeekday
              onSelect={onSelect}
            />
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen, seven touch targets extend into the screen padding.
  strip: { flexDirection: 'row', alignSelf: 'center', width: '100%', minWidth: 7 * METRICS.touchTarget },
});
