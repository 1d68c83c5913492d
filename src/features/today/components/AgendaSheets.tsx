import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { useGroupRecords } from '@/services/sync/hooks';
import { useEnqueueWrite } from '@/services/sync/useEnqueueWrite';

import type { AgendaActions, AgendaSheet, ItemDraft, ItemDrafts } from '../hooks/useAgendaActions';
import type { GroupRow } from '../services/agenda';
import type { AgendaTask } from '../services/agendaTasks';
import { buildUncheckWrites, findItemCompletion } from '../services/checkOffWrites';
import { CatchUpSheet } from './CatchUpSheet';
import { CheckOffSheet } from './CheckOffSheet';
import { CompletedItemSheet } from './CompletedItemSheet';
import { GroupCheckOffSheet } from './GroupCheckOffSheet';
import { LastDoneNotice } from './LastDoneNotice';

function UncheckGroupSheet({ row, onClose }: { row: GroupRow; onClose: () => void }): ReactNode {
  const enqueueWrite = useEnqueueWrite();

  function uncheckGroup(): void {
    onClose();
    void enqueueWrite(...buildUncheckWrites(row.completions.map(({ id }) => id)));
  }

  return (
    <ConfirmSheet
      title={`Uncheck ${row.occurrence.title} for ${describeAnimals(row.animals)}?`}
      message={`This removes what ${row.authorNames} checked off, with any notes. It will show as not done on everyone's phone, so someone may do it again.`}
      confirmLabel="Yes, uncheck them"
      isDestructive
      onConfirm={uncheckGroup}
      onClose={onClose}
    />
  );
}

type AgendaSheetsProps = {
  sheet: AgendaSheet;
  overdueTasks: readonly AgendaTask[];
  drafts: ItemDrafts;
  onChangeDraft: (rowKey: string, draft?: ItemDraft) => void;
  actions: AgendaActions;
  onClose: () => void;
};

export function AgendaSheets({
  sheet,
  overdueTasks,
  drafts,
  onChangeDraft,
  actions,
  onClose,
}: AgendaSheetsProps): ReactNode {
  const records = useGroupRecords();
  if (sheet.type === 'catchUp') return <CatchUpSheet overdueTasks={overdueTasks} onClose={onClose} />;
  if (sheet.type === 'uncheckGroup') return <UncheckGroupSheet row={sheet.row} onClose={onClose} />;

  const { key, occurrence } = sheet.row;
  if (sheet.type === 'item') {
    const { animal } = sheet.row;
    // The completion is looked up on each render, so that an open sheet shows another member's check-off at once.
    const completion =
      occurrence.kind === 'routine'
        ? findItemCompletion(records, occurrence, animal.id)
        : records.healthCompletions.get(sheet.row.completion?.id ?? '');
    if (completion)
      return (
        <CompletedItemSheet key={completion.id} completion={completion} animal={animal} onClose={onClose} />
      );
  }
  if (occurrence.kind === 'health') return null;

  const checkOffProps = {
    occurrence,
    initialDraft: drafts[key],
    getDefaultTime: actions.getDefaultTime,
    onClose(draft?: ItemDraft): void {
      onChangeDraft(key, draft);
      onClose();
    },
  };
  return sheet.type === 'group' ? (
    <GroupCheckOffSheet
      {...checkOffProps}
      animals={sheet.row.openAnimals}
      onResolve={(animals, details) => actions.checkOffGroup(sheet.row, animals, details)}
    />
  ) : (
    <CheckOffSheet
      {...checkOffProps}
      animals={[sheet.row.animal]}
      onResolve={(details) => actions.checkOffItem(sheet.row, details)}
    >
      <LastDoneNotice routineId={occurrence.revision.routineId} animalId={sheet.row.animal.id} />
    </CheckOffSheet>
  );
}
