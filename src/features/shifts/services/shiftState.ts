import type { SignupStatus } from '@domain/shifts';
import { getSignupStatus, hasShiftEnded, hasShiftStarted, isPastCutoff } from '@domain/shifts';
import type { Tone } from '@/constants';

import type { Roster } from './rosters';
import { findUserSignup } from './rosters';

/** Who is looking at the shifts, and when. */
export type ShiftContext = { userId: string; now: Date; canJoin: boolean; canCoordinate: boolean };
type StatusBadge = { label: string; tone: Tone };

export const SIGNUP_BADGES: Record<SignupStatus, StatusBadge> = {
  signedUp: { label: 'Signed up', tone: 'action' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  attended: { label: 'Attended', tone: 'success' },
  noShow: { label: 'No-show', tone: 'danger' },
  completed: { label: 'Completed', tone: 'success' },
};

/** True for a shift that is still to come or in progress. */
export function isUpcoming({ shift }: Roster, now: Date): boolean {
  return !shift.cancelledAt && !hasShiftEnded(shift, now);
}

export function needsVolunteers(roster: Roster, now: Date): boolean {
  return roster.freeSlotCount > 0 && isUpcoming(roster, now);
}

export function canMarkAttendance({ shift }: Roster, { canCoordinate, now }: ShiftContext): boolean {
  return canCoordinate && !shift.cancelledAt && hasShiftEnded(shift, now);
}

/** A submitted checklist already shows that its author came. */
export function needsAttendance(roster: Roster, context: ShiftContext): boolean {
  return (
    roster.signups.some((signup) => getSignupStatus(signup) === 'signedUp') &&
    canMarkAttendance(roster, context)
  );
}

export function getShiftAction(
  roster: Roster,
  { userId, now, canJoin }: ShiftContext,
): 'signUp' | 'cancel' | 'run' | null {
  if (!canJoin || roster.shift.cancelledAt) return null;
  const signup = findUserSignup(roster, userId);
  if (!signup) return needsVolunteers(roster, now) ? 'signUp' : null;
  if (!isPastCutoff(roster.shift, now)) return 'cancel';
  return signup.submittedAt || signup.attendance === 'noShow' ? null : 'run';
}

export function getShiftBadge(roster: Roster, context: ShiftContext): StatusBadge {
  const { shift, freeSlotCount } = roster;
  const ownSignup = findUserSignup(roster, context.userId);
  const ownStatus = ownSignup && getSignupStatus(ownSignup);
  if (shift.cancelledAt) return { label: 'Cancelled', tone: 'danger' };
  if (needsAttendance(roster, context)) return { label: 'Not marked', tone: 'medication' };
  if (ownStatus && ownStatus !== 'signedUp') return SIGNUP_BADGES[ownStatus];
  if (hasShiftEnded(shift, context.now)) {
    return context.canCoordinate && freeSlotCount > 0
      ? { label: `${freeSlotCount} short`, tone: 'warning' }
      : { label: 'Ended', tone: 'neutral' };
  }
  // A coordinator needs to see the shortfall even on a shift that they are on.
  if (ownSignup && !(context.canCoordinate && freeSlotCount > 0))
    return { label: "You're in", tone: 'success' };
  return freeSlotCount > 0
    ? { label: `Needs ${freeSlotCount} more`, tone: 'warning' }
    : { label: 'Full', tone: 'action' };
}

export function listOwnUpcomingRosters(rosters: readonly Roster[], { userId, now }: ShiftContext): Roster[] {
  return rosters.filter((roster) => findUserSignup(roster, userId) && isUpcoming(roster, now));
}

export function findOverlappingRoster(
  rosters: readonly Roster[],
  { shift }: Roster,
  context: ShiftContext,
): Roster | undefined {
  return listOwnUpcomingRosters(rosters, context).find(
    ({ shift: ownShift }) =>
      ownShift.id !== shift.id && ownShift.start < shift.end && shift.start < ownShift.end,
  );
}

/** True while a volunteer would look for the Cancel button that the cut-off has removed. */
export function isCancellationClosed(roster: Roster, context: ShiftContext): boolean {
  return (
    !context.canCoordinate &&
    !hasShiftStarted(roster.shift, context.now) &&
    getShiftAction(roster, context) === 'run'
  );
}
