import { groupBy } from '@domain/collections';
import { compareAscending } from '@domain/dates';
import type { GroupRecords, RecordMap } from '@domain/groupRecords';
import { memoize } from '@domain/memoize';
import type { Shift, ShiftSignup } from '@domain/records';
import { countFilledSlots } from '@domain/shifts';

/** A shift with its signups that are not cancelled. */
export type Roster = { shift: Shift; signups: ShiftSignup[]; filledCount: number; freeSlotCount: number };

const buildRosters = memoize((shifts: RecordMap<Shift>, allSignups: RecordMap<ShiftSignup>): Roster[] => {
  const activeSignups = [...allSignups.values()].filter(({ cancelledAt }) => !cancelledAt);
  const signupsByShiftId = groupBy(activeSignups, ({ shiftId }) => shiftId);
  return [...shifts.values()]
    .sort((first, second) => compareAscending(first.start + first.id, second.start + second.id))
    .map((shift) => {
      const signups = signupsByShiftId.get(shift.id) ?? [];
      const filledCount = countFilledSlots(signups);
      return { shift, signups, filledCount, freeSlotCount: Math.max(0, shift.slotsNeeded - filledCount) };
    });
});

/** Ordered by start. The result is shared; copy it before reordering it. */
export function listRosters({ shifts, shiftSignups }: GroupRecords): readonly Roster[] {
  return buildRosters(shifts, shiftSignups);
}

export function findRoster(records: GroupRecords, shiftId: string | undefined): Roster | undefined {
  return listRosters(records).find(({ shift }) => shift.id === shiftId);
}

export function findUserSignup({ signups }: Roster, userId: string): ShiftSignup | undefined {
  return signups.find((signup) => signup.userId === userId);
}
