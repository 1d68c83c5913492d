import type { Dependencies } from '../../dependencies.ts';
import { hasShiftEnded, MILLISECONDS_PER_HOUR } from '../../domain/shifts.ts';
import type { MailMessage } from '../../mail/mailer.ts';
import type { GroupAccess } from '../groups/access.ts';
import { MembershipModel } from '../groups/model.ts';
import { UserModel } from '../users/model.ts';
import type { ShiftChange } from './messages.ts';
import { buildChangeMessage, buildReminder } from './messages.ts';
import type { ShiftModel, ShiftSignupModel } from './model.ts';

const REMINDER_LEAD_HOURS = [24, 2];

/** The signups of one shift that a write affects. */
type AffectedSignups = { access: GroupAccess; shift: ShiftModel; signups: ShiftSignupModel[] };

/** Omits users who have left the group or deleted their account. */
async function listRecipients({
  access,
  signups,
}: AffectedSignups): Promise<{ user: UserModel; signup: ShiftSignupModel }[]> {
  const memberships = await MembershipModel.findAll({
    where: {
      groupId: access.groupId,
      status: 'active',
      userId: signups.flatMap(({ userId }) => userId ?? []),
    },
  });
  const users = await UserModel.findAll({ where: { id: memberships.map(({ userId }) => userId) } });
  return signups.flatMap((signup) =>
    users.filter(({ id }) => id === signup.userId).map((user) => ({ user, signup })),
  );
}

export async function withdrawReminders(
  { pushSender }: Dependencies,
  signups: ShiftSignupModel[],
): Promise<void> {
  for (const messageId of signups.flatMap((signup) => signup.reminderMessageIds)) {
    await pushSender.cancelMessage(messageId);
  }
}

/** Replaces the signups' reminders with those that the shift's current state calls for. */
export async function rescheduleReminders(
  dependencies: Dependencies,
  affected: AffectedSignups,
): Promise<void> {
  const { access, shift, signups } = affected;
  const target = { groupId: shift.groupId, shiftId: shift.id };
  const upcomingReminders = REMINDER_LEAD_HOURS.map((leadHours) => ({
    leadHours,
    deliverAt: new Date(shift.start.getTime() - leadHours * MILLISECONDS_PER_HOUR),
  })).filter(({ deliverAt }) => deliverAt > dependencies.getNow());

  await withdrawReminders(dependencies, signups);
  for (const { user, signup } of await listRecipients(affected)) {
    const subject = { shift, groupName: access.groupName, timezone: user.timezone };
    const reminderMessageIds: string[] = [];
    for (const { leadHours, deliverAt } of shift.cancelledAt || signup.cancelledAt ? [] : upcomingReminders) {
      const { title, body } = buildReminder(subject, leadHours);
      reminderMessageIds.push(await dependencies.pushSender.send(user.id, title, body, deliverAt, target));
    }
    await signup.update({ reminderMessageIds });
  }
}

/**
 * Pushes `change` to the signed-up users other than its author, and returns the e-mails to send
 * after commit. A change to a shift that is over, and was over before, is not announced.
 */
export async function announceChange(
  { pushSender, getNow }: Dependencies,
  affected: AffectedSignups,
  change: ShiftChange,
): Promise<MailMessage[]> {
  const { access, shift } = affected;
  const now = getNow();
  const previousPeriod = change.type === 'shiftMoved' ? change.previousPeriod : shift;
  if (hasShiftEnded(shift, now) && hasShiftEnded(previousPeriod, now)) return [];

  const target = { groupId: shift.groupId, shiftId: shift.id };
  const mailMessages: MailMessage[] = [];
  for (const { user, signup } of await listRecipients(affected)) {
    const { title, body } = buildChangeMessage(
      { shift, groupName: access.groupName, timezone: user.timezone },
      change,
    );
    mailMessages.push({
      to: user.email,
      subject: title,
      text: `${body}\n\nOpen Tendfold to see your shifts.`,
    });
    if (user.id === access.userId) continue;
    // Stored with the reminders, so that the next change withdraws it from a phone that has not synced.
    const messageId = await pushSender.send(user.id, title, body, now, target);
    await signup.update({ reminderMessageIds: [...signup.reminderMessageIds, messageId] });
  }
  return mailMessages;
}
