import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';
import { isPendingWrite } from '@/services/sync/queuedWrite';

/** Returns a function that sends an online-only write, and resolves once its result is on screen. */
export function useFileWrite(): (sendRequest: () => Promise<unknown>) => Promise<void> {
  const { engine } = useSession();
  const { groupId } = useGroup();
  return async (sendRequest) => {
    // The animal itself may still be in the queue.
    if (engine.queue.writes.some(isPendingWrite)) await engine.syncNow();
    await sendRequest();
    // The write has succeeded, and the sync loop retries a failed pull.
    await engine.pullGroup(groupId).catch(() => undefined);
  };
}
