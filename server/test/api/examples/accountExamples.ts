import { randomUUID } from 'node:crypto';

import { AssistantMessageModel } from '../../../src/features/assistant/model.ts';
import { sendSignInCode } from '../../../src/features/auth/signInCodes.ts';
import { MembershipModel } from '../../../src/features/groups/model.ts';
import { UserModel } from '../../../src/features/users/model.ts';
import { addMember, writeDirectly } from '../../factories.ts';
import { dependencies, smtpSink } from '../../testServer.ts';
import { createMany } from './targets.ts';

const createEmail = () => `${randomUUID()}@tendfold.test`;
const buildGroupRequest = ({ groupId }) => ({ params: { groupId } });

async function createInvite(group) {
  const request = group.owner.client.post(`/groups/${group.id}/invites`).send({ role: 'volunteer' });
  return (await request.expect(201)).body;
}

async function buildVolunteerParams(group) {
  return { id: (await addMember(group, 'volunteer')).membershipId };
}

export const ACCOUNT_EXAMPLES = {
  getHealth: () => ({}),
  getPrivacyPage: () => ({}),

  sendSignInCode: () => ({ body: { email: createEmail() } }),
  async verifySignInCode() {
    const email = createEmail();
    // The route would count against the per-client rate limit, which all test files share.
    await sendSignInCode(dependencies, email);
    return { body: { email, code: smtpSink.listMessages(email)[0].subject.match(/\d+/)[0] } };
  },
  deleteSession: () => ({}),

  getAccount: () => ({}),
  updateAccount: () => ({ body: { displayName: 'Robin', timezone: 'Europe/Berlin' } }),
  deleteAccount: () => ({}),

  createGroup: () => ({ body: { id: randomUUID(), name: 'Barn', type: 'farm' } }),
  renameGroup: ({ groupId }) => ({ params: { groupId }, body: { name: `Rescue ${randomUUID()}` } }),
  deleteGroup: buildGroupRequest,
  syncGroup: buildGroupRequest,
  exportGroup: buildGroupRequest,

  changeRole: async ({ group }) => ({ params: await buildVolunteerParams(group), body: { role: 'editor' } }),
  removeMember: async ({ group }) => ({ params: await buildVolunteerParams(group) }),
  transferOwnership: async ({ group }) => ({ params: await buildVolunteerParams(group) }),
  leaveGroup: buildGroupRequest,

  createInvite: ({ groupId }) => ({ params: { groupId }, body: { role: 'volunteer' } }),
  listInvites: buildGroupRequest,
  revokeInvite: async ({ group }) => ({ params: { id: (await createInvite(group)).id } }),
  redeemInvite: async ({ group }) => ({ body: { code: (await createInvite(group)).code } }),

  getCalendarFeedUrl: buildGroupRequest,
  regenerateCalendarFeedUrl: buildGroupRequest,
  /** The token belongs to the caller's membership of the group, whatever its status, or else to nobody. */
  async getCalendarFeed({ group, groupId, caller }) {
    const token = randomUUID();
    const where = { groupId, userId: caller.id };
    await writeDirectly(group, () => MembershipModel.update({ calendarToken: token }, { where }));
    return { params: { token } };
  },

  async askAssistant({ groupId, caller }) {
    await UserModel.update({ hasAssistantConsent: true }, { where: { id: caller.id } });
    return { body: { groupId, question: 'When was Pip fed?' } };
  },
  async getAssistantConversation({ groupId, caller, itemCount }) {
    const message = { groupId, userId: caller.id, question: 'Q', answer: 'A', citedRecordIds: [] };
    await createMany(itemCount, () => AssistantMessageModel.create(message));
    return { params: { groupId } };
  },
  deleteAssistantConversation: (context) => ACCOUNT_EXAMPLES.getAssistantConversation(context),
};
