import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';

import type { RoutineSettings } from '@domain/records';
import { isPausedOn } from '@domain/recurrence';
import type { RoutineDetails } from '@domain/schedule';
import { CardList } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { useEnqueueWrite } from '@/services/sync/useEnqueueWrite';

import { hasRoutineEnded } from '../services/routineLabels';
import { PauseSheet } from './PauseSheet';

export function RoutineActions({ details }: { details: RoutineDetails }): ReactNode {
  const {
    routine: { id },
    latestRevision,
  } = details;
  const navigation = useNavigation();
  const enqueueWrite = useEnqueueWrite();
  const { createId } = useDevice();
  const { today } = useLocalDay();
  const [sheetName, setSheetName] = useState<'pause' | 'delete' | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const isPaused = isPausedOn(latestRevision, today);

  function setPauseState(pauseState: Pick<RoutineSettings, 'active' | 'resumeDate'>): void {
    closeSheet();
    void enqueueWrite({
      kind: 'updateRoutine',
      payload: { id, changes: { revisionId: createId(), ...pauseState } },
    });
  }

  function deleteRoutine(): void {
    closeSheet();
    navigation.goBack();
    void enqueueWrite({ kind: 'deleteRoutine', payload: { id } });
  }

  return (
    <>
      <CardList>
        {isPaused && (
          <ListRow
            title="Resume"
            subtitle="Starts again today"
            leading={<IconCircle icon="play-outline" tone="success" />}
            onPress={() => setPauseState({ active: true, resumeDate: null })}
          />
        )}
        {!isPaused && !hasRoutineEnded(details, today) && (
          <ListRow
            title="Pause"
            leading={<IconCircle icon="pause-outline" tone="warning" />}
            onPress={() => setSheetName('pause')}
          />
        )}
        <ListRow
          title="Duplicate"
          leading={<IconCircle icon="copy-outline" />}
          onPress={() => navigation.navigate('RoutineEdit', { copyOfRoutineId: id })}
        />
        <ListRow
          title="Delete"
          titleColor="danger"
          leading={<IconCircle icon="trash-outline" tone="danger" />}
          onPress={() => setSheetName('delete')}
        />
      </CardList>
      {sheetName === 'pause' && (
        <PauseSheet
          title={latestRevision.title}
          onConfirm={(resumeDate) => setPauseState({ active: false, resumeDate })}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'delete' && (
        <ConfirmSheet
          title={`Delete ${latestRevision.title}?`}
          message="Its open items leave everyone's Today. What was already checked off stays in each animal's history."
          confirmLabel="Delete routine"
          isDestructive
          onConfirm={deleteRoutine}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
