import type { ReactNode } from 'react';

import type { DateString } from '@domain/dates';
import { addDays } from '@domain/dates';
import type { GroupRecords } from '@domain/groupRecords';
import { OVERDUE_WINDOW_DAYS, PREVIEW_WINDOW_DAYS } from '@domain/limits';
import type { DayMarker } from '@/components/common/WeekStrip';
import { WeekStrip } from '@/components/common/WeekStrip';
import { useLocalDay } from '@/services/device/ClockContext';

import type { AgendaFilter } from '../services/agendaTasks';
import { filterTasks, listDayTasks } from '../services/agendaTasks';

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
    if (tasks.every(({ openAnimals }) => openAnimals.length === 0))
      return { color: 'successMarker', description: 'all done' };
    return date < today
      ? { color: 'dangerMarker', description: 'care missed', isRing: true }
      : { color: 'mutedMarker', description: 'care due' };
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
