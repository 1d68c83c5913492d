import type { ReactNode } from 'react';
import { useState } from 'react';

import { useGroupRecords } from '@/services/sync/hooks';

import type { AgendaActions, ItemDraft } from '../hooks/useAgendaActions';
import type { GroupRow, ItemRow } from '../services/agenda';
import { findItemCompletion } from '../services/checkOffWrites';
import { CheckOffSheet } from './CheckOffSheet';
import { CompletedItemSheet } from './CompletedItemSheet';
import { GroupCheckOffSheet } from './GroupCheckOffSheet';
import { LastDoneNotice } from './LastDoneNotice';

type RowSheetProps = {
  /** The row as it was when tapped. */
  row: ItemRow | GroupRow;
  savedDraft?: ItemDraft;
  actions: AgendaActions;
  /** `draft` is undefined when there is nothing to keep. */
  onClose: (draft?: ItemDraft) => void;
};

/** The sheet for a row's current state, so that another member's check-off shows while it is open. */
export function RowSheet({ row, savedDraft, actions, onClose }: RowSheetProps): ReactNode {
  const records = useGroupRecords();
  const [draft, setDraft] = useState(savedDraft ?? { checklistDone: [], note: '' });
  const { occurrence } = row;
  const note = draft.note.trim();

  if (row.type === 'item') {
    const completion =
      occurrence.kind === 'routine'
        ? findItemCompletion(records, occurrence, row.animal.id)
        : records.healthCompletions.get(row.completion?.id ?? '');
    if (completion) {
      return (
        <CompletedItemSheet
          key={completion.id}
          completion={completion}
          animal={row.animal}
          unsavedNote={row.completion ? '' : note}
          onClose={() => onClose()}
        />
      );
    }
  }
  if (occurrence.kind === 'health') return null;

  const sheetProps = {
    occurrence,
    draft,
    onChangeDraft: setDraft,
    getDefaultTime: actions.getDefaultTime,
    onClose: () => onClose(note || draft.checklistDone.includes(true) ? { ...draft, note } : undefined),
  };
  return row.type === 'group' ? (
    <GroupCheckOffSheet
      {...sheetProps}
      animals={row.openAnimals}
      onResolve={(animals, details) => actions.checkOffGroup(row, animals, details)}
    />
  ) : (
    <CheckOffSheet
      {...sheetProps}
      animals={[row.animal]}
      onResolve={(details) => actions.checkOffItem(row, details)}
    >
      <LastDoneNotice routineId={occurrence.revision.routineId} animalId={row.animal.id} />
    </CheckOffSheet>
  );
}
