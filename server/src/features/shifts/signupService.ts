import type { Dependencies } from '../../dependencies.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { countFilledSlots, getCutoff, hasShiftEnded, isPastCutoff } from '../../domain/shifts.ts';
import { createFieldError, createNotFoundError, HttpError } from '../../http/HttpError.ts';
import type { GroupAccess } from '../groups/access.ts';
import { requirePermission } from '../groups/access.ts';
import { requireRecord } from '../sync/groupWrite.ts';
import type { MailNotice } from './mailNotices.ts';
import { ShiftModel, ShiftSignupModel } from './model.ts';
import { notifySignups } from './reminders.ts';
import type { AttendanceUpdate, ChecklistSubmission } from './schemas.ts';
import { listActiveSignups, requireUncancelledShift } from './shiftService.ts';

/**
 * Returns the signup's ID, which is the existing one if the user is already signed up.
 * The group's lock, which the caller holds, keeps the filled count valid until commit.
 */
export async function createSignup(
  dependencies: Dependencies,
  access: GroupAccess,
  shift: ShiftModel,
): Promise<string> {
  const { groupId, userId } = access;
  requireUncancelledShift(shift);
  if (hasShiftEnded(shift, dependencies.getNow())) {
    throw new HttpError(409, 'shift_ended', `Shift ${shift.id} ended at ${shift.end.toISOString()}`);
  }
  const [signup, isNew] = await ShiftSignupModel.findOrBuild({
    where: { groupId, shiftId: shift.id, userId },
  });
  if (!isNew && !signup.cancelledAt) return signup.id;
  if (countFilledSlots(await listActiveSignups(shift)) >= shift.slotsNeeded) {
    throw new HttpError(409, 'shift_full', `All ${shift.slotsNeeded} slots of shift ${shift.id} are filled`);
  }
  await signup.set({ cancelledAt: null, attendance: null, submittedAt: null }).save();
  await notifySignups(dependencies, { access, shift, signups: [signup] });
  return signup.id;
}

/** Members cancel their own signup until the cut-off; coordinators cancel any signup at any time. */
export async function cancelSignup(
  dependencies: Dependencies,
  access: GroupAccess,
  signup: ShiftSignupModel,
): Promise<MailNotice[]> {
  const isOwnSignup = signup.userId === access.userId;
  if (!isOwnSignup) requirePermission(access.role, 'coordinateVolunteers');
  if (signup.cancelledAt) return [];

  const now = dependencies.getNow();
  const shift = await requireRecord(ShiftModel, access.groupId, signup.shiftId);
  requireUncancelledShift(shift);
  if (isPastCutoff(shift, now) && !hasPermission(access.role, 'coordinateVolunteers')) {
    throw new HttpError(
      409,
      'cancellation_closed',
      `Cancellation closed at ${getCutoff(shift).toISOString()}`,
    );
  }
  await signup.update({ cancelledAt: now });
  const affected = { access, shift, signups: [signup] };
  return notifySignups(dependencies, affected, { type: isOwnSignup ? 'signupCancelled' : 'signupRemoved' });
}

/** A second submission replaces the first. There is no deadline, because the phone may be offline for days. */
export async function submitChecklist(
  access: GroupAccess,
  signup: ShiftSignupModel,
  { checklist, checklistDone, note = '' }: ChecklistSubmission,
  now: Date,
): Promise<void> {
  if (signup.userId !== access.userId) {
    throw new HttpError(403, 'forbidden', `Signup ${signup.id} belongs to another user`);
  }
  if (signup.cancelledAt) throw new HttpError(409, 'signup_cancelled', `Signup ${signup.id} is cancelled`);
  const shift = await requireRecord(ShiftModel, access.groupId, signup.shiftId);
  if (!isPastCutoff(shift, now)) {
    throw new HttpError(
      409,
      'checklist_not_open',
      `The checklist opens after ${getCutoff(shift).toISOString()}`,
    );
  }
  const submittedChecklist = checklist ?? shift.checklist;
  if (checklistDone.length !== submittedChecklist.length) {
    throw createFieldError(
      'checklistDone',
      `must have ${submittedChecklist.length} items, received ${checklistDone.length}`,
    );
  }
  await signup.update({ submittedChecklist, checklistDone, note, submittedAt: now });
}

export async function markAttendance(
  shift: ShiftModel,
  { signupIds, attendance }: AttendanceUpdate,
  now: Date,
): Promise<void> {
  requireUncancelledShift(shift);
  if (!hasShiftEnded(shift, now)) {
    throw new HttpError(409, 'shift_not_ended', `Shift ${shift.id} ends at ${shift.end.toISOString()}`);
  }
  const where = { id: signupIds, shiftId: shift.id };
  const signups = await ShiftSignupModel.findAll({ where, attributes: ['id'] });
  const unknownId = signupIds.find((signupId) => !signups.some(({ id }) => id === signupId));
  if (unknownId) throw createNotFoundError('Signup', unknownId);
  await ShiftSignupModel.update({ attendance }, { where: { ...where, cancelledAt: null } });
}
