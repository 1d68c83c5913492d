import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/services/session/SessionContext';

/** Props for a list. A failed refresh shows in the offline banner. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { engine } = useSession();
  const { isPending, mutate } = useMutation({ mutationFn: () => engine.syncNow() });
  return { refreshing: isPending, onRefresh: mutate };
}
