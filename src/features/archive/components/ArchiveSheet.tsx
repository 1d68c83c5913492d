import type { ReactNode } from 'react';

import { getOpenArchivePeriod } from '@domain/animals';
import { getLastReturnDate } from '@domain/archiveChanges';
import type { DateString } from '@domain/dates';
import type { Animal } from '@domain/records';
import { Notice } from '@/components/common/Notice';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { useSession } from '@/services/session/SessionContext';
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

export function ArchiveSheet({ animals: chosenAnimals, onSaved, onClose }: ArchiveSheetProps): ReactNode {
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const { createId } = useDevice();
  const enqueueWithUndo = useEnqueueWithUndo();
  const { userId } = useSession();
  // Another member can archive some of the animals while the sheet is open.
  const animalsArchivedByOthers = chosenAnimals.filter(({ id }) => {
    const period = getOpenArchivePeriod(records, id);
    return period && period.archivedBy !== userId;
  });
  const animals = chosenAnimals.filter((animal) => !animalsArchivedByOthers.includes(animal));
  const effects = getArchiveEffects(records, animals, today);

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
      title={`Archive ${describeAnimals(chosenAnimals)}`}
      defaultValues={{ reason: null, startDate: today, note: '' }}
      dateBounds={{ maximumDate: today }}
      submitLabel="Archive"
      isSubmitDisabled={animals.length === 0}
      warning={
        animalsArchivedByOthers.length > 0
          ? `Someone else has just archived ${describeAnimals(animalsArchivedByOthers)}. Their details are kept.`
          : null
      }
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
