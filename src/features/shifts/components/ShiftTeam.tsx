import type { ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import { getMemberName } from '@domain/groupRecords';
import type { ShiftSignup } from '@domain/records';
import { getSignupStatus } from '@domain/shifts';
import { compareNames, formatCount, joinDetails } from '@domain/text';
import { CardList } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { useToast } from '@/components/common/ToastContext';
import { METRICS } from '@/constants';
import { MemberAvatar } from '@/features/members/components/MemberAvatar';
import { PendingMark } from '@/features/sync/components/PendingMark';
import { useGroupRecords } from '@/services/sync/hooks';
import { useIsCompact } from '@/utils/useIsCompact';

import { useMarkAttendance } from '../hooks/useMarkAttendance';
import type { Roster } from '../services/rosters';
import { formatStepProgress } from '../services/shiftLabels';
import type { ShiftContext } from '../services/shiftState';
import { canMarkAttendance, needsVolunteers, SIGNUP_BADGES } from '../services/shiftState';
import { AttendanceButtons } from './AttendanceButtons';
import { SignupSheet } from './SignupSheet';

function describeSignup(signup: ShiftSignup): string {
  const { label } = SIGNUP_BADGES[getSignupStatus(signup)];
  if (!signup.submittedAt) return label;
  return joinDetails([
    label,
    signup.checklistDone.length > 0 && formatStepProgress(signup.checklistDone),
    signup.note && `“${signup.note}”`,
  ]);
}

export function ShiftTeam({ roster, context }: { roster: Roster; context: ShiftContext }): ReactNode {
  const { shift, signups, freeSlotCount } = roster;
  const records = useGroupRecords();
  const showToast = useToast();
  const markAttendance = useMarkAttendance(shift.id);
  const [openSignupId, setOpenSignupId] = useState<string | null>(null);
  const openSignup = signups.find(({ id }) => id === openSignupId);
  // A removed member who signs up again gets the same signup ID, which must not reopen the sheet.
  if (openSignupId && !openSignup) setOpenSignupId(null);
  const isMarking = canMarkAttendance(roster, context);
  const hasAvatars = !(useIsCompact() && isMarking);
  const unmarkedSignups = signups.filter(({ attendance }) => !attendance);
  const members = signups
    .map((signup) => ({ signup, name: getMemberName(records, signup.userId) }))
    .sort((first, second) => compareNames(first.name, second.name));

  async function markRemainingAttended(): Promise<void> {
    if (!(await markAttendance(unmarkedSignups, 'attended'))) return;
    showToast({
      message: `${formatCount(unmarkedSignups.length, 'person', 'people')} marked as attended`,
      action: { label: 'Undo', onPress: () => void markAttendance(unmarkedSignups, null) },
    });
  }

  const bulkAction = {
    label: unmarkedSignups.length === signups.length ? 'Mark all attended' : 'Mark the rest attended',
    onPress: () => void markRemainingAttended(),
  };
  const hasFreeSlots = needsVolunteers(roster, context.now);

  return (
    <View>
      <SectionTitle
        title={isMarking ? 'Attendance' : "Who's on it"}
        action={isMarking && unmarkedSignups.length > 0 ? bulkAction : undefined}
      />
      <CardList>
        {members.map(({ signup, name }) => (
          <ListRow
            key={signup.id}
            title={signup.userId === context.userId ? `${name} (you)` : name}
            subtitle={context.canCoordinate && !shift.cancelledAt ? describeSignup(signup) : undefined}
            leading={hasAvatars && <MemberAvatar userId={signup.userId ?? signup.id} displayName={name} />}
            trailing={<PendingMark recordId={signup.id} />}
            control={isMarking && <AttendanceButtons signup={signup} name={name} />}
            hasChevron={context.canCoordinate && !isMarking}
            onPress={context.canCoordinate ? () => setOpenSignupId(signup.id) : undefined}
          />
        ))}
        {(hasFreeSlots || signups.length === 0) && (
          <ListRow
            title={hasFreeSlots ? formatCount(freeSlotCount, 'open place') : 'Nobody signed up'}
            titleColor="textSecondary"
            leading={
              <IconCircle
                icon="person-add-outline"
                tone={hasFreeSlots ? 'warning' : 'neutral'}
                size={METRICS.avatar}
              />
            }
          />
        )}
      </CardList>
      {openSignup && <SignupSheet shift={shift} signup={openSignup} onClose={() => setOpenSignupId(null)} />}
    </View>
  );
}
