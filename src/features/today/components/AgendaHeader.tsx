import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateString } from '@domain/dates';
import type { GroupRecords } from '@domain/groupRecords';
import { getSpeciesPlural } from '@domain/species';
import { joinDetails } from '@domain/text';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { StyledText } from '@/components/common/StyledText';
import { SPACE } from '@/constants';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { ReminderPermissionBanner } from '@/features/reminders/components/ReminderPermissionBanner';
import { ConflictNotice } from '@/features/sync/components/ConflictNotice';
import { useLocalDay } from '@/services/device/ClockContext';
import { formatLongDay } from '@/utils/dateFormat';

import type { Agenda } from '../services/agenda';
import type { AgendaFilter } from '../services/agendaTasks';
import { isFilterActive } from '../services/agendaTasks';
import { AgendaWeekStrip } from './AgendaWeekStrip';
import { DayProgress } from './DayProgress';

export type AgendaControls = {
  date: DateString;
  filter: AgendaFilter;
  onSelectDate: (date: DateString) => void;
  onClearFilter: () => void;
};

export function AgendaHeader({
  records,
  agenda,
  date,
  filter,
  onSelectDate,
  onClearFilter,
}: AgendaControls & { records: GroupRecords; agenda: Agenda }): ReactNode {
  const { today } = useLocalDay();
  const filteredAnimals = filter.animalIds.flatMap((id) => records.animals.get(id) ?? []);
  const filterText = joinDetails([
    describeAnimals(filteredAnimals),
    filter.species && getSpeciesPlural(filter.species),
    filter.location,
  ]);

  return (
    <View style={styles.header}>
      <ConflictNotice />
      <ReminderPermissionBanner />
      <AgendaWeekStrip records={records} filter={filter} selectedDate={date} onSelect={onSelectDate} />
      {isFilterActive(filter) && (
        <Notice
          tone="medication"
          icon="funnel-outline"
          message={`Showing only ${filterText}`}
          onDismiss={onClearFilter}
        />
      )}
      {date === today ? (
        <DayProgress
          dayTasks={agenda.dayTasks}
          overdueTasks={agenda.overdueTasks}
          isFiltered={isFilterActive(filter)}
        />
      ) : (
        <Card tone="cream" style={styles.otherDay}>
          <View style={styles.otherDayText}>
            <StyledText variant="bodyStrong">{formatLongDay(date)}</StyledText>
            <StyledText variant="detail" color="warning">
              {date < today ? 'Looking back' : 'Preview only'}
            </StyledText>
          </View>
          <Button label="Back to today" variant="outline" size="pill" onPress={() => onSelectDate(today)} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingTop: SPACE.sm },
  otherDay: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: SPACE.md },
  otherDayText: { flexGrow: 1, flexShrink: 1 },
});
