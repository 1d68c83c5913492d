import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';

import { formatCount, joinDetails } from '@domain/text';
import { Badge } from '@/components/common/Badge';
import { ListRow } from '@/components/common/ListRow';
import { GroupSwitcherSheet } from '@/features/groups/components/GroupSwitcherSheet';
import { GroupTypeAvatar } from '@/features/groups/components/GroupTypeAvatar';
import { ROLE_LABELS } from '@/features/groups/groupLabels';
import { countApplicants, listActiveMembers } from '@/features/members/services/memberList';
import { SyncStatusRow } from '@/features/sync/components/SyncStatusRow';
import { useGroup, usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function GroupSection(): ReactNode {
  const navigation = useNavigation();
  const { groupName, groupType, role } = useGroup();
  const { memberships } = useGroupRecords();
  const canCoordinate = usePermission('coordinateVolunteers');
  const [isSwitching, setIsSwitching] = useState(false);
  const memberCount = listActiveMembers(memberships).length;
  const applicantCount = countApplicants(memberships);

  return (
    <>
      <SettingsSection title="Your group">
        <ListRow
          title={groupName}
          subtitle={joinDetails([ROLE_LABELS[role], 'Switch group'])}
          leading={<GroupTypeAvatar type={groupType} size={38} />}
          hasChevron
          onPress={() => setIsSwitching(true)}
        />
        {canCoordinate && (
          <SettingsRow
            title="Members"
            subtitle={
              memberCount > 1 ? formatCount(memberCount, 'person', 'people') : 'Invite someone to help'
            }
            icon="people-outline"
            onPress={() => navigation.navigate('Members')}
          />
        )}
        {canCoordinate && groupType === 'rescue' && (
          <SettingsRow
            title="Volunteers"
            subtitle="Approvals and notes"
            icon="heart-outline"
            badge={applicantCount > 0 && <Badge label={`${applicantCount} waiting`} tone="warning" />}
            onPress={() => navigation.navigate('Volunteers')}
          />
        )}
        <SyncStatusRow />
      </SettingsSection>
      {isSwitching && <GroupSwitcherSheet onClose={() => setIsSwitching(false)} />}
    </>
  );
}
