import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { Timestamp } from '@domain/dates';
import type { Animal } from '@domain/records';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';

import type { GroupRow, ItemRow } from '../services/agenda';
import { getItemKey } from '../services/agenda';
import type { RoutineOccurrence } from '../services/agendaTasks';
import type { CompletionDetails } from '../services/checkOffWrites';
import { getScheduledTime } from '../services/checkOffWrites';
import { useCheckOff } from './useCheckOff';

export type AgendaSheet =
  { type: 'row'; row: ItemRow | GroupRow } | { type: 'uncheckGroup'; row: GroupRow } | { type: 'catchUp' };

/** What the user entered in an open row's sheet. It is kept when the sheet closes, and stored with the completion. */
export type ItemDraft = { checklistDone: boolean[]; note: string };
/** By row key. */
export type ItemDrafts = Partial<Record<string, ItemDraft>>;

export type AgendaActions = {
  pressCheckbox: (row: ItemRow) => void;
  pressItem: (row: ItemRow) => void;
  checkOffItem: (row: ItemRow, details?: CompletionDetails) => void;
  checkOffGroup: (row: GroupRow, animals?: readonly Animal[], details?: CompletionDetails) => void;
  /** The `completedAt` of a check-off for which the user chose no time. */
  getDefaultTime: (occurrence: RoutineOccurrence) => Timestamp;
  toggleExpanded: (key: string) => void;
  openSheet: (sheet: AgendaSheet) => void;
};

type AgendaActionOptions = Pick<AgendaActions, 'toggleExpanded' | 'openSheet'> & {
  drafts: ItemDrafts;
  isPastDay: boolean;
};

function describeCheckOff(animals: readonly Animal[], { status }: CompletionDetails): string {
  return `${status === 'skipped' ? 'Skipped' : 'Checked off'} ${describeAnimals(animals)}`;
}

/** The result keeps its identity across check-offs, so that memoized rows do not re-render. */
export function useAgendaActions({
  toggleExpanded,
  openSheet,
  drafts,
  isPastDay,
}: AgendaActionOptions): AgendaActions {
  const navigation = useNavigation();
  const { clock } = useDevice();
  const { timezone } = useLocalDay();
  const checkOffItems = useCheckOff();

  return useMemo(() => {
    function getDefaultTime(occurrence: RoutineOccurrence): Timestamp {
      return isPastDay ? getScheduledTime(occurrence, timezone) : clock.getNow().toISOString();
    }

    function checkOffItem(
      { key, section, occurrence, animal, healthEntry }: ItemRow,
      details?: CompletionDetails,
    ): void {
      if (healthEntry) navigation.navigate('HealthEntryEdit', { dueEntryIds: [healthEntry.id] });
      if (occurrence.kind === 'health') return;
      const itemDetails = details ?? { ...drafts[key], completedAt: getDefaultTime(occurrence) };
      // An overdue item leaves Today instead of moving to Done, so it needs Undo.
      const undoMessage = section === 'overdue' ? describeCheckOff([animal], itemDetails) : undefined;
      void checkOffItems([{ occurrence, animalId: animal.id, details: itemDetails }], undoMessage);
    }

    function checkOffGroup(row: GroupRow, animals = row.openAnimals, details?: CompletionDetails): void {
      const { key, occurrence, openHealthEntryIds } = row;
      if (occurrence.kind === 'health')
        return navigation.navigate('HealthEntryEdit', { dueEntryIds: [...openHealthEntryIds] });
      const groupDetails = details ?? { ...drafts[key], completedAt: getDefaultTime(occurrence) };
      const checkOffs = animals.map(({ id }) => ({
        occurrence,
        animalId: id,
        details: { ...groupDetails, ...drafts[getItemKey(key, id)] },
      }));
      void checkOffItems(checkOffs, describeCheckOff(animals, groupDetails));
    }

    function pressItem(row: ItemRow): void {
      if (row.healthEntry && !row.completion)
        navigation.navigate('HealthEntryDetail', { entryId: row.healthEntry.id });
      else openSheet({ type: 'row', row });
    }

    function pressCheckbox(row: ItemRow): void {
      if (row.completion) openSheet({ type: 'row', row });
      else checkOffItem(row);
    }

    return {
      pressItem,
      pressCheckbox,
      checkOffItem,
      checkOffGroup,
      getDefaultTime,
      toggleExpanded,
      openSheet,
    };
  }, [navigation, clock, timezone, checkOffItems, toggleExpanded, openSheet, drafts, isPastDay]);
}
