import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupBy } from '@domain/collections';
import { formatCount, normalizeText } from '@domain/text';
import { Badge } from '@/components/common/Badge';
import { BlankState } from '@/components/common/BlankState';
import { CardSegment } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SearchField } from '@/components/form/SearchField';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { ScreenFrame, screenStyles } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';
import { SPACE } from '@/constants';
import { InviteSheet } from '@/features/members/components/InviteSheet';
import { MemberAvatar } from '@/features/members/components/MemberAvatar';
import { useShiftContext } from '@/features/shifts/hooks/useShiftContext';
import { listRosters } from '@/features/shifts/services/rosters';
import { useAreRecordsLoaded, useGroupRecords } from '@/services/sync/hooks';
import { usePullToRefresh } from '@/services/sync/usePullToRefresh';

import { ApplicantRow } from '../components/ApplicantRow';
import type { VolunteerRow } from '../services/volunteerRows';
import { buildVolunteerRows } from '../services/volunteerRows';
import {
  countAttendanceByUser,
  describeAttendance,
  EMPTY_COUNTS,
  listVolunteers,
} from '../services/volunteers';

const MIN_SEARCHABLE_COUNT = 7;

export function VolunteersScreen(): ReactNode {
  const navigation = useNavigation();
  const records = useGroupRecords();
  const countsByUserId = countAttendanceByUser(listRosters(records), useShiftContext().now);
  const notesByUserId = groupBy(records.volunteerNotes.values(), ({ volunteerId }) => volunteerId);
  const pullToRefresh = usePullToRefresh();
  const [query, setQuery] = useState('');
  const [isInviting, setIsInviting] = useState(false);
  const [justApprovedIds, setJustApprovedIds] = useState<string[]>([]);
  if (!useAreRecordsLoaded()) return <LoadingScreen />;

  const volunteers = listVolunteers(records);
  const matchingVolunteers = volunteers.filter(({ displayName, email }) =>
    normalizeText(`${displayName} ${email}`).includes(normalizeText(query)),
  );
  const openInviteSheet = (): void => setIsInviting(true);

  function renderRow({ item: row }: { item: VolunteerRow }): ReactElement {
    if (row.type === 'heading') return <SectionTitle title={row.title} />;
    const { id, userId, displayName } = row.membership;
    const noteCount = notesByUserId.get(userId)?.length;
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        {row.type === 'applicant' ? (
          // The key resets the row's state when the list recycles it.
          <ApplicantRow
            key={row.key}
            applicant={row.membership}
            onApprove={() => setJustApprovedIds([...justApprovedIds, id])}
          />
        ) : (
          <ListRow
            title={displayName}
            subtitle={describeAttendance(countsByUserId.get(userId) ?? EMPTY_COUNTS)}
            leading={<MemberAvatar userId={userId} displayName={displayName} />}
            badge={noteCount ? <Badge label={formatCount(noteCount, 'note')} tone="neutral" /> : null}
            hasChevron
            onPress={() => navigation.navigate('VolunteerDetail', { userId })}
          />
        )}
      </CardSegment>
    );
  }

  const blankState = query ? (
    <BlankState
      icon="search"
      tone="neutral"
      title="No matches"
      message="Try another name or e-mail address."
    />
  ) : (
    <BlankState
      title="No volunteers yet"
      message="Share a volunteer code. Everyone who uses it waits here for your approval."
      action={{ label: 'Invite volunteers', onPress: openInviteSheet }}
    />
  );

  return (
    <ScreenFrame
      header={
        <StackHeader
          title="Volunteers"
          action={
            <IconButton
              icon="person-add-outline"
              label="Invite volunteers"
              size={22}
              onPress={openInviteSheet}
            />
          }
        />
      }
    >
      <FlashList
        {...pullToRefresh}
        data={buildVolunteerRows(matchingVolunteers, justApprovedIds)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={
          volunteers.length >= MIN_SEARCHABLE_COUNT || query !== '' ? (
            <View style={styles.search}>
              <SearchField placeholder="Search volunteers" value={query} onChange={setQuery} />
            </View>
          ) : null
        }
        ListEmptyComponent={<View style={styles.blankState}>{blankState}</View>}
        renderItem={renderRow}
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  blankState: { paddingVertical: SPACE.xxl },
  search: { paddingVertical: SPACE.xs },
});
