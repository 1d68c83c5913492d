import { randomBytes } from 'node:crypto';

import { Op } from 'sequelize';

import type { GroupRecords } from '../../domain/groupRecords.ts';
import { createGroupRecords } from '../../domain/groupRecords.ts';
import { toInstant, toLocalTime } from '../../domain/timezones.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { RateLimit } from '../../http/rateLimit.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import type { PublicContext, UserContext } from '../../http/route.ts';
import type { GroupAccess } from '../groups/access.ts';
import { requireGroupAccess } from '../groups/access.ts';
import { MembershipModel } from '../groups/model.ts';
import { advanceGroupVersion } from '../sync/groupVersion.ts';
import { listRecords } from '../sync/recordSources.ts';
import { UserModel } from '../users/model.ts';
import { renderFeed } from './renderFeed.ts';

const TOKEN_BYTE_COUNT = 24;
const FEED_RATE_LIMIT: RateLimit = { name: 'calendar_feed', requestCount: 120, windowSeconds: 3_600 };

function buildFeedUrl({ dependencies }: PublicContext, token: string): string {
  return `${dependencies.configuration.PUBLIC_URL}/cal/${token}.ics`;
}

export async function getFeedUrl(context: UserContext, groupId: string): Promise<string | null> {
  const { membershipId } = await requireGroupAccess(context, groupId, 'readRecords');
  const token = (await MembershipModel.findByPk(membershipId))?.calendarToken;
  return token ? buildFeedUrl(context, token) : null;
}

export async function regenerateFeedUrl(context: UserContext, groupId: string): Promise<string> {
  const calendarToken = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  // Not `runGroupWrite`, which would keep the token in the stored result of an idempotent request.
  await context.dependencies.sequelize.transaction(async () => {
    await advanceGroupVersion(context.dependencies.sequelize, groupId, context.user.id);
    const { membershipId } = await requireGroupAccess(context, groupId, 'readRecords');
    await MembershipModel.update({ calendarToken }, { where: { id: membershipId } });
  });
  return buildFeedUrl(context, calendarToken);
}

/** `shifts` holds only those that the member is signed up for and that have not ended before today. */
async function readFeedRecords(access: GroupAccess, timezone: string): Promise<GroupRecords> {
  const signups = await listRecords(access, 'shiftSignups', {
    where: { userId: access.userId, cancelledAt: null },
  });
  return createGroupRecords({
    animals: await listRecords(access, 'animals'),
    archivePeriods: await listRecords(access, 'archivePeriods'),
    routines: await listRecords(access, 'routines'),
    routineRevisions: await listRecords(access, 'routineRevisions'),
    routineAssignments: await listRecords(access, 'routineAssignments'),
    healthEntries: await listRecords(access, 'healthEntries', { where: { type: { [Op.ne]: 'weight' } } }),
    completions: await listRecords(access, 'completions', {
      where: { routineId: null, dueDate: { [Op.gte]: access.today } },
    }),
    shifts: await listRecords(access, 'shifts', {
      where: {
        id: signups.map(({ shiftId }) => shiftId),
        cancelledAt: null,
        end: { [Op.gt]: toInstant(access.today, '00:00', timezone) },
      },
    }),
  });
}

/** Throws 404 unless `token` is the current token of an active member. */
export async function readFeed(context: PublicContext, token: string): Promise<string> {
  const { dependencies } = context;
  const membership = await MembershipModel.findOne({ where: { calendarToken: token, status: 'active' } });
  const user = membership && (await UserModel.findByPk(membership.userId));
  if (!membership || !user) throw new HttpError(404, 'not_found', 'No calendar feed has this token');
  await consumeRateLimit(context, FEED_RATE_LIMIT, token);

  const { timezone } = user;
  const now = dependencies.getNow();
  const today = toLocalTime(now, timezone).date;
  const access = await requireGroupAccess({ dependencies, user, today }, membership.groupId, 'readRecords');
  const records = await readFeedRecords(access, timezone);
  return renderFeed({ groupId: access.groupId, groupName: access.groupName, records, today, timezone }, now);
}
