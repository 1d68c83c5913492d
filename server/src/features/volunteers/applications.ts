import type { MembershipStatus } from '../../domain/records/index.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { MailMessage } from '../../mail/mailer.ts';
import type { GroupAccess } from '../groups/access.ts';
import type { MembershipModel } from '../groups/model.ts';
import type { MailNotice } from '../shifts/mailNotices.ts';
import { UserModel } from '../users/model.ts';

type Decision = Extract<MembershipStatus, 'active' | 'rejected'>;

function buildDecisionMail(decision: Decision, groupName: string): Omit<MailMessage, 'to'> {
  return decision === 'active'
    ? {
        subject: `Welcome to ${groupName}`,
        text: `${groupName} has approved you as a volunteer. Open Tendfold to sign up for your first shift.`,
      }
    : {
        subject: `Your application to ${groupName}`,
        text: `Thank you for offering to help. ${groupName} hasn't approved your application this time.`,
      };
}

/** Returns the e-mail for the applicant. A rejected applicant can still be approved; repeating a decision changes nothing. */
export async function decideApplication(
  { groupName }: GroupAccess,
  membership: MembershipModel,
  decision: Decision,
): Promise<MailNotice[]> {
  const { id, role, status, userId } = membership;
  if (role === 'volunteer' && status === decision) return [];
  if (status !== 'pending' && status !== 'rejected') {
    throw new HttpError(409, 'not_an_applicant', `Membership ${id} has role ${role} and status ${status}`);
  }
  await membership.update({ status: decision });
  const { email } = await UserModel.findByPk(userId, { rejectOnEmpty: true });
  return [{ recordId: id, message: { to: email, ...buildDecisionMail(decision, groupName) } }];
}
