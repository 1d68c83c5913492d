import type { ReactNode } from 'react';

import type { DateString } from '@domain/dates';
import { addDays } from '@domain/dates';
import { countOpenItems } from '@domain/dueItems';
import type { GroupRecords } from '@domain/groupRecords';
import { OVERDUE_WINDOW_DAYS, PREVIEW_WINDOW_DAYS } from '@domain/limits';
import type { DayMarker } from '@/components/common/DayCell';
import { WeekStrip } from '@/components/common/WeekStrip';
import { useLocalDay } from '@/services/device/ClockContext';

import type { AgendaFilter } from '../services/agendaTasks';
import { filterTasks, listDayTasks } from '../services/agendaTasks';

const DAY_MARKERS = {
  done: { color: 'successMarker', description: 'all done' },
  missed: { color: 'dangerMarker', description: 'care missed', isRing: true },
  due: { color: 'mutedMarker', description: 'care due' },
} as const satisfies Record<string, DayMarker>;

export function getAgendaDateRange(today: DateString): { minimumDate: DateString; maximumDate: DateString } {
  return {
    minimumDate: addDays(today, -OVERDUE_WINDOW_DAYS),
    maximumDate: addDays(today, PREVIEW_WINDOW_DAYS),
  };
}

type AgendaWeekStripProps = {
  records: GroupRecords;
  filter: AgendaFilter;
  selectedDate: DateString;
  onSelect: (date: DateString) => void;
};

export function AgendaWeekStrip({
  records,
  filter,
  selectedDate,
  onSelect,
}: AgendaWeekStripProps): ReactNode {
  const { today } = useLocalDay();

  function getMarker(date: DateString): DayMarker | null {
    const tasks = filterTasks(listDayTasks(records, date), filter);
    if (tasks.length === 0) return null;
    if (countOpenItems(tasks) === 0) return DAY_MARKERS.done;
    return date < today ? DAY_MARKERS.missed : DAY_MARKERS.due;
  }

  return (
    <WeekStrip
      selectedDate={selectedDate}
      today={today}
      onSelect={onSelect}
      getMarker={getMarker}
      {...getAgendaDateRange(today)}
    />
  );
}
