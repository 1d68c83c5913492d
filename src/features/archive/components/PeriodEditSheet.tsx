import type { ReactNode } from 'react';
import { useState } from 'react';

import { getStartDateRange } from '@domain/archiveChanges';
import { getMemberName } from '@domain/groupRecords';
import type { Animal, ArchivePeriod } from '@domain/records';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { useEnqueueWrite } from '@/services/sync/useEnqueueWrite';
import { pickChangedFields } from '@/utils/pickChangedFields';

import type { ArchiveFormValues } from '../services/archiveForm';
import { ArchiveFormSheet } from './ArchiveFormSheet';

/** `period` is the period as it was when the sheet opened, so that a save does not undo another member's edit. */
type PeriodEditSheetProps = { animal: Animal; period: ArchivePeriod; onClose: () => void };

export function PeriodEditSheet({ animal, period, onClose }: PeriodEditSheetProps): ReactNode {
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const enqueueWrite = useEnqueueWrite();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { id, reason, startDate, note } = period;

  async function saveChanges(values: ArchiveFormValues): Promise<boolean> {
    const changes = pickChangedFields(period, values);
    return (
      Object.keys(changes).length === 0 ||
      enqueueWrite({ kind: 'updateArchivePeriod', payload: { id, changes } })
    );
  }

  function removePeriod(): void {
    onClose();
    void enqueueWrite({ kind: 'deleteArchivePeriods', payload: { ids: [id] } });
  }

  return (
    <ArchiveFormSheet
      title="Archive details"
      subtitle={`${animal.name} was archived by ${getMemberName(records, period.archivedBy)}`}
      defaultValues={{ reason, startDate, note }}
      dateBounds={getStartDateRange(records, period, today)}
      submitLabel="Save changes"
      onSubmit={saveChanges}
      onClose={onClose}
      renderDetails={() => (
        <>
          <Button
            label="Archived by mistake?"
            variant="plain"
            size="pill"
            onPress={() => setIsConfirmingRemoval(true)}
          />
          {isConfirmingRemoval && (
            <ConfirmSheet
              title="Remove this from the history?"
              message={`It will be as if ${animal.name} hadn't been archived then. Its reason and note are deleted, and care not checked off on those days counts as missed.`}
              confirmLabel="Remove"
              isDestructive
              onConfirm={removePeriod}
              onClose={() => setIsConfirmingRemoval(false)}
            />
          )}
        </>
      )}
    />
  );
}
