import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { useEnqueueWrite } from '@/services/sync/useEnqueueWrite';

import type { GroupRow } from '../services/agenda';
import { buildUncheckWrites } from '../services/checkOffWrites';

export function UncheckGroupSheet({ row, onClose }: { row: GroupRow; onClose: () => void }): ReactNode {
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
