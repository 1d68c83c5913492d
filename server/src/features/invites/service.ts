import { randomInt } from 'node:crypto';

import { MILLISECONDS_PER_DAY } from '../../domain/dates.ts';
import { INVITE_CODE_ALPHABET, INVITE_LIFETIME_DAYS, normalizeInviteCode } from '../../domain/inviteCodes.ts';
import { LIMITS } from '../../domain/limits.ts';
import { listManageableRoles } from '../../domain/permissions.ts';
import type { Role } from '../../domain/records/index.ts';
import { createFieldError, HttpError } from '../../http/HttpError.ts';
import type { UserContext } from '../../http/route.ts';
import type { GroupAccess } from '../groups/access.ts';
import { GroupModel, MembershipModel } from '../groups/model.ts';
import { advanceGroupVersion } from '../sync/groupVersion.ts';
import type { OwnMembership } from '../users/schemas.ts';
import { presentOwnMembership } from '../users/service.ts';
import { InviteModel } from './model.ts';

function generateInviteCode(): string {
  return Array.from(
    { length: LIMITS.inviteCodeLength },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

export async function createInvite(access: GroupAccess, role: Role, now: Date): Promise<InviteModel> {
  if (!listManageableRoles('owner', access.groupType).includes(role)) {
    throw createFieldError('role', `${role} cannot be invited to a ${access.groupType}`);
  }
  if (!listManageableRoles(access.role, access.groupType).includes(role)) {
    throw new HttpError(403, 'forbidden', `Role ${access.role} cannot invite role ${role}`);
  }
  return InviteModel.create({
    groupId: access.groupId,
    code: generateInviteCode(),
    role,
    expiresAt: new Date(now.getTime() + INVITE_LIFETIME_DAYS * MILLISECONDS_PER_DAY),
    createdBy: access.userId,
  });
}

async function findInvite(code: string): Promise<InviteModel> {
  const invite = await InviteModel.findOne({ where: { code: normalizeInviteCode(code) } });
  if (!invite) throw new HttpError(404, 'invite_not_found', 'code matches no invite');
  return invite;
}

/** A volunteer code is reusable and creates a pending membership; any other code works once. */
export function redeemInvite({ dependencies, user }: UserContext, code: string): Promise<OwnMembership> {
  const now = dependencies.getNow();
  return dependencies.sequelize.transaction(async () => {
    const { groupId } = await findInvite(code);
    await advanceGroupVersion(dependencies.sequelize, groupId, user.id);
    // Read again under the group's lock, so that two users cannot both redeem a single-use code.
    const invite = await findInvite(code);
    const group = await GroupModel.findByPk(groupId, { rejectOnEmpty: true });
    const [membership] = await MembershipModel.findOrBuild({ where: { groupId, userId: user.id } });
    if (membership.status === 'active') return presentOwnMembership(membership, group);

    if (invite.usedAt) throw new HttpError(410, 'invite_used', 'code has already been used');
    if (invite.expiresAt <= now) throw new HttpError(410, 'invite_expired', 'code has expired');
    const isVolunteer = invite.role === 'volunteer';
    await membership
      .set({ role: invite.role, status: isVolunteer ? 'pending' : 'active', joinedAt: now })
      .save();
    if (!isVolunteer) await invite.update({ usedAt: now, usedBy: user.id });
    return presentOwnMembership(membership, group);
  });
}
