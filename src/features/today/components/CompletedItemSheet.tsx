import type { ReactNode } from 'react';
import { useState } from 'react';

import { getCompletionTitle, getMemberName } from '@domain/groupRecords';
import type { Animal, Completion } from '@domain/records';
import { joinDetails } from '@domain/text';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { StyledText } from '@/components/common/StyledText';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { DiscardSheet } from '@/components/modal/DiscardSheet';
import { Sheet } from '@/components/modal/Sheet';
import { RoutineSteps } from '@/features/routines/components/RoutineSteps';
import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { usePermission } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { useEnqueueWrite } from '@/services/sync/useEnqueueWrite';
import type { Write } from '@/services/sync/writes';
import { pickChangedFields } from '@/utils/pickChangedFields';

import { formatAuthorAndTime, formatDueDayAndTime } from '../services/agendaLabels';
import { CompletionFields, validateCompletionFields } from './CompletionFields';

type CompletedItemSheetProps = {
  completion: Completion;
  animal: Animal;
  /** What the user had typed when another member resolved the item. It is offered as an edit. */
  unsavedNote?: string;
  onClose: () => void;
};

/** Shows who resolved an item, with the instructions that applied then. Editors correct or uncheck it here. */
export function CompletedItemSheet({
  completion,
  animal,
  unsavedNote,
  onClose,
}: CompletedItemSheetProps): ReactNode {
  const records = useGroupRecords();
  const enqueueWrite = useEnqueueWrite();
  const { userId } = useSession();
  const { clock } = useDevice();
  const { today, timezone } = useLocalDay();
  const canEdit = usePermission('editRecords');
  const [edits, setEdits] = useState<Partial<Pick<Completion, 'note' | 'completedAt' | 'checklistDone'>>>(
    unsavedNote ? { note: joinDetails([completion.note, unsavedNote]) } : {},
  );
  const [confirmation, setConfirmation] = useState<'uncheck' | 'discard' | null>(null);

  const values = { ...completion, ...edits };
  const changes = pickChangedFields(completion, edits);
  const hasChanges = canEdit && Object.keys(changes).length > 0;
  const errors = validateCompletionFields(values, clock.getNow());
  const revision = records.routineRevisions.get(completion.revisionId ?? '');
  const timeSlot = revision?.timeSlots.find(({ id }) => id === completion.timeSlotId);
  const authorName = getMemberName(records, completion.completedBy);
  const isDone = completion.status === 'done';

  function saveWrite(write: Write): void {
    onClose();
    void enqueueWrite(write);
  }

  const uncheckItem = (): void => saveWrite({ kind: 'deleteCompletions', payload: { ids: [completion.id] } });
  const footer = hasChanges ? (
    <Button
      label="Save changes"
      isDisabled={Boolean(errors.note ?? errors.completedAt)}
      onPress={() => saveWrite({ kind: 'updateCompletion', payload: { id: completion.id, changes } })}
    />
  ) : (
    <Button
      label="Uncheck"
      variant="dangerSoft"
      onPress={completion.completedBy === userId ? uncheckItem : () => setConfirmation('uncheck')}
    />
  );

  return (
    <Sheet
      title={getCompletionTitle(records, completion)}
      subtitle={joinDetails([animal.name, formatDueDayAndTime(completion.dueDate, timeSlot, today)])}
      footer={canEdit && footer}
      onClose={hasChanges ? () => setConfirmation('discard') : onClose}
    >
      <Notice
        tone={isDone ? 'success' : 'warning'}
        icon={isDone ? 'checkmark-circle' : 'remove-circle'}
        message={`Already ${isDone ? 'done' : 'skipped'} ${formatAuthorAndTime(authorName, completion, { today, timezone })}`}
      />
      {revision && (
        <RoutineSteps
          revision={revision}
          checklistDone={values.checklistDone}
          onChange={canEdit ? (checklistDone) => setEdits({ ...edits, checklistDone }) : undefined}
        />
      )}
      {canEdit && (
        <CompletionFields
          isSkipped={!isDone}
          note={values.note}
          completedAt={values.completedAt}
          errors={errors}
          onChangeNote={(note) => setEdits({ ...edits, note })}
          onChangeTime={(completedAt) => setEdits({ ...edits, completedAt })}
        />
      )}
      {!canEdit && completion.note ? <StyledText>{completion.note}</StyledText> : null}
      {confirmation === 'uncheck' && (
        <ConfirmSheet
          title={`Remove ${authorName}'s check-off?`}
          message={`It will show as not done on everyone's phone, so someone may do it again for ${animal.name}.`}
          confirmLabel="Yes, uncheck it"
          isDestructive
          onConfirm={uncheckItem}
          onClose={() => setConfirmation(null)}
        />
      )}
      {confirmation === 'discard' && (
        <DiscardSheet onDiscard={onClose} onClose={() => setConfirmation(null)} />
      )}
    </Sheet>
  );
}
