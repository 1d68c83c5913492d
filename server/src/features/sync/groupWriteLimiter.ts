import type { LimitFunction } from 'p-limit';
import pLimit from 'p-limit';

/** One write holds the group's lock while the next ones open their transactions and wait for it. */
const CONCURRENT_WRITE_COUNT = 3;

const limitersByGroupId = new Map<string, LimitFunction>();

/**
 * Queues a group's writes in this process, where they hold no database connection. Waiting for the
 * lock in PostgreSQL instead would let one busy group exhaust the pool.
 */
export async function runWithWriteLimit<Result>(
  groupId: string,
  write: () => Promise<Result>,
): Promise<Result> {
  const limiter = limitersByGroupId.get(groupId) ?? pLimit(CONCURRENT_WRITE_COUNT);
  limitersByGroupId.set(groupId, limiter);
  try {
    return await limiter(write);
  } finally {
    if (limiter.activeCount + limiter.pendingCount === 0) limitersByGroupId.delete(groupId);
  }
}
