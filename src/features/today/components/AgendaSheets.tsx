import type { ReactNode } from 'react';

import { AnimalPickerSheet } from '@/features/animals/components/AnimalPickerSheet';
import { useGroupRecords } from '@/services/sync/hooks';

import type { AgendaActions, AgendaSheet, ItemDraft } from '../hooks/useAgendaActions';
import type { AgendaTask } from '../services/agendaTasks';
import { findItemCompletion } from '../services/checkOffWrites';
import { CatchUpSheet } from './CatchUpSheet';
import { CompletedItemSheet } from './CompletedItemSheet';
import { OpenItemSheet } from './OpenItemSheet';

type AgendaSheetsProps = {
  sheet: AgendaSheet;
  overdueTasks: readonly AgendaTask[];
  drafts: Record<string, ItemDraft>;
  onChangeDraft: (rowKey: string, draft: ItemDraft) => void;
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
  if (sheet.type === 'leaveOut') {
    const { occurrence, openAnimals } = sheet.row;
    return (
      <AnimalPickerSheet
        title={occurrence.title}
        animals={openAnimals}
        initialIds={openAnimals.map(({ id }) => id)}
        getConfirmLabel={(selectedCount) => `Check off ${selectedCount}`}
        onConfirm={(animalIds) =>
          actions.checkOffGroup(
            sheet.row,
            animalIds.flatMap((id) => records.animals.get(id) ?? []),
          )
        }
        onClose={onClose}
      />
    );
  }

  // The completion is looked up on each render, so that an open sheet shows another member's check-off at once.
  const { key, occurrence, animal } = sheet.row;
  const completion =
    occurrence.kind === 'routine'
      ? findItemCompletion(records, occurrence, animal.id)
      : records.healthCompletions.get(sheet.row.completion?.id ?? '');
  if (completion)
    return (
      <CompletedItemSheet key={completion.id} completion={completion} animal={animal} onClose={onClose} />
    );
  if (occurrence.kind === 'health') return null;
  return (
    <OpenItemSheet
      occurrence={occurrence}
      animal={animal}
      draft={drafts[key]}
      onChangeDraft={(draft) => onChangeDraft(key, draft)}
      onClose={onClose}
    />
  );
}
