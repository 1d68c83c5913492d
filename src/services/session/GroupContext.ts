import { createContext, useContext } from 'react';

import type { Permission } from '@domain/permissions';
import { hasPermission } from '@domain/permissions';
import type { OwnMembership } from '@/services/sync/AccountStore';
import { useRequiredContext } from '@/utils/useRequiredContext';

/** The user's active membership in the selected group, or null while no group is selected. */
export const GroupContext = createContext<OwnMembership | null>(null);

export function useGroup(): OwnMembership {
  return useRequiredContext(GroupContext, 'GroupContext');
}

export function useOptionalGroup(): OwnMembership | null {
  return useContext(GroupContext);
}

export function usePermission(permission: Permission): boolean {
  const group = useOptionalGroup();
  return group !== null && hasPermission(group.role, permission);
}
