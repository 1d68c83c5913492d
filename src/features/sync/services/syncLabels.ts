import type { Timestamp } from '@domain/dates';
import { IDEMPOTENCY_RETENTION_DAYS } from '@domain/limits';
import { formatCount } from '@domain/text';
import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants';
import type { ErrorMessages } from '@/services/api/errorMessages';
import { describeErrorCode } from '@/services/api/errorMessages';
import type { LocalDay } from '@/services/device/ClockContext';
import type { QueuedWrite, UnreadableWrite } from '@/services/sync/queuedWrite';
import { getWriteDefinition } from '@/services/sync/writes';
import type { WriteOrigin, WriteSummary } from '@/services/sync/writes/writeDefinition';
import { formatRelativeDay, formatTime } from '@/utils/dateFormat';
import { toDeviceLocalTime } from '@/utils/deviceTime';

/** An entry of the "Couldn't save" list. `origin` is null when it is unreadable, and then it cannot be retried. */
export type Failure = WriteSummary & { id: string; reason: string; origin: WriteOrigin | null };

export type SyncStatus = {
  isOffline: boolean;
  isStorageFull: boolean;
  pendingWrites: QueuedWrite[];
  failures: Failure[];
  lastSyncText: string | null;
};

const FAILURE_MESSAGES: ErrorMessages = {
  write_expired: `This waited more than ${IDEMPOTENCY_RETENTION_DAYS} days. Check that it's still right, and not already saved, before you retry.`,
  internal_error: 'Tendfold had a problem saving this. Please retry later.',
  body_too_large: 'This is too large to send. Enter it again for fewer animals at a time.',
  not_a_member: "You're no longer in this group, or it has been deleted.",
  validation_failed: "Some of the details weren't accepted. Copy the text and enter it again.",
};

export const STORAGE_FULL_MESSAGE =
  "This phone's storage is full. Free up space so that your records open without signal.";

/** "at 07:04" today, and "yesterday at 19:10" otherwise. */
export function formatMoment(timestamp: Timestamp, { today, timezone }: LocalDay): string {
  const { date, timeOfDay } = toDeviceLocalTime(timestamp, timezone);
  const time = `at ${formatTime(timeOfDay)}`;
  return date === today ? time : `${formatRelativeDay(date, today)} ${time}`;
}

export function listFailures(
  writes: readonly QueuedWrite[],
  unreadableWrites: readonly UnreadableWrite[],
): Failure[] {
  const failedWrites = writes.flatMap(({ id, kind, origin, summary, state }) => {
    if (state.status !== 'failed') return [];
    const messages = { ...FAILURE_MESSAGES, ...getWriteDefinition(kind).errorMessages };
    return [{ ...summary, id, origin, reason: describeErrorCode(state.errorCode, messages) }];
  });
  const damagedWrites = unreadableWrites.map(({ id, summary }) => ({
    id,
    title: summary?.title ?? 'A change made on this phone',
    text: summary?.text ?? '',
    origin: null,
    reason: "Tendfold can't read this change. Check your latest entries, and add what's missing.",
  }));
  return [...failedWrites, ...damagedWrites];
}

export function describeFailureCount(count: number): string {
  return `${formatCount(count, 'change')} couldn't be saved`;
}

export function describeSyncStatus({ isOffline, pendingWrites, failures }: SyncStatus): {
  title: string;
  icon: IconName;
  tone: Tone;
} {
  const changeCount = formatCount(pendingWrites.length, 'change');
  if (isOffline) {
    const title = pendingWrites.length > 0 ? `Offline. ${changeCount} saved on this phone` : 'Offline';
    return { title, icon: 'cloud-offline-outline', tone: 'warning' };
  }
  if (pendingWrites.length > 0)
    return { title: `Sending ${changeCount}`, icon: 'cloud-upload-outline', tone: 'action' };
  if (failures.length > 0)
    return { title: describeFailureCount(failures.length), icon: 'alert-circle-outline', tone: 'danger' };
  return { title: 'Everything is saved', icon: 'cloud-done-outline', tone: 'success' };
}
