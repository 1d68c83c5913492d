import { randomUUID } from 'node:crypto';

import { ShiftSignupModel } from '../../../src/features/shifts/model.ts';
import { VolunteerNoteModel } from '../../../src/features/volunteers/model.ts';
import { addMember, writeDirectly } from '../../factories.ts';
import { createSignup } from '../../populatedGroup.ts';
import { buildShift, createShift } from '../../shiftFactories.ts';
import { createMany, listIds } from './targets.ts';

const buildShiftParams = async (group) => ({ id: (await createShift(group)).id });

async function buildApplicantRequest({ group }) {
  return { params: { id: (await addMember(group, 'volunteer', { status: 'pending' })).membershipId } };
}

async function buildNoteParams(group) {
  const note = { groupId: group.id, volunteerId: (await addMember(group, 'volunteer')).id, text: 'Punctual' };
  return { id: (await writeDirectly(group, () => VolunteerNoteModel.create(note))).id };
}

export const RESCUE_EXAMPLES = {
  createShift: ({ group, itemCount }) => ({ body: buildShift(group, { weekCount: itemCount }) }),
  updateShift: async ({ group }) => ({ params: await buildShiftParams(group), body: { slotsNeeded: 3 } }),
  cancelShift: async ({ group }) => ({ params: await buildShiftParams(group) }),
  async markAttendance({ group, groupId, itemCount }) {
    const pastPeriod = { start: '2027-01-12T09:00:00Z', end: '2027-01-12T11:00:00Z' };
    const shift = await createShift(group, { ...pastPeriod, slotsNeeded: itemCount });
    const volunteers = await createMany(itemCount, () => addMember(group, 'volunteer'));
    const rows = volunteers.map(({ id }) => ({ groupId, shiftId: shift.id, userId: id }));
    const signups = await writeDirectly(group, () => ShiftSignupModel.bulkCreate(rows));
    return { params: { id: shift.id }, body: { signupIds: listIds(signups), attendance: 'attended' } };
  },

  // The signups are the caller's own, whatever the caller's role.
  createSignup: async ({ group }) => ({ params: await buildShiftParams(group) }),
  cancelSignup: async ({ group, caller }) => ({
    params: { id: (await createSignup(group, caller, '2027-01-20')).id },
  }),
  submitChecklist: async ({ group, caller }) => ({
    params: { id: (await createSignup(group, caller, '2027-01-12')).id },
    body: { checklist: ['Feed'], checklistDone: [true] },
  }),

  approveVolunteer: buildApplicantRequest,
  rejectVolunteer: buildApplicantRequest,
  createVolunteerNote: async ({ group, groupId }) => ({
    body: {
      id: randomUUID(),
      groupId,
      volunteerId: (await addMember(group, 'volunteer')).id,
      text: 'Punctual',
    },
  }),
  updateVolunteerNote: async ({ group }) => ({
    params: await buildNoteParams(group),
    body: { text: 'Calm' },
  }),
  deleteVolunteerNote: async ({ group }) => ({ params: await buildNoteParams(group) }),
};
