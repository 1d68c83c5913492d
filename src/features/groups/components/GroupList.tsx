import type { ReactNode } from 'react';

import { joinDetails } from '@domain/text';
import { Badge } from '@/components/common/Badge';
import { CardList } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useOptionalGroup } from '@/services/session/GroupContext';
import { useAccount } from '@/services/session/SessionContext';

import { GROUP_TYPE_DETAILS, ROLE_LABELS } from '../groupLabels';
import { GroupTypeAvatar } from './GroupTypeAvatar';

export function GroupList({ onSelect }: { onSelect: (groupId: string) => void }): ReactNode {
  const { memberships } = useAccount();
  const selectedGroupId = useOptionalGroup()?.groupId;
  return (
    <CardList>
      {memberships.map(({ groupId, groupName, groupType, role, status }) => {
        const common = { title: groupName, leading: <GroupTypeAvatar type={groupType} /> };
        if (status === 'pending')
          return (
            <ListRow
              key={groupId}
              {...common}
              subtitle="Waiting for approval"
              badge={<Badge label="Pending" tone="warning" />}
            />
          );
        if (status !== 'active')
          return <ListRow key={groupId} {...common} subtitle="Your application wasn't approved" />;
        const isSelected = groupId === selectedGroupId;
        return (
          <ListRow
            key={groupId}
            {...common}
            subtitle={joinDetails([GROUP_TYPE_DETAILS[groupType].label, ROLE_LABELS[role]])}
            trailing={isSelected && <Icon name="checkmark-circle" size={24} color="action" />}
            hasChevron={!isSelected}
            onPress={() => onSelect(groupId)}
          />
        );
      })}
    </CardList>
  );
}
