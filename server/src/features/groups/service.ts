import type { GroupType } from '../../domain/records/index.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { UserContext } from '../../http/route.ts';
import { advanceGroupVersion } from '../sync/groupVersion.ts';
import type { OwnMembership } from '../users/schemas.ts';
import { lockUser, presentOwnMembership } from '../users/service.ts';
import type { GroupAccess } from './access.ts';
import { requireGroupAccess } from './access.ts';
import { GroupModel, MembershipModel } from './model.ts';

type GroupCreation = { id: string; name: string; type: GroupType };

/** Requires a transaction. Repeating the request, as after a lost response, returns the same membership. */
export async function createGroup(ownerId: string, creation: GroupCreation): Promise<OwnMembership> {
  await lockUser(ownerId);
  const group =
    (await GroupModel.findByPk(creation.id)) ?? (await GroupModel.create({ ...creation, ownerId }));
  if (group.ownerId !== ownerId)
    throw new HttpError(409, 'already_exists', `Group ${creation.id} already exists`);
  const ownership = { groupId: group.id, userId: ownerId, role: 'owner', status: 'active' } as const;
  const membership =
    (await MembershipModel.findOne({ where: ownership })) ?? (await MembershipModel.create(ownership));
  return presentOwnMembership(membership, group);
}

export async function renameGroup({ groupId, membershipId, role }: GroupAccess, name: string): Promise<void> {
  await GroupModel.update({ name }, { where: { id: groupId } });
  // The name travels in `GET /me`, which phones read after syncing a membership. Any update restamps one.
  await MembershipModel.update({ role }, { where: { id: membershipId } });
}

/** Foreign keys cascade to every row of the group. The files go after the commit, so a rollback loses none. */
export async function deleteGroup(context: UserContext, groupId: string): Promise<void> {
  const { sequelize, fileStore } = context.dependencies;
  await sequelize.transaction(async () => {
    await advanceGroupVersion(sequelize, groupId, context.user.id);
    await requireGroupAccess(context, groupId, 'manageGroup');
    await GroupModel.destroy({ where: { id: groupId } });
  });
  await fileStore.deleteGroupFiles(groupId);
}
