import type { GroupType, Role } from './records/membership.ts';
import { ROLES } from './records/membership.ts';

const ROLES_BY_PERMISSION = {
  readRecords: ROLES,
  /** Adoption documents and archive notes, which hold adopters' details. */
  readAdopterDetails: ['owner', 'coordinator', 'editor', 'viewer'],
  editRecords: ['owner', 'coordinator', 'editor'],
  deleteAnimals: ['owner'],
  manageGroup: ['owner'],
  /** Shifts, attendance, volunteer approval and volunteer notes. */
  coordinateVolunteers: ['owner', 'coordinator'],
  joinShifts: ['owner', 'coordinator', 'editor', 'volunteer'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const permittedRoles: readonly Role[] = ROLES_BY_PERMISSION[permission];
  return permittedRoles.includes(role);
}

/** The roles that `actorRole` can invite, remove and see the e-mail address of. */
export function listManageableRoles(actorRole: Role, groupType: GroupType): Role[] {
  if (actorRole === 'owner') {
    return groupType === 'rescue' ? ['coordinator', 'editor', 'viewer', 'volunteer'] : ['editor', 'viewer'];
  }
  return actorRole === 'coordinator' ? ['volunteer'] : [];
}
