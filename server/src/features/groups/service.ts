import type { GroupType } from '../../domain/records/index.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { OwnMembership } from '../users/schemas.ts';
import { presentOwnMembership } from '../users/service.ts';
import { GroupModel, MembershipModel } from './model.ts';

type GroupCreation = { id: string; name: string; type: GroupType };

/** Requires a transaction. Repeating the request, as after a lost response, returns the same membership. */
export async function createGroup(ownerId: string, creation: GroupCreation): Promise<OwnMembership> {
  const group =
    (await GroupModel.findByPk(creation.id)) ?? (await GroupModel.create({ ...creation, ownerId }));
  if (group.ownerId !== ownerId)
    throw new HttpError(409, 'already_exists', `Group ${creation.id} already exists`);
  const ownership = { groupId: group.id, userId: ownerId, role: 'owner', status: 'active' } as const;
  const membership =
    (await MembershipModel.findOne({ where: ownership })) ?? (await MembershipModel.create(ownership));
  return presentOwnMembership(membership, group);
}
