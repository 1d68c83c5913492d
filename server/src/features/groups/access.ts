import { QueryTypes } from 'sequelize';

import type { DateString } from '../../domain/dates.ts';
import type { Permission } from '../../domain/permissions.ts';
import { hasPermission, listManageableRoles } from '../../domain/permissions.ts';
import type { GroupType, Role } from '../../domain/records/index.ts';
import { createFieldError, HttpError } from '../../http/HttpError.ts';
import type { UserContext } from '../../http/route.ts';

/** An active member acting in one group. */
export type GroupAccess = {
  groupId: string;
  groupName: string;
  groupType: GroupType;
  syncVersion: number;
  syncEpoch: string;
  membershipId: string;
  userId: string;
  role: Role;
  today: DateString;
};

export type AccessRow = Omit<GroupAccess, 'groupId' | 'today'>;

export const ACCESS_SQL = `
  SELECT groups.name AS "groupName", groups.type AS "groupType", groups.sync_version AS "syncVersion",
    groups.sync_epoch AS "syncEpoch", memberships.id AS "membershipId", memberships.user_id AS "userId", memberships.role
  FROM memberships JOIN groups ON groups.id = memberships.group_id
  WHERE memberships.group_id = :groupId AND memberships.user_id = :userId AND memberships.status = 'active'`;

export function requirePermission(role: Role, permission: Permission): void {
  if (!hasPermission(role, permission)) {
    throw new HttpError(403, 'forbidden', `Role ${role} lacks the permission ${permission}`);
  }
}

/** Throws 403 unless the member may invite and remove members with `role`. */
export function requireManageableRole(access: GroupAccess, role: Role): void {
  if (!listManageableRoles(access.role, access.groupType).includes(role)) {
    throw new HttpError(403, 'forbidden', `Role ${access.role} cannot manage role ${role}`);
  }
}

/** Throws 422 for a role that the group's type lacks, and 403 for one that the member may not grant. */
export function requireGrantableRole(access: GroupAccess, role: Role): void {
  if (!listManageableRoles('owner', access.groupType).includes(role)) {
    throw createFieldError('role', `${role} cannot be granted in a ${access.groupType}`);
  }
  requireManageableRole(access, role);
}

export function createNonMemberError(groupId: string): HttpError {
  return new HttpError(403, 'not_a_member', `The user is not an active member of group ${groupId}`);
}

/** Throws 403 unless `row`, the result of `ACCESS_SQL`, exists and its role has `permission`. */
export function authorizeAccess(
  row: AccessRow | undefined,
  groupId: string,
  permission: Permission,
  today: DateString,
): GroupAccess {
  if (!row) throw createNonMemberError(groupId);
  requirePermission(row.role, permission);
  return { ...row, groupId, today };
}

/** Throws 403 unless the user is an active member whose role has `permission`. */
export async function requireGroupAccess(
  { dependencies, user, today }: Pick<UserContext, 'dependencies' | 'user' | 'today'>,
  groupId: string,
  permission: Permission,
): Promise<GroupAccess> {
  const [row] = await dependencies.sequelize.query<AccessRow>(ACCESS_SQL, {
    replacements: { groupId, userId: user.id },
    type: QueryTypes.SELECT,
  });
  return authorizeAccess(row, groupId, permission, today);
}
