import type { ReactNode } from 'react';
import { useState } from 'react';

import { getMemberName } from '@domain/groupRecords';
import type { Animal, CompletionStatus } from '@domain/records';
import { joinDetails } from '@domain/text';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/modal/Sheet';
import { RoutineSteps } from '@/features/routines/components/RoutineSteps';
import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';

import type { ItemDraft } from '../hooks/useAgendaActions';
import { useCheckOff } from '../hooks/useCheckOff';
import { formatAuthorAndTime, formatDueTime } from '../services/agendaLabels';
import type { RoutineOccurrence } from '../services/agendaTasks';
import { findLastDoneCompletion } from '../services/checkOffWrites';
import { CompletionFields, validateCompletionFields } from './CompletionFields';

type OpenItemSheetProps = {
  occurrence: RoutineOccurrence;
  animal: Animal;
  draft?: ItemDraft;
  onChangeDraft: (draft: ItemDraft) => void;
  onClose: () => void;
};

export function OpenItemSheet({
  occurrence,
  animal,
  draft = { checklistDone: [], note: '' },
  onChangeDraft,
  onClose,
}: OpenItemSheetProps): ReactNode {
  const records = useGroupRecords();
  const { clock } = useDevice();
  const { today, timezone } = useLocalDay();
  const checkOffItems = useCheckOff();
  const canCheckOff = usePermission('editRecords') && occurrence.dueDate <= today;
  const [chosenTime, setChosenTime] = useState<string | null>(null);
  const completedAt = chosenTime ?? clock.getNow().toISOString();
  const errors = validateCompletionFields({ note: draft.note, completedAt }, clock.getNow());
  const lastDone = findLastDoneCompletion(records, occurrence.revision.routineId, animal.id);

  async function resolveItem(status: CompletionStatus): Promise<void> {
    const details = {
      status,
      checklistDone: draft.checklistDone,
      note: draft.note.trim(),
      completedAt: chosenTime ?? clock.getNow().toISOString(),
    };
    onClose();
    await checkOffItems([{ occurrence, animalIds: [animal.id], details }]);
  }

  const isInvalid = Boolean(errors.note ?? errors.completedAt);
  const footer = canCheckOff && (
    <>
      <Button
        label="Mark done"
        icon="checkmark"
        isDisabled={isInvalid}
        onPress={() => void resolveItem('done')}
      />
      <Button
        label="Skip this time"
        variant="plain"
        size="pill"
        isDisabled={isInvalid}
        onPress={() => void resolveItem('skipped')}
      />
    </>
  );

  return (
    <Sheet
      title={occurrence.title}
      subtitle={joinDetails([animal.name, `Due ${formatDueTime(occurrence, today)}`])}
      footer={footer}
      onClose={onClose}
    >
      <Notice
        tone="action"
        icon="time-outline"
        message={
          lastDone
            ? `Last done ${formatAuthorAndTime(getMemberName(records, lastDone.completedBy), lastDone, { today, timezone })}`
            : 'Not done in the last 30 days'
        }
      />
      <RoutineSteps
        revision={occurrence.revision}
        checklistDone={draft.checklistDone}
        onChange={canCheckOff ? (checklistDone) => onChangeDraft({ ...draft, checklistDone }) : undefined}
      />
      {canCheckOff && (
        <CompletionFields
          note={draft.note}
          completedAt={completedAt}
          errors={errors}
          onChangeNote={(note) => onChangeDraft({ ...draft, note })}
          onChangeTime={setChosenTime}
        />
      )}
    </Sheet>
  );
}
