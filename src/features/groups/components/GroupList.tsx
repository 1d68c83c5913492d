import type { ReactNode } from 'react';

import { joinDetails } from '@domain/text';
import { CardList } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useOptionalGroup } from '@/services/session/GroupContext';
import { useAccount } from '@/services/session/SessionContext';

import { GROUP_TYPE_DETAILS, ROLE_LABELS } from '../groupLabels';
import { ApplicationCard } from './ApplicationCard';
import { GroupTypeAvatar } from './GroupTypeAvatar';

export function GroupList({ onSelect }: { onSelect: (groupId: string) => void }): ReactNode {
  const { memberships } = useAccount();
  const selectedGroupId = useOptionalGroup()?.groupId;
  const activeMemberships = memberships.filter(({ status }) => status === 'active');
  const applications = memberships.filter(({ status }) => status !== 'active');
  return (
    <>
      {activeMemberships.length > 0 && (
        <CardList>
          {activeMemberships.map(({ groupId, groupName, groupType, role }) => (
            <ListRow
              key={groupId}
              title={groupName}
              subtitle={joinDetails([GROUP_TYPE_DETAILS[groupType].label, ROLE_LABELS[role]])}
              leading={<GroupTypeAvatar type={groupType} />}
              trailing={
                groupId === selectedGroupId && <Icon name="checkmark-circle" size={24} color="action" />
              }
              hasChevron={groupId !== selectedGroupId}
              onPress={() => onSelect(groupId)}
            />
          ))}
        </CardList>
      )}
      {applications.map((application) => (
        <ApplicationCard key={application.id} application={application} />
      ))}
    </>
  );
}
