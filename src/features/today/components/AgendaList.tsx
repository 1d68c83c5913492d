import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useCallback, useMemo, useRef, useState } from 'react';

import { screenStyles } from '@/components/layout/ScreenFrame';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { usePullToRefresh } from '@/services/sync/usePullToRefresh';
import { toggleValue } from '@/utils/toggleValue';

import type { AgendaSheet, ItemDrafts } from '../hooks/useAgendaActions';
import { useAgendaActions } from '../hooks/useAgendaActions';
import { useSettledValue } from '../hooks/useSettledValue';
import type { AgendaRow } from '../services/agenda';
import { buildAgenda } from '../services/agenda';
import { isFilterActive } from '../services/agendaTasks';
import { AgendaBlankState } from './AgendaBlankState';
import type { AgendaControls } from './AgendaHeader';
import { AgendaHeader } from './AgendaHeader';
import { AgendaRowView } from './AgendaRowView';
import { CatchUpSheet } from './CatchUpSheet';
import { RowSheet } from './RowSheet';
import { UncheckGroupSheet } from './UncheckGroupSheet';

/** Single items share a card. A group with open items has its own, with its animals. */
function getCardKey(row: AgendaRow | undefined): string | null {
  if (!row || row.type === 'section') return null;
  const isOwnCard = row.section === 'due' && (row.type === 'group' || (row.type === 'item' && row.isInGroup));
  return isOwnCard ? row.occurrence.key : row.section;
}

export function AgendaList(controls: AgendaControls): ReactNode {
  const { date, filter, onClearFilter } = controls;
  const records = useGroupRecords();
  const { today, timezone } = useLocalDay();
  const canEdit = usePermission('editRecords');
  const refreshProps = usePullToRefresh();
  const settledCompletions = useSettledValue(records.routineCompletionsByDate);
  const [expandedKeys, setExpandedKeys] = useState<ReadonlySet<string>>(new Set());
  const [drafts, setDrafts] = useState<ItemDrafts>({});
  const [sheet, setSheet] = useState<AgendaSheet | null>(null);
  const listRef = useRef<FlashListRef<AgendaRow>>(null);
  useScrollToTop(listRef);

  const toggleExpanded = useCallback(
    (key: string) => setExpandedKeys((keys) => new Set(toggleValue([...keys], key))),
    [],
  );
  const actions = useAgendaActions({ toggleExpanded, openSheet: setSheet, drafts, isPastDay: date < today });
  const agenda = useMemo(
    () => buildAgenda(records, { date, today, timezone, filter, expandedKeys, settledCompletions }),
    [records, date, today, timezone, filter, expandedKeys, settledCompletions],
  );
  const canCatchUp = canEdit && agenda.overdueTasks.some(({ occurrence }) => occurrence.kind === 'routine');
  const otherDayTitle = date < today ? 'Missed' : 'Due';
  const closeSheet = (): void => setSheet(null);

  function renderRow({ item: row, index }: { item: AgendaRow; index: number }): React.JSX.Element {
    const nextCardKey = getCardKey(agenda.rows[index + 1]);
    const isLast = nextCardKey !== getCardKey(row);
    return (
      <AgendaRowView
        row={row}
        isFirst={getCardKey(agenda.rows[index - 1]) !== getCardKey(row)}
        isLast={isLast}
        hasGap={isLast && nextCardKey !== null}
        dueTitle={date === today ? 'Due today' : otherDayTitle}
        canCatchUp={row.type === 'section' && canCatchUp}
        draft={drafts[row.key]}
        actions={actions}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        {...refreshProps}
        data={agenda.rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={<AgendaHeader {...controls} records={records} agenda={agenda} />}
        ListEmptyComponent={
          <AgendaBlankState
            isToday={date === today}
            isFiltered={isFilterActive(filter)}
            onClearFilter={onClearFilter}
          />
        }
      />
      {sheet?.type === 'catchUp' && <CatchUpSheet overdueTasks={agenda.overdueTasks} onClose={closeSheet} />}
      {sheet?.type === 'uncheckGroup' && <UncheckGroupSheet row={sheet.row} onClose={closeSheet} />}
      {sheet?.type === 'row' && (
        <RowSheet
          row={sheet.row}
          savedDraft={drafts[sheet.row.key]}
          actions={actions}
          onClose={(draft) => {
            if (draft !== drafts[sheet.row.key]) setDrafts({ ...drafts, [sheet.row.key]: draft });
            closeSheet();
          }}
        />
      )}
    </>
  );
}
