import { Op } from 'sequelize';

import { MILLISECONDS_PER_DAY } from '../../domain/dates.ts';
import { IDEMPOTENCY_RETENTION_DAYS } from '../../domain/limits.ts';
import { createFieldError } from '../../http/HttpError.ts';
import type { UserContext } from '../../http/route.ts';
import { parseInput } from '../../http/route.ts';
import { idSchema } from '../../http/schemas.ts';
import { hashSecret } from '../auth/hashSecret.ts';
import { IdempotencyKeyModel } from './model.ts';

const HEADER_NAME = 'Idempotency-Key';

type IdempotencyKey = { userId: string; key: string; requestHash: string };
export type StoredKey = { requestHash: string; result: object };

export const STORED_KEY_SQL = `
  SELECT request_hash AS "requestHash", result FROM idempotency_keys WHERE user_id = :userId AND key = :key`;

export function readIdempotencyKey({ request, user }: UserContext): IdempotencyKey | null {
  const headerValue = request.get(HEADER_NAME);
  if (headerValue === undefined) return null;
  return {
    userId: user.id,
    key: parseInput(idSchema, headerValue, HEADER_NAME),
    requestHash: hashSecret(JSON.stringify([request.method, request.path, request.body])),
  };
}

/** Throws 422 when the key was stored for another request. */
export function getStoredResult({ key, requestHash }: IdempotencyKey, storedKey: StoredKey): object {
  if (storedKey.requestHash !== requestHash) {
    throw createFieldError(HEADER_NAME, `${key} was used for a different request`, 'idempotency_key_reused');
  }
  return storedKey.result;
}

export async function storeResult(
  idempotencyKey: IdempotencyKey,
  groupId: string,
  result: object,
): Promise<void> {
  await IdempotencyKeyModel.create(
    { ...idempotencyKey, groupId, result },
    { returning: false, validate: false },
  );
}

export async function deleteExpiredIdempotencyKeys(now: Date): Promise<void> {
  const expiryTime = new Date(now.getTime() - IDEMPOTENCY_RETENTION_DAYS * MILLISECONDS_PER_DAY);
  await IdempotencyKeyModel.destroy({ where: { createdAt: { [Op.lt]: expiryTime } } });
}
