import { randomBytes } from 'node:crypto';

import type { Request } from 'express';
import { QueryTypes } from 'sequelize';

import { MILLISECONDS_PER_DAY } from '../../domain/dates.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { PublicContext } from '../../http/route.ts';
import { UserModel } from '../users/model.ts';
import { hashSecret } from './hashSecret.ts';
import { SessionModel } from './model.ts';

const SESSION_LIFETIME_MS = 180 * MILLISECONDS_PER_DAY;
const RENEWAL_INTERVAL_MS = 7 * MILLISECONDS_PER_DAY;

function getExpiryTime(now: Date): Date {
  return new Date(now.getTime() + SESSION_LIFETIME_MS);
}

function getTokenHash(request: Request): string {
  return hashSecret(request.get('Authorization')?.replace(/^Bearer /i, '') ?? '');
}

export async function createSession(userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await SessionModel.create({ tokenHash: hashSecret(token), userId, expiresAt: getExpiryTime(now) });
  return token;
}

export async function deleteSession(request: Request): Promise<void> {
  await SessionModel.destroy({ where: { tokenHash: getTokenHash(request) } });
}

/** Returns the bearer token's user, and extends a session that is in use. */
export async function authenticateRequest({ dependencies, request }: PublicContext): Promise<UserModel> {
  const now = dependencies.getNow();
  const tokenHash = getTokenHash(request);
  const [user] = await dependencies.sequelize.query(
    `SELECT users.*, sessions.expires_at AS "sessionExpiresAt"
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.token_hash = $tokenHash AND sessions.expires_at > $now`,
    { bind: { tokenHash, now }, type: QueryTypes.SELECT, model: UserModel, mapToModel: true },
  );
  if (!user) throw new HttpError(401, 'unauthenticated', 'The session token is missing, expired or revoked');

  const expiresAt = getExpiryTime(now);
  if (expiresAt.getTime() - (user.get('sessionExpiresAt') as Date).getTime() > RENEWAL_INTERVAL_MS) {
    await SessionModel.update({ expiresAt }, { where: { tokenHash } });
  }
  return user;
}
