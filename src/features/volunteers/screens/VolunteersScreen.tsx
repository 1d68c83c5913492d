import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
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
import { ScreenFrame, screenStyles } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';
import { SPACE } from '@/constants';
import { MemberAvatar } from '@/features/members/components/MemberAvatar';
import { useShiftContext } from '@/features/shifts/hooks/useShiftContext';
import { listRosters } from '@/features/shifts/services/rosters';
import { useGroupRecords } from '@/services/sync/hooks';
import { usePullToRefresh } from '@/services/sync/usePullToRefresh';

import { ApplicantList } from '../components/ApplicantList';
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
  const volunteers = listVolunteers(records, 'active');
  const applicants = listVolunteers(records, 'pending');
  const matchingVolunteers = volunteers.filter(({ displayName, email }) =>
    normalizeText(`${displayName} ${email}`).includes(normalizeText(query)),
  );
  const openInvites = (): void => navigation.navigate('Members');

  const blankState = query ? (
    <BlankState
      icon="search"
      tone="neutral"
      title="No matches"
      message="Try another name or e-mail address."
    />
  ) : (
    <BlankState
      title={applicants.length > 0 ? 'Nobody approved yet' : 'No volunteers yet'}
      message="Share a volunteer code. Everyone who uses it waits here for your approval."
      action={{ label: 'Invite volunteers', onPress: openInvites }}
    />
  );

  return (
    <ScreenFrame
      header={
        <StackHeader
          title="Volunteers"
          action={
            <IconButton icon="person-add-outline" label="Invite volunteers" size={22} onPress={openInvites} />
          }
        />
      }
    >
      <FlashList
        {...pullToRefresh}
        data={matchingVolunteers}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={
          <>
            <ApplicantList title="Waiting for approval" applicants={applicants} />
            {volunteers.length > 0 && <SectionTitle title={`Approved · ${volunteers.length}`} />}
            {(volunteers.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
              <View style={styles.search}>
                <SearchField placeholder="Search volunteers" value={query} onChange={setQuery} />
              </View>
            )}
          </>
        }
        ListEmptyComponent={<View style={styles.blankState}>{blankState}</View>}
        ListFooterComponent={
          <ApplicantList title="Rejected" applicants={listVolunteers(records, 'rejected')} />
        }
        renderItem={({ item: { userId, displayName }, index }) => {
          const noteCount = notesByUserId.get(userId)?.length;
          return (
            <CardSegment isFirst={index === 0} isLast={index === matchingVolunteers.length - 1}>
              <ListRow
                title={displayName}
                subtitle={describeAttendance(countsByUserId.get(userId) ?? EMPTY_COUNTS)}
                leading={<MemberAvatar userId={userId} displayName={displayName} />}
                badge={noteCount ? <Badge label={formatCount(noteCount, 'note')} tone="neutral" /> : null}
                hasChevron
                onPress={() => navigation.navigate('VolunteerDetail', { userId })}
              />
            </CardSegment>
          );
        }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  blankState: { paddingVertical: SPACE.xxl },
  search: { paddingBottom: SPACE.md },
});
