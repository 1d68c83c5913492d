import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitIntoChunks } from '@domain/collections';
import type { DateString } from '@domain/dates';
import { addDays, countDaysInMonth, getDayOfMonth, listDates } from '@domain/dates';
import { StyledText } from '@/components/common/StyledText';
import { Touchable } from '@/components/common/Touchable';
import type { DayMarker } from '@/components/common/WeekStrip';
import { PALETTE, RADII, SPACE } from '@/constants';
import { formatLongDay, formatShortWeekday, listWeekDates } from '@/utils/dateFormat';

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

function MarkerDot({ marker, isInverted }: { marker: DayMarker | null; isInverted?: boolean }): ReactNode {
  const color = marker ? PALETTE[isInverted ? 'card' : marker.color] : PALETTE.transparent;
  return (
    <View
      style={
        marker?.isRing ? [styles.ring, { borderColor: color }] : [styles.dot, { backgroundColor: color }]
      }
    />
  );
}

export function MonthGrid({ selectedDate, today, onSelect, getMarker }: MonthGridProps): ReactNode {
  function renderDay(date: DateString | null, columnIndex: number): ReactNode {
    if (!date) return <View key={columnIndex} style={styles.cell} />;
    const isSelected = date === selectedDate;
    const marker = getMarker(date);
    return (
      <Touchable
        key={date}
        role="tab"
        aria-label={[formatLongDay(date), date === today && 'today', marker?.description]
          .filter(Boolean)
          .join(', ')}
        aria-selected={isSelected}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        <View style={[styles.day, date === today && styles.today, isSelected && styles.selectedDay]}>
          <StyledText
            variant="bodyStrong"
            color={isSelected ? 'textOnAction' : 'text'}
            maxFontSizeMultiplier={1.4}
          >
            {getDayOfMonth(date)}
          </StyledText>
          <MarkerDot marker={marker} isInverted={isSelected} />
        </View>
      </Touchable>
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
  day: {
    width: 42,
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input + 2,
  },
  today: { backgroundColor: PALETTE.periwinkleSoft },
  selectedDay: { backgroundColor: PALETTE.action },
  dot: { width: 6, height: 6, margin: 1, borderRadius: RADII.full },
  ring: { width: 8, height: 8, borderWidth: 2, borderRadius: RADII.full },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
