import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitIntoChunks } from '@domain/collections';
import type { DateString } from '@domain/dates';
import { addDays, countDaysInMonth, getDayOfMonth, listDates } from '@domain/dates';
import type { DayMarker } from '@/components/common/DayCell';
import { DayCell, MarkerDot } from '@/components/common/DayCell';
import { StyledText } from '@/components/common/StyledText';
import { SPACE } from '@/constants';
import { formatShortWeekday, listWeekDates } from '@/utils/dateFormat';

import { DAY_MARKERS } from '../services/shiftViews';

type MonthGridProps = {
  selectedDate: DateString;
  today: DateString;
  onSelect: (date: DateString) => void;
  getMarker: (date: DateString) => DayMarker | null;
};

/** Whole weeks, with null for the days of the neighbouring months. */
function listMonthWeeks(date: DateString): (DateString | null)[][] {
  const firstDate = addDays(date, 1 - getDayOfMonth(date));
  const dates = listDates(firstDate, addDays(firstDate, countDaysInMonth(date) - 1));
  const leadingCount = listWeekDates(firstDate).indexOf(firstDate);
  const cellCount = Math.ceil((leadingCount + dates.length) / 7) * 7;
  return splitIntoChunks(
    Array.from({ length: cellCount }, (_, index) => dates[index - leadingCount] ?? null),
    7,
  );
}

export function MonthGrid({ selectedDate, today, onSelect, getMarker }: MonthGridProps): ReactNode {
  function renderDay(date: DateString | null, columnIndex: number): ReactNode {
    if (!date) return <View key={columnIndex} style={styles.cell} />;
    return (
      <DayCell
        key={date}
        date={date}
        marker={getMarker(date)}
        isToday={date === today}
        isSelected={date === selectedDate}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {listWeekDates(selectedDate).map((date) => (
          <StyledText
            key={date}
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.cell}
          >
            {formatShortWeekday(date)}
          </StyledText>
        ))}
      </View>
      <View role="tablist">
        {listMonthWeeks(selectedDate).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {Object.values(DAY_MARKERS).map((marker) => (
          <View key={marker.description} style={styles.legendItem}>
            <MarkerDot marker={marker} />
            <StyledText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {marker.description}
            </StyledText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACE.md, gap: SPACE.xs },
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
