import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateString } from '@domain/dates';
import { addDays, addMonths } from '@domain/dates';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { StyledText } from '@/components/common/StyledText';
import { WeekStrip } from '@/components/common/WeekStrip';
import { SPACE } from '@/constants';
import { useLocalDay } from '@/services/device/ClockContext';
import { formatMonthAndYear } from '@/utils/dateFormat';

import type { Roster } from '../services/rosters';
import type { ShiftContext } from '../services/shiftState';
import { getDayMarker, listRostersOn } from '../services/shiftViews';
import { MonthGrid } from './MonthGrid';

export type CalendarRange = 'week' | 'month';

type ShiftCalendarProps = {
  rosters: readonly Roster[];
  context: ShiftContext;
  range: CalendarRange;
  selectedDate: DateString;
  onSelect: (date: DateString) => void;
};

export function ShiftCalendar({
  rosters,
  context,
  range,
  selectedDate,
  onSelect,
}: ShiftCalendarProps): ReactNode {
  const localDay = useLocalDay();
  const { today } = localDay;
  const Days = range === 'week' ? WeekStrip : MonthGrid;
  const moveSelection = (step: number): void =>
    onSelect(range === 'week' ? addDays(selectedDate, step * 7) : addMonths(selectedDate, step));

  return (
    <View>
      <View style={styles.navigation}>
        <StyledText variant="bodyStrong" style={styles.month}>
          {formatMonthAndYear(selectedDate)}
        </StyledText>
        {selectedDate !== today && (
          <Button
            label="Today"
            accessibilityLabel="Go to today"
            variant="plain"
            size="pill"
            onPress={() => onSelect(today)}
          />
        )}
        <IconButton
          icon="chevron-back"
          label={`Previous ${range}`}
          size={20}
          color="action"
          onPress={() => moveSelection(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={`Next ${range}`}
          size={20}
          color="action"
          onPress={() => moveSelection(1)}
        />
      </View>
      <Days
        selectedDate={selectedDate}
        today={today}
        onSelect={onSelect}
        getMarker={(date) => getDayMarker(listRostersOn(rosters, date, localDay), context)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  navigation: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.sm },
  month: { flex: 1, paddingLeft: SPACE.xxs },
});
