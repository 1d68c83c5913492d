import type { ReactNode } from 'react';

import { listManageableRoles } from '@domain/permissions';
import type { Role } from '@domain/records';
import { PickerField } from '@/components/form/PickerField';
import { ROLE_LABELS } from '@/features/groups/groupLabels';
import { useGroup } from '@/services/session/GroupContext';

import { ROLE_DESCRIPTIONS } from '../services/memberLabels';

/** Offers the roles that the user may grant, and explains the chosen one. */
export function RoleField({ value, onChange }: { value: Role; onChange: (role: Role) => void }): ReactNode {
  const group = useGroup();
  const options = listManageableRoles(group.role, group.groupType).map((role) => ({
    value: role,
    label: ROLE_LABELS[role],
    description: ROLE_DESCRIPTIONS[role],
  }));
  return (
    <PickerField
      label="Role"
      hint={ROLE_DESCRIPTIONS[value]}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
