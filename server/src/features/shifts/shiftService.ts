import { randomUUID } from 'node:crypto';

import type { Dependencies } from '../../dependencies.ts';
import { countFilledSlots, hasShiftEnded, isPastCutoff, listWeeklyPeriods } from '../../domain/shifts.ts';
import { createFieldError, HttpError } from '../../http/HttpError.ts';
import type { GroupAccess } from '../groups/access.ts';
import type { MailNotice } from './mailNotices.ts';
import { ShiftModel, ShiftSignupModel } from './model.ts';
import { notifySignups } from './reminders.ts';
import type { ShiftCreation, ShiftUpdate } from './schemas.ts';

function parsePeriod(start: Date | string, end: Date | string): { start: Date; end: Date } {
  const period = { start: new Date(start), end: new Date(end) };
  if (period.end <= period.start) {
    throw createFieldError(
      'end',
      `must be after ${period.start.toISOString()}, received ${period.end.toISOString()}`,
    );
  }
  return period;
}

export function requireUncancelledShift(shift: ShiftModel): void {
  if (shift.cancelledAt) throw new HttpError(409, 'shift_cancelled', `Shift ${shift.id} is cancelled`);
}

export function listActiveSignups(shift: ShiftModel): Promise<ShiftSignupModel[]> {
  return ShiftSignupModel.findAll({ where: { shiftId: shift.id, cancelledAt: null } });
}

export async function createShifts(
  access: GroupAccess,
  { id, start, end, weekCount = 1, ...fields }: ShiftCreation,
  timezone: string,
): Promise<void> {
  if (access.groupType !== 'rescue') {
    throw createFieldError('groupId', `must be a rescue, received a ${access.groupType}`, 'not_a_rescue');
  }
  await ShiftModel.bulkCreate(
    listWeeklyPeriods(parsePeriod(start, end), weekCount, timezone).map((period, weekIndex) => ({
      ...fields,
      ...period,
      id: weekIndex === 0 ? id : randomUUID(),
    })),
  );
}

/** Throws when the shift's changed values contradict its signups. */
function validateAgainstSignups(shift: ShiftModel, signups: ShiftSignupModel[], now: Date): void {
  const filledCount = countFilledSlots(signups);
  if (shift.slotsNeeded < filledCount) {
    throw createFieldError(
      'slotsNeeded',
      `must be at least the filled count ${filledCount}, received ${shift.slotsNeeded}`,
      'slots_below_filled',
    );
  }
  const hasPrematureRecord = signups.some(
    ({ attendance, submittedAt }) =>
      (attendance && !hasShiftEnded(shift, now)) || (submittedAt && !isPastCutoff(shift, now)),
  );
  if (hasPrematureRecord) {
    throw new HttpError(
      409,
      'shift_already_worked',
      `Shift ${shift.id} has attendance or a submitted checklist and cannot move to the future`,
    );
  }
}

export async function updateShift(
  dependencies: Dependencies,
  access: GroupAccess,
  shift: ShiftModel,
  { start, end, ...fields }: ShiftUpdate,
): Promise<MailNotice[]> {
  requireUncancelledShift(shift);
  const previousPeriod = { start: shift.start, end: shift.end };
  const signups = await listActiveSignups(shift);
  shift.set({ ...fields, ...parsePeriod(start ?? shift.start, end ?? shift.end) });
  validateAgainstSignups(shift, signups, dependencies.getNow());
  const isMoved = shift.changed('start') || shift.changed('end');
  const isRenamed = shift.changed('title');
  await shift.save();

  if (!isMoved && !isRenamed) return [];
  const change = isMoved ? ({ type: 'shiftMoved', previousPeriod } as const) : undefined;
  return notifySignups(dependencies, { access, shift, signups }, change);
}

/** Keeps the signups, so that their holders still see the shift, marked as cancelled. */
export async function cancelShift(
  dependencies: Dependencies,
  access: GroupAccess,
  shift: ShiftModel,
): Promise<MailNotice[]> {
  if (shift.cancelledAt) return [];
  await shift.update({ cancelledAt: dependencies.getNow() });
  const affected = { access, shift, signups: await listActiveSignups(shift) };
  return notifySignups(dependencies, affected, { type: 'shiftCancelled' });
}
