import type { ReactNode } from 'react';

import type { DateString } from '@domain/dates';
import { BlankState } from '@/components/common/BlankState';
import { Button } from '@/components/common/Button';
import { useLocalDay } from '@/services/device/ClockContext';
import { formatRelativeDay } from '@/utils/dateFormat';

import type { Roster } from '../services/rosters';
import { findNextShiftDate } from '../services/shiftViews';
import type { ShiftView } from './ShiftViewTabs';

type ShiftListBlankStateProps = {
  view: ShiftView;
  rosters: readonly Roster[];
  selectedDate: DateString;
  onSelectDate: (date: DateString) => void;
  onChangeView: (view: ShiftView) => void;
};

export function ShiftListBlankState({
  view,
  rosters,
  selectedDate,
  onSelectDate,
  onChangeView,
}: ShiftListBlankStateProps): ReactNode {
  const localDay = useLocalDay();
  switch (view) {
    case 'unfilled':
      return (
        <BlankState
          icon="checkmark-done"
          tone="success"
          title="No open places"
          message="No upcoming shift needs more people."
        />
      );
    case 'attendance':
      return (
        <BlankState
          icon="checkmark-done"
          tone="success"
          title="Attendance is up to date"
          message="Shifts appear here once they end."
        />
      );
    case 'own':
      return (
        <BlankState
          title="No shifts of your own"
          message="Sign up for one, and you'll get a reminder before it starts."
          action={{ label: 'See open shifts', onPress: () => onChangeView('unfilled') }}
        />
      );
    case 'calendar': {
      const nextDate = findNextShiftDate(rosters, selectedDate, localDay);
      return (
        <BlankState
          icon="calendar-clear-outline"
          tone="neutral"
          title="No shifts on this day"
          message={nextDate ? undefined : 'Nothing is planned after it yet.'}
        >
          {nextDate && (
            <Button
              label={`Next shift: ${formatRelativeDay(nextDate, localDay.today)}`}
              variant="outline"
              size="pill"
              onPress={() => onSelectDate(nextDate)}
            />
          )}
        </BlankState>
      );
    }
  }
}
