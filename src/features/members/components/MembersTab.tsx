import type { ReactNode } from 'react';
import { useState } from 'react';

import { listManageableRoles } from '@domain/permissions';
import type { Membership } from '@domain/records';
import { joinDetails } from '@domain/text';
import { MenuSheet } from '@/components/modal/MenuSheet';
import { ROLE_LABELS } from '@/features/groups/groupLabels';
import { useGroup, usePermission } from '@/services/session/GroupContext';

import { ChangeRoleSheet } from './ChangeRoleSheet';
import { MemberList } from './MemberList';
import { RemoveMemberSheet } from './RemoveMemberSheet';
import { RoleGuide } from './RoleGuide';
import { TransferOwnershipSheet } from './TransferOwnershipSheet';

type OpenSheet = { name: 'menu' | 'role' | 'transfer' | 'removal'; member: Membership };

export function MembersTab({ members }: { members: readonly Membership[] }): ReactNode {
  const group = useGroup();
  const canManageGroup = usePermission('manageGroup');
  const manageableRoles = listManageableRoles(group.role, group.groupType);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <MemberList
        members={members}
        isSelectable={({ role }) => manageableRoles.includes(role)}
        onSelect={(member) => setSheet({ name: 'menu', member })}
        footer={<RoleGuide />}
      />
      {sheet?.name === 'menu' && (
        <MenuSheet
          title={sheet.member.displayName}
          subtitle={joinDetails([ROLE_LABELS[sheet.member.role], sheet.member.email])}
          onClose={closeSheet}
          items={[
            canManageGroup && {
              label: 'Change role',
              icon: 'swap-horizontal',
              onPress: () => setSheet({ ...sheet, name: 'role' }),
            },
            canManageGroup && {
              label: 'Make owner',
              icon: 'ribbon-outline',
              onPress: () => setSheet({ ...sheet, name: 'transfer' }),
            },
            {
              label: 'Remove from group',
              icon: 'person-remove-outline',
              isDestructive: true,
              onPress: () => setSheet({ ...sheet, name: 'removal' }),
            },
          ]}
        />
      )}
      {sheet?.name === 'role' && <ChangeRoleSheet member={sheet.member} onClose={closeSheet} />}
      {sheet?.name === 'transfer' && (
        <TransferOwnershipSheet group={group} initialRecipient={sheet.member} onClose={closeSheet} />
      )}
      {sheet?.name === 'removal' && <RemoveMemberSheet member={sheet.member} onClose={closeSheet} />}
    </>
  );
}
