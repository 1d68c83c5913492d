import { useCallback } from 'react';

import { useToast } from '@/components/common/ToastContext';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';

import { WriteTooLargeError } from './WriteQueue';
import type { Write } from './writes';

/** Queues writes in order for the selected group. Resolves with false, after telling the user, if the phone could not store one. */
export function useEnqueueWrite(): (...writes: Write[]) => Promise<boolean> {
  const { engine } = useSession();
  const { groupId } = useGroup();
  const showToast = useToast();
  return useCallback(
    async (...writes) => {
      try {
        for (const write of writes) await engine.enqueueWrite(groupId, write);
        return true;
      } catch (error) {
        const reason =
          error instanceof WriteTooLargeError
            ? 'Try fewer animals at a time, or a shorter note.'
            : "This phone's storage may be full.";
        showToast({ message: `Couldn't save. ${reason}` });
        return false;
      }
    },
    [engine, groupId, showToast],
  );
}
