import type { ReactNode } from 'react';
import { useState } from 'react';

import { hasPermission } from '@domain/permissions';
import type { Membership } from '@domain/records';
import { Notice } from '@/components/common/Notice';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { ROLE_PHRASES } from '@/features/groups/groupLabels';
import { useGroup } from '@/services/session/GroupContext';
import { useOnlineWrite } from '@/services/sync/useOnlineWrite';

import { MEMBER_ERROR_MESSAGES } from '../services/memberLabels';
import { RoleField } from './RoleField';

export function ChangeRoleSheet({ member, onClose }: { member: Membership; onClose: () => void }): ReactNode {
  const { groupType } = useGroup();
  const [role, setRole] = useState(member.role);
  const { send, ...requestState } = useOnlineWrite({
    callApi: (api) => api.PATCH('/memberships/{id}', { params: { path: { id: member.id } }, body: { role } }),
    successMessage: `${member.displayName} is now ${ROLE_PHRASES[role]}`,
    errorMessages: MEMBER_ERROR_MESSAGES,
    onSuccess: onClose,
  });
  const losesShifts =
    groupType === 'rescue' && hasPermission(member.role, 'joinShifts') && !hasPermission(role, 'joinShifts');

  return (
    <ConfirmSheet
      {...requestState}
      title="Change role"
      message={`${member.displayName} is ${ROLE_PHRASES[member.role]}. A new role applies straight away.`}
      confirmLabel="Save role"
      isConfirmDisabled={role === member.role}
      onConfirm={() => send()}
      onClose={onClose}
    >
      <RoleField value={role} onChange={setRole} />
      {losesShifts && <Notice message="Their upcoming shifts will be cancelled." />}
    </ConfirmSheet>
  );
}
