import { formatCount } from '@domain/text';
import { useUnsentPhotos } from '@/features/photos/hooks/useUnsentPhotos';
import { useQueuedWrites } from '@/services/sync/hooks';

/** Describes the writes and photos that the server has not accepted, in one group or in all. Null when there are none. */
export function useUnsentWarning(groupId?: string): string | null {
  const writeCount = useQueuedWrites().filter(
    ({ origin, state }) => state.status !== 'acknowledged' && (!groupId || origin.groupId === groupId),
  ).length;
  const photoCount = useUnsentPhotos().filter((photo) => !groupId || photo.groupId === groupId).length;
  const unsentCount = writeCount + photoCount;
  if (unsentCount === 0) return null;
  const subject = formatCount(unsentCount, 'change on this phone has', 'changes on this phone have');
  return `${subject} not reached your group and will be lost.`;
}
