import type { ReactNode } from 'react';
import { useState } from 'react';

import { ExportGroupRow } from '@/features/exports/components/ExportGroupRow';
import { DeleteGroupSheet } from '@/features/groups/components/DeleteGroupSheet';
import { LeaveGroupSheet } from '@/features/groups/components/LeaveGroupSheet';
import { groupNameSchema } from '@/features/groups/groupNameSchema';
import { TransferOwnershipSheet } from '@/features/members/components/TransferOwnershipSheet';
import { useGroup, usePermission } from '@/services/session/GroupContext';
import { useOnlineWrite } from '@/services/sync/useOnlineWrite';

import { NameSheet } from './NameSheet';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

function RenameGroupSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { groupId, groupName } = useGroup();
  const { send, isBusy, errorMessage } = useOnlineWrite({
    callApi: (api, name: string) =>
      api.PATCH('/groups/{groupId}', { params: { path: { groupId } }, body: { name } }),
    successMessage: 'Group renamed',
    onSuccess: onClose,
  });
  return (
    <NameSheet
      title="Rename group"
      label="Group name"
      hint="Every member sees the new name."
      schema={groupNameSchema}
      currentName={groupName}
      isBusy={isBusy}
      errorMessage={errorMessage}
      onSave={send}
      onClose={onClose}
    />
  );
}

export function ManageGroupSection(): ReactNode {
  const group = useGroup();
  const canManageGroup = usePermission('manageGroup');
  const [openSheet, setOpenSheet] = useState<'rename' | 'transfer' | 'delete' | 'leave' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      {canManageGroup ? (
        <SettingsSection title="Manage group">
          <SettingsRow title="Rename group" icon="create-outline" onPress={() => setOpenSheet('rename')} />
          <ExportGroupRow groupId={group.groupId} groupName={group.groupName} />
          <SettingsRow
            title="Transfer ownership"
            subtitle="Do this first if you want to leave"
            icon="ribbon-outline"
            onPress={() => setOpenSheet('transfer')}
          />
          <SettingsRow
            title="Delete group"
            icon="trash-outline"
            isDestructive
            onPress={() => setOpenSheet('delete')}
          />
        </SettingsSection>
      ) : (
        <SettingsSection title="Membership">
          <SettingsRow
            title="Leave group"
            icon="exit-outline"
            isDestructive
            onPress={() => setOpenSheet('leave')}
          />
        </SettingsSection>
      )}
      {openSheet === 'rename' && <RenameGroupSheet onClose={closeSheet} />}
      {openSheet === 'transfer' && <TransferOwnershipSheet group={group} onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteGroupSheet group={group} onClose={closeSheet} />}
      {openSheet === 'leave' && <LeaveGroupSheet group={group} onClose={closeSheet} />}
    </>
  );
}
