import type { ReactNode } from 'react';
import { useState } from 'react';

import type { Timestamp } from '@domain/dates';
import type { Animal, CompletionStatus } from '@domain/records';
import { joinDetails } from '@domain/text';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/modal/Sheet';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { RoutineSteps } from '@/features/routines/components/RoutineSteps';
import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { usePermission } from '@/services/session/GroupContext';

import type { ItemDraft } from '../hooks/useAgendaActions';
import { formatDueDayAndTime } from '../services/agendaLabels';
import type { RoutineOccurrence } from '../services/agendaTasks';
import type { CompletionDetails } from '../services/checkOffWrites';
import { CompletionFields, validateCompletionFields } from './CompletionFields';

export type CheckOffSheetProps = {
  occurrence: RoutineOccurrence;
  animals: readonly Animal[];
  draft: ItemDraft;
  onChangeDraft: (draft: ItemDraft) => void;
  getDefaultTime: (occurrence: RoutineOccurrence) => Timestamp;
  onResolve: (details: CompletionDetails) => void;
  /** Also follows `onResolve`. */
  onClose: () => void;
  /** Shown above the instructions. */
  children: ReactNode;
};

/** Completes or skips one occurrence for `animals`, with steps, a time and a note. It is read-only for a viewer or a future day. */
export function CheckOffSheet({
  occurrence,
  animals,
  draft,
  onChangeDraft,
  getDefaultTime,
  onResolve,
  onClose,
  children,
}: CheckOffSheetProps): ReactNode {
  const { clock } = useDevice();
  const { today } = useLocalDay();
  const canCheckOff = usePermission('editRecords') && occurrence.dueDate <= today;
  const { checklistDone, note } = draft;
  const [chosenTime, setChosenTime] = useState<Timestamp | null>(null);
  const getCompletedAt = (): Timestamp => chosenTime ?? getDefaultTime(occurrence);
  const errors = validateCompletionFields({ note, completedAt: getCompletedAt() }, clock.getNow());

  function resolveItems(status: CompletionStatus): void {
    onResolve({ checklistDone, note: note.trim(), status, completedAt: getCompletedAt() });
    onClose();
  }

  const isDisabled = animals.length === 0 || Boolean(errors.note ?? errors.completedAt);
  const footer = canCheckOff && (
    <>
      <Button
        label={animals.length > 1 ? `Mark ${animals.length} done` : 'Mark done'}
        icon="checkmark"
        isDisabled={isDisabled}
        onPress={() => resolveItems('done')}
      />
      <Button
        label="Skip this time"
        variant="plain"
        size="pill"
        isDisabled={isDisabled}
        onPress={() => resolveItems('skipped')}
      />
    </>
  );

  return (
    <Sheet
      title={occurrence.title}
      subtitle={joinDetails([
        describeAnimals(animals),
        formatDueDayAndTime(occurrence.dueDate, occurrence.timeSlot, today),
      ])}
      footer={footer}
      onClose={onClose}
    >
      {children}
      <RoutineSteps
        revision={occurrence.revision}
        checklistDone={checklistDone}
        onChange={canCheckOff ? (nextDone) => onChangeDraft({ note, checklistDone: nextDone }) : undefined}
      />
      {canCheckOff && (
        <CompletionFields
          note={note}
          completedAt={getCompletedAt()}
          errors={errors}
          onChangeNote={(nextNote) => onChangeDraft({ note: nextNote, checklistDone })}
          onChangeTime={setChosenTime}
        />
      )}
    </Sheet>
  );
}
