import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateString } from '@domain/dates';
import { getLaterDate } from '@domain/dates';
import { BlankState } from '@/components/common/BlankState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/common/FloatingButton';
import { SectionTitle } from '@/components/common/SectionTitle';
import { HeaderButton } from '@/components/layout/HeaderButton';
import { screenStyles } from '@/components/layout/ScreenFrame';
import { SPACE } from '@/constants';
import { TabScreenFrame } from '@/features/groups/components/TabScreenFrame';
import { VolunteersButton } from '@/features/volunteers/components/VolunteersButton';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { usePullToRefresh } from '@/services/sync/usePullToRefresh';
import { formatLongDay } from '@/utils/dateFormat';

import { NextShiftCard } from '../components/NextShiftCard';
import type { CalendarRange } from '../components/ShiftCalendar';
import { ShiftCalendar } from '../components/ShiftCalendar';
import { ShiftCard } from '../components/ShiftCard';
import { ShiftListBlankState } from '../components/ShiftListBlankState';
import type { ShiftView } from '../components/ShiftViewTabs';
import { ShiftViewTabs } from '../components/ShiftViewTabs';
import { useShiftContext } from '../hooks/useShiftContext';
import { listRosters } from '../services/rosters';
import { listOwnUpcomingRosters } from '../services/shiftState';
import { buildDatedRows, filterRosters, listRostersOn } from '../services/shiftViews';

export function ShiftsScreen(): ReactNode {
  const navigation = useNavigation();
  const rosters = listRosters(useGroupRecords());
  const context = useShiftContext();
  const localDay = useLocalDay();
  const pullToRefresh = usePullToRefresh();
  const [view, setView] = useState<ShiftView>('calendar');
  const [range, setRange] = useState<CalendarRange>('week');
  // Null follows today across midnight.
  const [chosenDate, setChosenDate] = useState<DateString | null>(null);
  const selectedDate = chosenDate ?? localDay.today;
  const selectDate = (date: DateString): void => setChosenDate(date === localDay.today ? null : date);
  const addShift = (): void =>
    navigation.navigate('ShiftEdit', { date: getLaterDate(selectedDate, localDay.today) });
  const volunteersButton = context.canCoordinate && <VolunteersButton />;

  if (rosters.length === 0) {
    return (
      <TabScreenFrame title="Shifts" actions={volunteersButton} isScrollable>
        <BlankState
          title="No shifts yet"
          message={
            context.canCoordinate
              ? 'Add a shift with its checklist, and volunteers can sign up.'
              : 'Shifts appear here once a coordinator adds them.'
          }
          action={context.canCoordinate ? { label: 'Add a shift', onPress: addShift } : undefined}
        />
      </TabScreenFrame>
    );
  }

  const rostersByFilter = filterRosters(rosters, context);
  const [nextRoster] = listOwnUpcomingRosters(rosters, context);
  const listedRosters =
    view === 'calendar' ? listRostersOn(rosters, selectedDate, localDay) : rostersByFilter[view];
  const actions = (
    <>
      {volunteersButton}
      {view === 'calendar' && (
        <HeaderButton
          label={range === 'week' ? 'Month' : 'Week'}
          icon={range === 'week' ? 'calendar-outline' : 'today-outline'}
          onPress={() => setRange(range === 'week' ? 'month' : 'week')}
        />
      )}
    </>
  );

  return (
    <TabScreenFrame title="Shifts" actions={actions}>
      <FlashList
        {...pullToRefresh}
        data={buildDatedRows(listedRosters, localDay)}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.shift.id)}
        getItemType={(row) => typeof row}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            {nextRoster && <NextShiftCard shift={nextRoster.shift} now={context.now} />}
            <View>
              <ShiftViewTabs
                rostersByFilter={rostersByFilter}
                context={context}
                view={view}
                onChange={setView}
              />
              {view === 'calendar' && (
                <ShiftCalendar
                  rosters={rosters}
                  context={context}
                  range={range}
                  selectedDate={selectedDate}
                  onSelect={selectDate}
                />
              )}
            </View>
          </View>
        }
        ListEmptyComponent={
          <ShiftListBlankState
            view={view}
            rosters={rosters}
            selectedDate={selectedDate}
            onSelectDate={selectDate}
            onChangeView={setView}
          />
        }
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <SectionTitle title={formatLongDay(row)} />
          ) : (
            <ShiftCard roster={row} context={context} />
          )
        }
      />
      {context.canCoordinate && <FloatingButton label="Add a shift" onPress={addShift} />}
    </TabScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { ...screenStyles.listContent, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: SPACE.md, paddingTop: SPACE.sm },
});
