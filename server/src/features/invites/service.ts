import { randomInt } from 'node:crypto';

import { Op } from 'sequelize';

import { MILLISECONDS_PER_DAY } from '../../domain/dates.ts';
import { INVITE_CODE_ALPHABET, INVITE_LIFETIME_DAYS, normalizeInviteCode } from '../../domain/inviteCodes.ts';
import { LIMITS } from '../../domain/limits.ts';
import { listManageableRoles } from '../../domain/permissions.ts';
import type { Role } from '../../domain/records/index.ts';
import { createNotFoundError, HttpError } from '../../http/HttpError.ts';
import type { UserContext } from '../../http/route.ts';
import type { GroupAccess } from '../groups/access.ts';
import { requireGrantableRole, requireGroupAccess, requireManageableRole } from '../groups/access.ts';
import { GroupModel, MembershipModel } from '../groups/model.ts';
import { advanceGroupVersion } from '../sync/groupVersion.ts';
import type { OwnMembership } from '../users/schemas.ts';
import { lockUser, presentOwnMembership } from '../users/service.ts';
import { InviteModel } from './model.ts';

function generateInviteCode(): string {
  return Array.from(
    { length: LIMITS.inviteCodeLength },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

export async function createInvite(access: GroupAccess, role: Role, now: Date): Promise<InviteModel> {
  requireGrantableRole(access, role);
  return InviteModel.create({
    groupId: access.groupId,
    code: generateInviteCode(),
    role,
    expiresAt: new Date(now.getTime() + INVITE_LIFETIME_DAYS * MILLISECONDS_PER_DAY),
    createdBy: access.userId,
  });
}

/** Lists the redeemable invites for the roles that the member manages, newest first. */
export function listOpenInvites(access: GroupAccess, now: Date): Promise<InviteModel[]> {
  return InviteModel.findAll({
    where: {
      groupId: access.groupId,
      role: listManageableRoles(access.role, access.groupType),
      usedAt: null,
      expiresAt: { [Op.gt]: now },
    },
    order: [['expiresAt', 'DESC'], 'id'],
  });
}

export async function revokeInvite(context: UserContext, id: string): Promise<void> {
  const invite = await InviteModel.findByPk(id);
  if (!invite) throw createNotFoundError('Invite', id);
  const access = await requireGroupAccess(context, invite.groupId, 'coordinateVolunteers');
  requireManageableRole(access, invite.role);
  // Reporting success for a used code would hide that someone has joined with it.
  const deletedCount = await InviteModel.destroy({ where: { id, usedAt: null } });
  if (deletedCount === 0) throw new HttpError(410, 'invite_used', `Invite ${id} has already been used`);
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
    await lockUser(user.id);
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
