import { Op, Transaction } from 'sequelize';

import { LIMITS } from '../../domain/limits.ts';
import { capitalizeText } from '../../domain/text.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { UserContext } from '../../http/route.ts';
import { GroupModel, MembershipModel } from '../groups/model.ts';
import { listPushMessages } from '../push/service.ts';
import { advanceGroupVersion } from '../sync/groupVersion.ts';
import { UserModel } from './model.ts';
import type { Account, OwnMembership, User, UserUpdate } from './schemas.ts';

/** `sam.lee+pets@example.com` gives "Sam Lee". */
function suggestDisplayName(email: string): string {
  const words = email.replace(/[+@].*/, '').match(/[a-z]+/g) ?? ['member'];
  return words.map(capitalizeText).join(' ').slice(0, LIMITS.nameLength).trim();
}

export async function findOrCreateUser(email: string): Promise<UserModel> {
  const [user] = await UserModel.findCreateFind({
    where: { email },
    defaults: { email, displayName: suggestDisplayName(email) },
  });
  return user;
}

export function presentUser(user: UserModel): User {
  const { id, email, displayName, isOnboarded, timezone, reminderTime, weightUnit, hasAssistantConsent } =
    user;
  return { id, email, displayName, isOnboarded, timezone, reminderTime, weightUnit, hasAssistantConsent };
}

export function presentOwnMembership(
  { id, role, status }: MembershipModel,
  group: Pick<GroupModel, 'id' | 'name' | 'type'>,
): OwnMembership {
  return { id, role, status, groupId: group.id, groupName: group.name, groupType: group.type };
}

async function listOwnMemberships(userId: string): Promise<OwnMembership[]> {
  const memberships = await MembershipModel.findAll({
    where: { userId, status: { [Op.ne]: 'removed' } },
    order: ['joinedAt', 'id'],
  });
  const groups = await GroupModel.findAll({ where: { id: memberships.map(({ groupId }) => groupId) } });
  return memberships.flatMap((membership) => {
    const group = groups.find(({ id }) => id === membership.groupId);
    return group ? [presentOwnMembership(membership, group)] : [];
  });
}

export async function getAccount({ user, dependencies }: UserContext): Promise<Account> {
  return {
    user: presentUser(user),
    memberships: await listOwnMemberships(user.id),
    pushMessages: await listPushMessages(user.id, dependencies.getNow()),
  };
}

/**
 * Serializes joining a group with renaming and deleting the account. Call it in a transaction, before
 * locking any group. The lock mode does not block rows that reference the user.
 */
export async function lockUser(userId: string): Promise<void> {
  const user = await UserModel.findByPk(userId, { lock: Transaction.LOCK.NO_KEY_UPDATE });
  if (!user) throw new HttpError(401, 'unauthenticated', 'The account has been deleted');
}

/** Locks and advances every group of the user, in ID order to avoid deadlocks. Requires a transaction. */
export async function advanceUserGroups({ user, dependencies }: UserContext): Promise<string[]> {
  await lockUser(user.id);
  const memberships = await MembershipModel.findAll({ where: { userId: user.id }, order: ['groupId'] });
  for (const { groupId } of memberships) await advanceGroupVersion(dependencies.sequelize, groupId, user.id);
  return memberships.map(({ groupId }) => groupId);
}

export async function updateUser(context: UserContext, update: UserUpdate): Promise<void> {
  const { user, dependencies } = context;
  await dependencies.sequelize.transaction(async () => {
    if (update.displayName !== undefined) {
      // Names reach phones on membership records. Any update makes the trigger restamp them.
      const groupIds = await advanceUserGroups(context);
      await MembershipModel.update({ userId: user.id }, { where: { userId: user.id, groupId: groupIds } });
      user.isOnboarded = true;
    }
    await user.set(update).save();
  });
}
