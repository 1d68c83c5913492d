import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';

import { getOpenArchivePeriod } from '@domain/animals';
import { isPausedOn } from '@domain/recurrence';
import { formatCount, joinDetails } from '@domain/text';
import { Button } from '@/components/common/Button';
import { CardList } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { FieldFrame } from '@/components/form/FieldFrame';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Sheet } from '@/components/modal/Sheet';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { describeRoutineSchedule } from '@/features/routines/services/routineLabels';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { SAVE_FAILURE_MESSAGE, useEnqueueWithUndo } from '../hooks/useEnqueueWithUndo';
import { buildUnarchiveWrites } from '../services/archiveBatches';
import type { AffectedRoutine } from '../services/archiveEffects';
import { getUnarchiveEffects } from '../services/archiveEffects';
import { describeUnarchiveEffects } from '../services/effectLabels';
import type { ArchiveSheetProps } from './ArchiveSheet';
import { EffectList } from './EffectList';

export function UnarchiveSheet({ animals, onSaved, onClose }: ArchiveSheetProps): ReactNode {
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const enqueueWithUndo = useEnqueueWithUndo();
  const [endedRoutineIds, setEndedRoutineIds] = useState<string[]>([]);
  const effects = useMemo(() => getUnarchiveEffects(records, animals, today), [records, animals, today]);
  const subject = describeAnimals(animals);
  const isResuming = ({ details }: AffectedRoutine): boolean => !endedRoutineIds.includes(details.routine.id);

  const unarchiving = useMutation({
    async mutationFn() {
      const periods = animals.flatMap(({ id }) => getOpenArchivePeriod(records, id) ?? []);
      const endedAssignments = effects.routines.flatMap((routine) =>
        isResuming(routine) ? [] : routine.assignments,
      );
      return enqueueWithUndo(buildUnarchiveWrites(periods, endedAssignments, today), `Unarchived ${subject}`);
    },
    onSuccess(isSaved) {
      if (!isSaved) return;
      onSaved?.();
      onClose();
    },
  });

  function renderRoutine(affectedRoutine: AffectedRoutine): ReactNode {
    const { details, assignments } = affectedRoutine;
    const { routine, latestRevision } = details;
    return (
      <SwitchRow
        key={routine.id}
        title={latestRevision.title}
        subtitle={joinDetails([
          isPausedOn(latestRevision, today) ? 'Stays paused' : describeRoutineSchedule(details),
          latestRevision.instructions,
          animals.length > 1 && formatCount(assignments.length, 'animal'),
        ])}
        isOn={isResuming(affectedRoutine)}
        onChange={(isOn) =>
          setEndedRoutineIds(
            isOn ? endedRoutineIds.filter((id) => id !== routine.id) : [...endedRoutineIds, routine.id],
          )
        }
      />
    );
  }

  const footer = (
    <>
      {unarchiving.data === false && <Notice tone="danger" message={SAVE_FAILURE_MESSAGE} />}
      <Button label="Unarchive" isBusy={unarchiving.isPending} onPress={() => unarchiving.mutate()} />
    </>
  );

  return (
    <Sheet
      title={`Unarchive ${subject}`}
      subtitle="Back among your active animals from today"
      footer={footer}
      onClose={onClose}
    >
      {effects.routines.length > 0 && (
        <FieldFrame label="Routines that resume" hint={`Switch off any that no longer apply to ${subject}.`}>
          <CardList>{effects.routines.map(renderRoutine)}</CardList>
        </FieldFrame>
      )}
      <EffectList lines={describeUnarchiveEffects(effects)} />
    </Sheet>
  );
}
