import type { ReactNode } from 'react';
import { useMemo } from 'react';

import { getLastReturnDate } from '@domain/archiveChanges';
import type { DateString } from '@domain/dates';
import type { Animal } from '@domain/records';
import { Notice } from '@/components/common/Notice';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { useEnqueueWithUndo } from '../hooks/useEnqueueWithUndo';
import { buildArchiveWrites } from '../services/archiveBatches';
import { getArchiveEffects } from '../services/archiveEffects';
import type { ArchiveFormValues } from '../services/archiveForm';
import { describeArchiveEffects, getArchivedMessage } from '../services/effectLabels';
import { ArchiveFormSheet } from './ArchiveFormSheet';
import { EffectList } from './EffectList';

export type ArchiveSheetProps = {
  animals: readonly Animal[];
  /** `onClose` follows it. */
  onSaved?: () => void;
  onClose: () => void;
};

export function ArchiveSheet({ animals, onSaved, onClose }: ArchiveSheetProps): ReactNode {
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const { createId } = useDevice();
  const enqueueWithUndo = useEnqueueWithUndo();
  const effects = useMemo(() => getArchiveEffects(records, animals, today), [records, animals, today]);

  async function archiveAnimals(values: ArchiveFormValues): Promise<boolean> {
    const writes = buildArchiveWrites(animals, values, createId);
    const isSaved = await enqueueWithUndo(writes, getArchivedMessage(animals, values.reason));
    if (isSaved) onSaved?.();
    return isSaved;
  }

  function renderLateReturnNotice(startDate: DateString): ReactNode {
    const returnedAnimals = animals.filter(
      ({ id }) => (getLastReturnDate(records, id) ?? startDate) > startDate,
    );
    return (
      returnedAnimals.length > 0 && (
        <Notice
          message={`${describeAnimals(returnedAnimals)} came back after this date, so the day of that return is used instead.`}
        />
      )
    );
  }

  return (
    <ArchiveFormSheet
      title={`Archive ${describeAnimals(animals)}`}
      defaultValues={{ reason: null, startDate: today, note: '' }}
      dateBounds={{ maximumDate: today }}
      submitLabel="Archive"
      onSubmit={archiveAnimals}
      onClose={onClose}
      renderDetails={({ reason, startDate }) => (
        <>
          {renderLateReturnNotice(startDate)}
          <EffectList
            lines={describeArchiveEffects(effects, animals, reason)}
            iconColor={reason === 'died' ? 'textSecondary' : 'action'}
          />
        </>
      )}
    />
  );
}
