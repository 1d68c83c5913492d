import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCallback, useState } from 'react';

import type { DateString } from '@domain/dates';
import { IconButton } from '@/components/common/IconButton';
import { HeaderButton } from '@/components/layout/HeaderButton';
import { DateTimeSheet } from '@/components/modal/DateTimeSheet';
import { TabScreenFrame } from '@/features/groups/components/TabScreenFrame';
import { useLocalDay } from '@/services/device/ClockContext';

import { AgendaList } from '../components/AgendaList';
import { AgendaSkeleton } from '../components/AgendaSkeleton';
import { getAgendaDateRange } from '../components/AgendaWeekStrip';
import { FilterSheet } from '../components/FilterSheet';
import { isFilterActive, NO_FILTER } from '../services/agendaTasks';

export function TodayScreen(): ReactNode {
  const navigation = useNavigation();
  const { today } = useLocalDay();
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const [filter, setFilter] = useState(NO_FILTER);
  const [sheetName, setSheetName] = useState<'filter' | 'date' | null>(null);
  // A selection expires at midnight, so the screen always rolls over to the new day.
  const date = selection.selectedOn === today ? selection.date : today;
  const selectDate = useCallback(
    (selectedDate: DateString) => setSelection({ date: selectedDate, selectedOn: today }),
    [today],
  );
  const closeSheet = (): void => setSheetName(null);

  const actions = (
    <>
      <IconButton
        icon="calendar-clear-outline"
        label="Go to a date"
        size={21}
        onPress={() => setSheetName('date')}
      />
      <IconButton
        icon={isFilterActive(filter) ? 'funnel' : 'funnel-outline'}
        label="Filter"
        size={21}
        color={isFilterActive(filter) ? 'action' : 'text'}
        onPress={() => setSheetName('filter')}
      />
      <HeaderButton label="Routines" icon="repeat" onPress={() => navigation.navigate('RoutineList', {})} />
    </>
  );

  return (
    <TabScreenFrame title="Today" actions={actions} skeleton={<AgendaSkeleton />}>
      <AgendaList
        date={date}
        filter={filter}
        onSelectDate={selectDate}
        onClearFilter={() => setFilter(NO_FILTER)}
      />
      {sheetName === 'filter' && <FilterSheet filter={filter} onChange={setFilter} onClose={closeSheet} />}
      {sheetName === 'date' && (
        <DateTimeSheet
          mode="date"
          label="Go to a date"
          value={date}
          {...getAgendaDateRange(today)}
          onConfirm={selectDate}
          onClose={closeSheet}
        />
      )}
    </TabScreenFrame>
  );
}
