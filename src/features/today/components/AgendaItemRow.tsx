import type { ReactNode } from 'react';

import { formatCount, joinDetails } from '@domain/text';
import { AnimalAvatar } from '@/components/common/AnimalAvatar';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { formatTag } from '@/features/animals/services/animalLabels';
import { HEALTH_TYPE_DETAILS } from '@/features/health/healthEntryTypes';
import { PendingMark } from '@/features/sync/components/PendingMark';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';

import type { AgendaActions, ItemDraft } from '../hooks/useAgendaActions';
import { useLateness } from '../hooks/useLateness';
import type { ItemRow } from '../services/agenda';
import {
  describeCompletions,
  formatDoneTitle,
  formatDueTime,
  formatOpenSubtitle,
} from '../services/agendaLabels';
import { DueStatus } from './DueStatus';
import { ItemCheckbox } from './ItemCheckbox';

type AgendaItemRowProps = { row: ItemRow; draft?: ItemDraft; actions: AgendaActions };

function describeOpenItem({ occurrence }: ItemRow, draft?: ItemDraft): string {
  if (occurrence.kind === 'health') return HEALTH_TYPE_DETAILS[occurrence.healthType].label;
  const { instructions, checklist } = occurrence.revision;
  const tickedCount = draft?.checklistDone.filter(Boolean).length ?? 0;
  return joinDetails([
    instructions,
    checklist.length > 0 && `${tickedCount} of ${formatCount(checklist.length, 'step')}`,
  ]);
}

export function AgendaItemRow({ row, draft, actions }: AgendaItemRowProps): ReactNode {
  const { occurrence, animal, completion, authorName = '', isInGroup } = row;
  const localDay = useLocalDay();
  const { today } = localDay;
  const lateTime = useLateness(occurrence) && formatDueTime(occurrence, today);
  const canCheckOff = usePermission('editRecords') && occurrence.dueDate <= today;
  // A row keeps its text, and so its height, until it moves to the Done section.
  const settledCompletion = row.section === 'done' ? completion : undefined;
  const taskTitle = settledCompletion ? formatDoneTitle(occurrence) : occurrence.title;
  const label = [`${occurrence.title} for ${animal.name}`, formatDueTime(occurrence, today)]
    .filter(Boolean)
    .join(', ');

  function getSubtitle(): string {
    if (settledCompletion) {
      const summary = joinDetails([
        !isInGroup && animal.name,
        describeCompletions(occurrence, [settledCompletion], authorName, localDay),
      ]);
      return settledCompletion.note ? `${summary}\n“${settledCompletion.note}”` : summary;
    }
    if (isInGroup) return joinDetails([formatTag(animal), animal.location]);
    return formatOpenSubtitle(animal.name, lateTime, describeOpenItem(row, draft));
  }

  const completedStatus = settledCompletion && (
    <>
      <PendingMark recordId={settledCompletion.id} />
      {!canCheckOff && (
        <Icon
          name={settledCompletion.status === 'done' ? 'checkmark-circle' : 'remove-circle'}
          size={24}
          color={settledCompletion.status === 'done' ? 'success' : 'warning'}
        />
      )}
    </>
  );

  return (
    <ListRow
      testID="agenda-item"
      title={isInGroup ? animal.name : taskTitle}
      titleColor={completion ? 'textSecondary' : 'text'}
      subtitle={getSubtitle()}
      leading={<AnimalAvatar animal={animal} />}
      badge={!settledCompletion && <DueStatus occurrence={occurrence} isHidden={completion !== undefined} />}
      trailing={completedStatus}
      control={
        canCheckOff && (
          <ItemCheckbox
            label={label}
            status={completion?.status}
            onPress={() => actions.pressCheckbox(row)}
          />
        )
      }
      onPress={() => actions.pressItem(row)}
    />
  );
}
