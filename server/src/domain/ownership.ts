import type { GroupType, Role } from './records/membership.ts';

/** The role that an owner keeps after transferring the group. */
export function getFormerOwnerRole(groupType: GroupType): Role {
  return groupType === 'rescue' ? 'coordinator' : 'editor';
}
