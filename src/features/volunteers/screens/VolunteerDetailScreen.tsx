import type { StaticScreenProps } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getShiftTitle, getSignupStatus } from '@domain/shifts';
import { Badge } from '@/components/common/Badge';
import { CardSegment } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { ScreenFrame, screenStyles } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';
import { SPACE } from '@/constants';
import { RemoveMemberSheet } from '@/features/members/components/RemoveMemberSheet';
import { useShiftContext } from '@/features/shifts/hooks/useShiftContext';
import { listRosters } from '@/features/shifts/services/rosters';
import { formatDayAndTimes } from '@/features/shifts/services/shiftLabels';
import { SIGNUP_BADGES } from '@/features/shifts/services/shiftState';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { VolunteerNotes } from '../components/VolunteerNotes';
import { VolunteerProfile } from '../components/VolunteerProfile';
import {
  countAttendanceByUser,
  EMPTY_COUNTS,
  listVolunteers,
  listVolunteerSignups,
} from '../services/volunteers';

export function VolunteerDetailScreen({ route }: StaticScreenProps<{ userId: string }>): ReactNode {
  const { userId } = route.params;
  const navigation = useNavigation();
  const records = useGroupRecords();
  const localDay = useLocalDay();
  const { now } = useShiftContext();
  const [isRemoving, setIsRemoving] = useState(false);
  const volunteer = listVolunteers(records).find(
    (membership) => membership.userId === userId && membership.status === 'active',
  );
  if (!volunteer)
    return (
      <MissingRecordScreen
        recordName="volunteer"
        message="They have left the group, or have another role now."
      />
    );

  const rosters = listRosters(records);
  const rows = listVolunteerSignups(rosters, userId, now);
  const removeButton = (
    <IconButton
      icon="person-remove-outline"
      label="Remove from group"
      size={22}
      onPress={() => setIsRemoving(true)}
    />
  );

  return (
    <ScreenFrame header={<StackHeader title="Volunteer" action={removeButton} />}>
      <FlashList
        data={rows}
        keyExtractor={({ signup }) => signup.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={
          <View style={styles.header}>
            <VolunteerProfile
              volunteer={volunteer}
              counts={countAttendanceByUser(rosters, now).get(userId) ?? EMPTY_COUNTS}
            />
            <VolunteerNotes volunteerId={userId} />
            <SectionTitle title="Shifts" />
          </View>
        }
        ListEmptyComponent={
          <Notice icon="calendar-clear-outline" tone="neutral" message="No sign-ups yet." />
        }
        renderItem={({ item: { shift, signup }, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <ListRow
              title={getShiftTitle(shift)}
              subtitle={formatDayAndTimes(shift, localDay)}
              badge={<Badge {...SIGNUP_BADGES[getSignupStatus(signup)]} />}
              hasChevron
              onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
            />
          </CardSegment>
        )}
      />
      {isRemoving && (
        <RemoveMemberSheet
          member={volunteer}
          onClose={() => setIsRemoving(false)}
          onRemove={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACE.sm, gap: SPACE.xs } });
