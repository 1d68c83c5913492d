import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { hashSecret } from '../features/auth/hashSecret.ts';
import { HttpError } from './HttpError.ts';
import type { PublicContext } from './route.ts';

export type RateLimit = { name: string; requestCount: number; windowSeconds: number };

/**
 * Counts one request against `limit` for `subject`, across all server instances. Call it outside
 * transactions, so that a rollback does not refund the request. The subject is stored hashed.
 */
export async function consumeRateLimit(
  { dependencies, response }: PublicContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: dependencies.sequelize,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.requestCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(hashSecret(subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    response.set('Retry-After', String(retryAfterSeconds));
    throw new HttpError(
      429,
      'rate_limited',
      `${limit.name} allows ${limit.requestCount} requests in ${limit.windowSeconds} s`,
      { retryAfterSeconds },
    );
  }
}
