import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { CardList } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { SPACE } from '@/constants';
import { GroupTypeAvatar } from '@/features/groups/components/GroupTypeAvatar';
import { GROUP_TYPE_DETAILS } from '@/features/groups/groupLabels';
import type { OwnMembership } from '@/services/sync/AccountStore';

type OwnedGroupListProps = {
  groups: OwnMembership[];
  onTransfer: (group: OwnMembership) => void;
  onDelete: (group: OwnMembership) => void;
};

export function OwnedGroupList({ groups, onTransfer, onDelete }: OwnedGroupListProps): ReactNode {
  return (
    <CardList>
      {groups.map((group) => (
        <View key={group.id}>
          <ListRow
            title={group.groupName}
            subtitle={GROUP_TYPE_DETAILS[group.groupType].label}
            leading={<GroupTypeAvatar type={group.groupType} />}
          />
          <View style={styles.actions}>
            <Button
              label="Transfer"
              accessibilityLabel={`Transfer ${group.groupName}`}
              variant="secondary"
              size="pill"
              onPress={() => onTransfer(group)}
              style={styles.action}
            />
            <Button
              label="Delete"
              accessibilityLabel={`Delete ${group.groupName}`}
              variant="dangerSoft"
              size="pill"
              onPress={() => onDelete(group)}
              style={styles.action}
            />
          </View>
        </View>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: 14, paddingBottom: 10 },
  action: { flex: 1 },
});
