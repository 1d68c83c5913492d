import type { GroupRecords } from '@domain/groupRecords';
import type { Membership, Shift, ShiftSignup } from '@domain/records';
import { getSignupStatus, hasShiftEnded } from '@domain/shifts';
import { compareNames, formatCount, joinDetails } from '@domain/text';
import type { Roster } from '@/features/shifts/services/rosters';
import { findUserSignup } from '@/features/shifts/services/rosters';
import { isUpcoming } from '@/features/shifts/services/shiftState';

export type AttendanceCounts = { attendedCount: number; noShowCount: number; upcomingCount: number };

export const EMPTY_COUNTS: AttendanceCounts = { attendedCount: 0, noShowCount: 0, upcomingCount: 0 };

/** Includes pending and rejected applicants. Ordered by name. */
export function listVolunteers(records: GroupRecords): Membership[] {
  return [...records.memberships.values()]
    .filter(({ role, status }) => role === 'volunteer' && status !== 'removed')
    .sort((first, second) => compareNames(first.displayName, second.displayName));
}

/** A submitted checklist counts as attended. Cancelled shifts and unmarked past ones count as nothing. */
export function countAttendanceByUser(
  rosters: readonly Roster[],
  now: Date,
): Map<string | null, AttendanceCounts> {
  const countsByUserId = new Map<string | null, AttendanceCounts>();
  for (const roster of rosters.filter(({ shift }) => !shift.cancelledAt)) {
    for (const signup of roster.signups) {
      const counts = countsByUserId.get(signup.userId) ?? { ...EMPTY_COUNTS };
      const status = getSignupStatus(signup);
      if (status === 'noShow') counts.noShowCount++;
      else if (status !== 'signedUp') counts.attendedCount++;
      else if (isUpcoming(roster, now)) counts.upcomingCount++;
      countsByUserId.set(signup.userId, counts);
    }
  }
  return countsByUserId;
}

/** Upcoming shifts from the soonest, then past ones from the latest. Omits cancelled shifts. */
export function listVolunteerSignups(
  rosters: readonly Roster[],
  userId: string,
  now: Date,
): { shift: Shift; signup: ShiftSignup }[] {
  const upcomingRosters = rosters.filter((roster) => isUpcoming(roster, now));
  const pastRosters = rosters.filter(({ shift }) => !shift.cancelledAt && hasShiftEnded(shift, now));
  return [...upcomingRosters, ...pastRosters.reverse()].flatMap((roster) => {
    const signup = findUserSignup(roster, userId);
    return signup ? { shift: roster.shift, signup } : [];
  });
}

export function describeAttendance({ attendedCount, noShowCount }: AttendanceCounts): string {
  return joinDetails([`${attendedCount} attended`, noShowCount > 0 && formatCount(noShowCount, 'no-show')]);
}
