import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFirstDate } from '@domain/months';
import type { Animal } from '@domain/records';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { screenStyles } from '@/components/layout/ScreenFrame';
import { SPACE } from '@/constants';
import { useDocumentActions } from '@/features/documents/hooks/useDocumentActions';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroup, usePermission } from '@/services/session/GroupContext';
import { useAccount } from '@/services/session/SessionContext';
import { useGroupRecords, useIsOffline } from '@/services/sync/hooks';
import { formatMonthAndYear } from '@/utils/dateFormat';

import { useCareHistory } from '../hooks/useCareHistory';
import type { HistoryEvent } from '../services/historyEvents';
import { listHistoryEvents } from '../services/historyEvents';
import type { CareRun, HistoryFilter, TimelineRow } from '../services/timeline';
import { buildTimeline, HISTORY_FILTERS, includesCare } from '../services/timeline';
import { describeTimelineItem } from '../services/timelineLabels';
import { EventSheet } from './EventSheet';
import { HistorySummary } from './HistorySummary';
import { TimelineFooter } from './TimelineFooter';
import { TimelineItem } from './TimelineItem';

export function AnimalTimeline({ animal }: { animal: Animal }): ReactNode {
  const navigation = useNavigation();
  const records = useGroupRecords();
  const { today, timezone } = useLocalDay();
  const { groupName } = useGroup();
  const { weightUnit } = useAccount().user;
  const canEdit = usePermission('editRecords');
  const isOffline = useIsOffline();
  const care = useCareHistory(animal.id);
  const { downloadingId, openDocument } = useDocumentActions();
  const [filter, setFilter] = useState<HistoryFilter>('All');
  const [expandedRunKeys, setExpandedRunKeys] = useState<string[]>([]);
  const [openEvent, setOpenEvent] = useState<HistoryEvent | null>(null);

  const fromDate = includesCare(filter) ? care.loadedFromDate : null;
  const events = useMemo(
    () => listHistoryEvents(records, animal, care.completions, timezone),
    [records, animal, care.completions, timezone],
  );
  const rows = useMemo(
    () => buildTimeline(events, { filter, fromDate, expandedRunKeys }),
    [events, filter, fromDate, expandedRunKeys],
  );
  const firstEventDate = events.at(-1)?.date ?? today;
  const firstDate = care.firstDate && care.firstDate < firstEventDate ? care.firstDate : firstEventDate;

  function toggleRun({ key }: CareRun): void {
    setExpandedRunKeys((keys) =>
      keys.includes(key) ? keys.filter((otherKey) => otherKey !== key) : [...keys, key],
    );
  }

  function getPressHandler(item: HistoryEvent | CareRun): (() => void) | undefined {
    switch (item.kind) {
      case 'careRun':
        return () => toggleRun(item);
      case 'healthEntry':
        return () => navigation.navigate('HealthEntryDetail', { entryId: item.entry.id });
      case 'document':
        return () => openDocument(item.document);
      case 'archived':
        return canEdit || item.period.note ? () => setOpenEvent(item) : undefined;
      case 'care':
      case 'healthCompletion':
      case 'note':
        return () => setOpenEvent(item);
      case 'added':
      case 'unarchived':
        return undefined;
    }
  }

  function renderRow({ item: row }: { item: TimelineRow }): ReactElement {
    if (row.type === 'month') return <SectionTitle title={formatMonthAndYear(getFirstDate(row.month))} />;
    return (
      <TimelineItem
        row={row}
        labels={describeTimelineItem(row.item, { records, groupName, weightUnit, timezone })}
        isExpanded={row.item.kind === 'careRun' ? expandedRunKeys.includes(row.key) : undefined}
        isDownloading={row.key === downloadingId}
        onPress={getPressHandler(row.item)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <HistorySummary animal={animal} care={care} firstDate={firstDate} />
      <ChipGroup layout="scroll">
        {HISTORY_FILTERS.map((name) => (
          <Chip key={name} label={name} isSelected={name === filter} onPress={() => setFilter(name)} />
        ))}
      </ChipGroup>
    </View>
  );

  return (
    <>
      {care.hasGap && includesCare(filter) && (
        <View style={styles.notice}>
          <Notice
            icon="cloud-offline-outline"
            message={
              isOffline
                ? "Some older care isn't on this phone. It appears once you're back online."
                : "Couldn't load some older care. Tap to try again."
            }
            onPress={isOffline ? undefined : care.reload}
          />
        </View>
      )}
      <FlashList
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
        onEndReached={fromDate ? care.loadEarlier : undefined}
        ListHeaderComponent={header}
        ListFooterComponent={<TimelineFooter care={care} filter={filter} isEmpty={rows.length === 0} />}
      />
      {openEvent && <EventSheet animal={animal} event={openEvent} onClose={() => setOpenEvent(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm, paddingTop: SPACE.sm },
  notice: { paddingHorizontal: SPACE.screen, paddingBottom: SPACE.xs },
});
