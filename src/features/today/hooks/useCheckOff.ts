import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback, useState } from 'react';

import { useToast } from '@/components/common/ToastContext';
import { useDevice } from '@/services/device/DeviceContext';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';
import { useEnqueueWrite } from '@/services/sync/useEnqueueWrite';
import { createTaskQueue } from '@/utils/async';

import type { CheckOff } from '../services/checkOffWrites';
import { buildCheckWrites, buildCompletions, buildUncheckWrites } from '../services/checkOffWrites';

/** With `undoMessage`, a toast offers Undo. */
type CheckOffItems = (checkOffs: CheckOff[], undoMessage?: string) => Promise<void>;

export function useCheckOff(): CheckOffItems {
  const { engine } = useSession();
  const { groupId } = useGroup();
  const { createId } = useDevice();
  const enqueueWrite = useEnqueueWrite();
  const showToast = useToast();
  // A second tap waits for the first to be stored, and then finds its items completed.
  const [runExclusively] = useState(createTaskQueue);

  return useCallback(
    (checkOffs, undoMessage) =>
      runExclusively(async () => {
        const records = engine.getRecords(groupId);
        const completions = records ? buildCompletions(records, checkOffs, createId) : [];
        if (completions.length === 0 || !(await enqueueWrite(...buildCheckWrites(completions)))) return;
        impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
        const undoCheckOff = (): void =>
          void enqueueWrite(...buildUncheckWrites(completions.map(({ id }) => id)));
        if (undoMessage)
          showToast({ message: undoMessage, action: { label: 'Undo', onPress: undoCheckOff } });
      }),
    [runExclusively, engine, groupId, createId, enqueueWrite, showToast],
  );
}
