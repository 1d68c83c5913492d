import type { Dependencies } from '../../dependencies.ts';
import { hasShiftEnded, MILLISECONDS_PER_HOUR } from '../../domain/shifts.ts';
import type { GroupAccess } from '../groups/access.ts';
import { MembershipModel } from '../groups/model.ts';
import type { PushMessage } from '../push/pushSender.ts';
import { UserModel } from '../users/model.ts';
import type { MailNotice } from './mailNotices.ts';
import type { MessageSubject, ShiftChange } from './messages.ts';
import { buildChangeMessage, buildReminder } from './messages.ts';
import type { ShiftModel } from './model.ts';
import { ShiftSignupModel } from './model.ts';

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

function listUpcomingReminders(subject: MessageSubject, now: Date): Omit<PushMessage, 'userId'>[] {
  return REMINDER_LEAD_HOURS.map((leadHours) => ({
    ...buildReminder(subject, leadHours),
    deliverAt: new Date(subject.shift.start.getTime() - leadHours * MILLISECONDS_PER_HOUR),
  })).filter(({ deliverAt }) => deliverAt > now);
}

/** A change to a shift that is over, and was over before, is not announced. */
function shouldAnnounceChange(shift: ShiftModel, change: ShiftChange, now: Date): boolean {
  const previousPeriod = change.type === 'shiftMoved' ? change.previousPeriod : shift;
  return !hasShiftEnded(shift, now) || !hasShiftEnded(previousPeriod, now);
}

export function withdrawReminders({ pushSender }: Dependencies, signups: ShiftSignupModel[]): Promise<void> {
  return pushSender.cancelMessages(signups.flatMap((signup) => signup.reminderMessageIds));
}

/** Each signup keeps the IDs of its user's messages, so that the next change can withdraw them. */
async function replacePushMessages(
  dependencies: Dependencies,
  signups: ShiftSignupModel[],
  messages: PushMessage[],
): Promise<void> {
  await withdrawReminders(dependencies, signups);
  const messageIds = await dependencies.pushSender.sendMessages(messages);
  const rows = signups.map((signup) => ({
    ...signup.get(),
    reminderMessageIds: messageIds.filter((_, index) => messages[index]?.userId === signup.userId),
  }));
  await ShiftSignupModel.bulkCreate(rows, { updateOnDuplicate: ['reminderMessageIds'] });
}

/**
 * Replaces the signups' reminders with those that the shift's current state calls for. Pushes
 * `change` to the signed-up users other than its author, and returns the e-mails about it.
 */
export async function notifySignups(
  dependencies: Dependencies,
  affected: AffectedSignups,
  change?: ShiftChange,
): Promise<MailNotice[]> {
  const { access, shift, signups } = affected;
  const now = dependencies.getNow();
  const pushMessages: PushMessage[] = [];
  const mailNotices: MailNotice[] = [];
  for (const { user, signup } of await listRecipients(affected)) {
    const subject = { shift, groupName: access.groupName, timezone: user.timezone };
    const messages = shift.cancelledAt || signup.cancelledAt ? [] : listUpcomingReminders(subject, now);
    if (change && shouldAnnounceChange(shift, change, now)) {
      const { title, body } = buildChangeMessage(subject, change);
      const text = `${body}\n\nOpen Tendfold to see your shifts.`;
      mailNotices.push({ recordId: signup.id, message: { to: user.email, subject: title, text } });
      if (user.id !== access.userId) messages.push({ title, body, deliverAt: now });
    }
    const address = { userId: user.id, groupId: shift.groupId, shiftId: shift.id };
    pushMessages.push(...messages.map((message) => ({ ...message, ...address })));
  }
  await replacePushMessages(dependencies, signups, pushMessages);
  return mailNotices;
}
