import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { Animal } from '@domain/records';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { toDeviceInstant } from '@/utils/deviceTime';

import type { GroupRow, ItemRow } from '../services/agenda';
import type { RoutineOccurrence } from '../services/agendaTasks';
import { useCheckOff } from './useCheckOff';

export type AgendaSheet =
  { type: 'item'; row: ItemRow } | { type: 'leaveOut'; row: GroupRow } | { type: 'catchUp' };

/** What the user entered in an open item's sheet. It is kept when the sheet closes, and stored with the completion. */
export type ItemDraft = { checklistDone: boolean[]; note: string };

export type AgendaActions = {
  pressCheckbox: (row: ItemRow, draft?: ItemDraft) => void;
  pressItem: (row: ItemRow) => void;
  checkOffGroup: (row: GroupRow, animals?: readonly Animal[]) => void;
  toggleExpanded: (key: string) => void;
  openSheet: (sheet: AgendaSheet) => void;
};

type AgendaActionOptions = Pick<AgendaActions, 'toggleExpanded' | 'openSheet'> & {
  isFillingInPastDay: boolean;
};

/** The result keeps its identity across check-offs, so that memoized rows do not re-render. */
export function useAgendaActions({
  toggleExpanded,
  openSheet,
  isFillingInPastDay,
}: AgendaActionOptions): AgendaActions {
  const navigation = useNavigation();
  const { clock } = useDevice();
  const { timezone } = useLocalDay();
  const checkOffItems = useCheckOff();

  return useMemo(() => {
    const getCompletedAt = ({ dueDate, timeSlot }: RoutineOccurrence): string =>
      (isFillingInPastDay
        ? toDeviceInstant(dueDate, timeSlot.timeOfDay, timezone)
        : clock.getNow()
      ).toISOString();

    function pressItem(row: ItemRow): void {
      if (row.healthEntry && !row.completion)
        navigation.navigate('HealthEntryDetail', { entryId: row.healthEntry.id });
      else openSheet({ type: 'item', row });
    }

    function pressCheckbox(row: ItemRow, draft?: ItemDraft): void {
      const { occurrence, animal, completion, healthEntry } = row;
      if (completion) openSheet({ type: 'item', row });
      else if (healthEntry) navigation.navigate('HealthEntryEdit', { dueEntryIds: [healthEntry.id] });
      else if (occurrence.kind === 'routine') {
        void checkOffItems([
          {
            occurrence,
            animalIds: [animal.id],
            details: { ...draft, completedAt: getCompletedAt(occurrence) },
          },
        ]);
      }
    }

    function checkOffGroup(
      { occurrence, openAnimals, openHealthEntryIds }: GroupRow,
      animals = openAnimals,
    ): void {
      if (occurrence.kind === 'health')
        return navigation.navigate('HealthEntryEdit', { dueEntryIds: [...openHealthEntryIds] });
      const checkOff = {
        occurrence,
        animalIds: animals.map(({ id }) => id),
        details: { completedAt: getCompletedAt(occurrence) },
      };
      void checkOffItems([checkOff], `Checked off ${describeAnimals(animals)}`);
    }

    return { pressItem, pressCheckbox, checkOffGroup, toggleExpanded, openSheet };
  }, [navigation, clock, timezone, checkOffItems, toggleExpanded, openSheet, isFillingInPastDay]);
}
