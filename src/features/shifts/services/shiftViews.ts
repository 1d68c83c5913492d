import { groupBy } from '@domain/collections';
import type { DateString } from '@domain/dates';
import { addDays, MILLISECONDS_PER_DAY } from '@domain/dates';
import { hasShiftEnded } from '@domain/shifts';
import type { DayMarker } from '@/components/common/DayCell';
import type { LocalDay } from '@/services/device/ClockContext';

import type { Roster } from './rosters';
import { findUserSignup } from './rosters';
import { getLocalPeriod } from './shiftLabels';
import type { ShiftContext } from './shiftState';
import { getShiftAction, needsAttendance, needsVolunteers } from './shiftState';

/** Days for which an unsubmitted checklist keeps its shift in the user's list. */
const OPEN_CHECKLIST_DAYS = 7;

export const DAY_MARKERS = {
  unfilled: { color: 'warningMarker', description: 'Needs people', isRing: true },
  own: { color: 'successMarker', description: 'Your shift' },
  closed: { color: 'mutedMarker', description: 'Full or ended' },
} as const satisfies Record<string, DayMarker>;

export type ShiftFilter = 'unfilled' | 'own' | 'attendance';
/** A date is the heading of the rosters that follow it. */
type ShiftListRow = DateString | Roster;

/** Includes cancelled shifts until their end, so that the user learns of the cancellation. */
function isOwnShift(roster: Roster, context: ShiftContext): boolean {
  if (!findUserSignup(roster, context.userId)) return false;
  if (!hasShiftEnded(roster.shift, context.now)) return true;
  const daysSinceEnd = (context.now.getTime() - Date.parse(roster.shift.end)) / MILLISECONDS_PER_DAY;
  return (
    daysSinceEnd < OPEN_CHECKLIST_DAYS &&
    roster.shift.checklist.length > 0 &&
    getShiftAction(roster, context) === 'run'
  );
}

export function filterRosters(
  rosters: readonly Roster[],
  context: ShiftContext,
): Record<ShiftFilter, Roster[]> {
  return {
    unfilled: rosters.filter((roster) => needsVolunteers(roster, context.now)),
    own: rosters.filter((roster) => isOwnShift(roster, context)),
    attendance: rosters.filter((roster) => needsAttendance(roster, context)).reverse(),
  };
}

/** A shift belongs to the local date on which it starts. */
export function listRostersOn(rosters: readonly Roster[], date: DateString, localDay: LocalDay): Roster[] {
  // No time zone is a full day from UTC, so only the neighbouring dates need converting.
  const [lowerBound, upperBound] = [addDays(date, -1), addDays(date, 2)];
  return rosters.filter(
    ({ shift }) =>
      shift.start > lowerBound &&
      shift.start < upperBound &&
      getLocalPeriod(shift, localDay).start.date === date,
  );
}

export function findNextShiftDate(
  rosters: readonly Roster[],
  date: DateString,
  localDay: LocalDay,
): DateString | undefined {
  const nextRoster = rosters.find(
    ({ shift }) =>
      !shift.cancelledAt && shift.start > date && getLocalPeriod(shift, localDay).start.date > date,
  );
  return nextRoster && getLocalPeriod(nextRoster.shift, localDay).start.date;
}

export function buildDatedRows(rosters: readonly Roster[], localDay: LocalDay): ShiftListRow[] {
  const rostersByDate = groupBy(rosters, ({ shift }) => getLocalPeriod(shift, localDay).start.date);
  return [...rostersByDate].flatMap(([date, dayRosters]) => [date, ...dayRosters]);
}

export function getDayMarker(
  dayRosters: Roster[],
  { userId, now, canCoordinate }: ShiftContext,
): DayMarker | null {
  const activeRosters = dayRosters.filter(({ shift }) => !shift.cancelledAt);
  const isUnfilled = activeRosters.some((roster) => needsVolunteers(roster, now));
  const isOwn = activeRosters.some((roster) => findUserSignup(roster, userId));
  if (isOwn && !(canCoordinate && isUnfilled)) return DAY_MARKERS.own;
  if (isUnfilled) return DAY_MARKERS.unfilled;
  return activeRosters.length > 0 ? DAY_MARKERS.closed : null;
}
