import type { GroupRecords } from '@domain/groupRecords';
import type { Membership, MembershipStatus } from '@domain/records';
import { getSignupStatus } from '@domain/shifts';
import { compareNames, formatCount, joinDetails } from '@domain/text';
import type { Roster } from '@/features/shifts/services/rosters';
import { isUpcoming } from '@/features/shifts/services/shiftState';

export type AttendanceCounts = { attendedCount: number; noShowCount: number; upcomingCount: number };

export const EMPTY_COUNTS: AttendanceCounts = { attendedCount: 0, noShowCount: 0, upcomingCount: 0 };

export function listVolunteers(records: GroupRecords, status: MembershipStatus): Membership[] {
  return [...records.memberships.values()]
    .filter((membership) => membership.role === 'volunteer' && membership.status === status)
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

export function describeAttendance({ attendedCount, noShowCount }: AttendanceCounts): string {
  return joinDetails([`${attendedCount} attended`, noShowCount > 0 && formatCount(noShowCount, 'no-show')]);
}
