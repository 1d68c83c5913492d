import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Membership } from '@domain/records';
import { BlankState } from '@/components/common/BlankState';
import { CardSegment } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { SearchField } from '@/components/form/SearchField';
import { SPACE } from '@/constants';
import { useLocalDay } from '@/services/device/ClockContext';
import { useSession } from '@/services/session/SessionContext';
import { formatDate } from '@/utils/dateFormat';
import { toDeviceLocalTime } from '@/utils/deviceTime';

import { searchMembers } from '../services/memberList';
import { MemberAvatar } from './MemberAvatar';
import { RoleBadge } from './RoleBadge';

const MIN_SEARCHABLE_COUNT = 9;

type MemberListProps = {
  members: readonly Membership[];
  isSelectable?: (member: Membership) => boolean;
  onSelect: (member: Membership) => void;
  footer?: ReactElement;
};

export function MemberList({
  members,
  isSelectable = () => true,
  onSelect,
  footer,
}: MemberListProps): ReactNode {
  const { userId } = useSession();
  const { today, timezone } = useLocalDay();
  const [query, setQuery] = useState('');
  const matchingMembers = searchMembers(members, query);
  return (
    <View style={styles.container}>
      {(members.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <SearchField placeholder="Search people" value={query} onChange={setQuery} />
      )}
      <FlashList
        data={matchingMembers}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <BlankState
            icon="search"
            tone="neutral"
            title="No matches"
            message="Try another name, e-mail address or role."
          />
        }
        ListFooterComponent={footer}
        renderItem={({ item: member, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matchingMembers.length - 1}>
            <ListRow
              title={member.userId === userId ? `${member.displayName} (you)` : member.displayName}
              subtitle={`Joined ${formatDate(toDeviceLocalTime(member.joinedAt, timezone).date, today)}`}
              leading={<MemberAvatar userId={member.userId} displayName={member.displayName} />}
              badge={<RoleBadge role={member.role} />}
              hasChevron={isSelectable(member)}
              onPress={isSelectable(member) ? () => onSelect(member) : undefined}
            />
          </CardSegment>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACE.md },
  list: { paddingBottom: SPACE.xl },
});
