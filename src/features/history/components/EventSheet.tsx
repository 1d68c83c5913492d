import type { ReactNode } from 'react';

import { getCompletionTitle, getMemberName } from '@domain/groupRecords';
import type { Animal, Completion } from '@domain/records';
import { Notice } from '@/components/common/Notice';
import { StyledText } from '@/components/common/StyledText';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Sheet } from '@/components/modal/Sheet';
import { PeriodEditSheet } from '@/features/archive/components/PeriodEditSheet';
import { describePeriod } from '@/features/archive/services/archiveLabels';
import { describeNote } from '@/features/notes/noteLabels';
import { RoutineSteps } from '@/features/routines/components/RoutineSteps';
import { formatAuthorAndTime } from '@/features/today/services/agendaLabels';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { formatFullDate } from '@/utils/dateFormat';

import type { HistoryEvent } from '../services/historyEvents';

/** Shows the title, instructions and checklist that applied when the item was checked off. */
function CompletionSheet({
  completion,
  onClose,
}: {
  completion: Completion;
  onClose: () => void;
}): ReactNode {
  const records = useGroupRecords();
  const localDay = useLocalDay();
  const revision = records.routineRevisions.get(completion.revisionId ?? '');
  const isDone = completion.status === 'done';
  const byline = formatAuthorAndTime(getMemberName(records, completion.completedBy), completion, localDay);
  return (
    <Sheet
      title={getCompletionTitle(records, completion)}
      subtitle={`Due ${formatFullDate(completion.dueDate)}`}
      onClose={onClose}
    >
      <Notice
        tone={isDone ? 'success' : 'warning'}
        icon={isDone ? 'checkmark-circle' : 'remove-circle'}
        message={`${isDone ? 'Done' : 'Skipped'} ${byline}`}
      />
      {revision && <RoutineSteps revision={revision} checklistDone={completion.checklistDone} />}
      {completion.note ? (
        <FieldFrame label="Note">
          <StyledText selectable>{completion.note}</StyledText>
        </FieldFrame>
      ) : null}
    </Sheet>
  );
}

type EventSheetProps = { animal: Animal; event: HistoryEvent; onClose: () => void };

/** The full text of an event that has no screen of its own. */
export function EventSheet({ animal, event, onClose }: EventSheetProps): ReactNode {
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const canEdit = usePermission('editRecords');
  if ('completion' in event) return <CompletionSheet completion={event.completion} onClose={onClose} />;
  if (event.kind === 'note') {
    return (
      <Sheet title="Note" subtitle={describeNote(records, event.note, today)} onClose={onClose}>
        <StyledText selectable>{event.note.text}</StyledText>
      </Sheet>
    );
  }
  if (event.kind !== 'archived') return null;
  const { period } = event;
  return canEdit ? (
    <PeriodEditSheet animal={animal} period={period} onClose={onClose} />
  ) : (
    <Sheet
      title={describePeriod(period, today)}
      subtitle={`Archived by ${getMemberName(records, period.archivedBy)}`}
      onClose={onClose}
    >
      <StyledText selectable>{period.note}</StyledText>
    </Sheet>
  );
}
