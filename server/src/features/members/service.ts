import type { Dependencies } from '../../dependencies.ts';
import { getFormerOwnerRole } from '../../domain/ownership.ts';
import { hasPermission } from '../../domain/permissions.ts';
import type { Role } from '../../domain/records/index.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { UserContext } from '../../http/route.ts';
import type { GroupAccess } from '../groups/access.ts';
import { createNonMemberError, requireGrantableRole, requireManageableRole } from '../groups/access.ts';
import { GroupModel, MembershipModel } from '../groups/model.ts';
import { InviteModel } from '../invites/model.ts';
import { cancelFutureSignups } from '../shifts/memberExit.ts';
import { advanceGroupVersion } from '../sync/groupVersion.ts';

function requireNonOwner({ id, role }: MembershipModel): void {
  if (role === 'owner') {
    throw new HttpError(409, 'owner_required', `Membership ${id} is the owner's; transfer ownership first`);
  }
}

function requireActiveStatus({ id, status }: MembershipModel): void {
  if (status !== 'active') {
    throw new HttpError(409, 'member_inactive', `Membership ${id} has status ${status}, expected active`);
  }
}

/** A former member's row stays, because it puts their name on the group's history. An applicant's is deleted. */
async function endMembership(dependencies: Dependencies, membership: MembershipModel): Promise<void> {
  const leftAt = membership.status === 'active' ? dependencies.getNow() : membership.leftAt;
  await cancelFutureSignups(dependencies, membership.groupId, membership.userId);
  if (leftAt) await membership.update({ status: 'removed', calendarToken: null, leftAt });
  else await membership.destroy();
}

export async function changeRole(
  dependencies: Dependencies,
  access: GroupAccess,
  membership: MembershipModel,
  role: Role,
): Promise<void> {
  requireGrantableRole(access, role);
  requireNonOwner(membership);
  requireActiveStatus(membership);
  await membership.update({ role });
  if (!hasPermission(role, 'joinShifts')) {
    await cancelFutureSignups(dependencies, membership.groupId, membership.userId);
  }
}

/** Also revokes the invites that the member created, with which they could otherwise rejoin. */
export async function removeMember(
  dependencies: Dependencies,
  access: GroupAccess,
  membership: MembershipModel,
): Promise<void> {
  if (access.role === 'owner') requireNonOwner(membership);
  requireManageableRole(access, membership.role);
  if (membership.status === 'removed') return;
  await endMembership(dependencies, membership);
  await InviteModel.destroy({
    where: { groupId: access.groupId, createdBy: membership.userId, usedAt: null },
  });
}

export async function transferOwnership(access: GroupAccess, recipient: MembershipModel): Promise<void> {
  if (recipient.id === access.membershipId) return;
  requireActiveStatus(recipient);
  // The unique index allows one owner at a time, so the demotion comes first.
  await MembershipModel.update(
    { role: getFormerOwnerRole(access.groupType) },
    { where: { id: access.membershipId } },
  );
  await recipient.update({ role: 'owner' });
  await GroupModel.update({ ownerId: recipient.userId }, { where: { id: access.groupId } });
}

/** Also withdraws a pending application and dismisses a rejected one. */
export async function leaveGroup({ dependencies, user }: UserContext, groupId: string): Promise<void> {
  await dependencies.sequelize.transaction(async () => {
    await advanceGroupVersion(dependencies.sequelize, groupId, user.id);
    const membership = await MembershipModel.findOne({ where: { groupId, userId: user.id } });
    if (!membership || membership.status === 'removed') throw createNonMemberError(groupId);
    requireNonOwner(membership);
    await endMembership(dependencies, membership);
  });
}
