import '../assistantSetup.ts';

import { describe, expect, test } from 'vitest';

import { addMember, createUser } from '../factories.ts';
import { createPopulatedGroup } from '../populatedGroup.ts';
import { createRescue } from '../shiftFactories.ts';
import { buildExample, EXAMPLES, ISOLATED_OPERATION_IDS } from './examples/index.ts';
import { OPERATION_IDS, OPERATIONS, sendRequest } from './operations.ts';
import { takeSnapshot } from './snapshot.ts';

const CALLER_FACTORIES = {
  owner: (group) => group.owner,
  coordinator: (group) => addMember(group, 'coordinator'),
  editor: (group) => addMember(group, 'editor'),
  viewer: (group) => addMember(group, 'viewer'),
  volunteer: (group) => addMember(group, 'volunteer'),
  pending: (group) => addMember(group, 'volunteer', { status: 'pending' }),
  rejected: (group) => addMember(group, 'volunteer', { status: 'rejected' }),
  removed: (group) => addMember(group, 'coordinator', { status: 'removed' }),
  otherGroupOwner: async () => (await createRescue()).owner,
  signedOut: async () => ({ id: (await createUser()).id }),
};

const OWNER = ['owner'];
const COORDINATORS = [...OWNER, 'coordinator'];
const EDITORS = [...COORDINATORS, 'editor'];
const MEMBERS = [...EDITORS, 'viewer', 'volunteer'];
const APPLICANTS = ['pending', 'rejected'];
const SIGNED_IN = [...MEMBERS, ...APPLICANTS, 'removed', 'otherGroupOwner'];
const ANYONE = [...SIGNED_IN, 'signedOut'];

/** Every other caller gets 403, or 401 when signed out. `statusOverrides` takes precedence over both. */
const allowCallers = (allowedCallers, statusOverrides = {}) => ({ allowedCallers, statusOverrides });

// Written from the product's rules. Do not derive it from domain/permissions.ts, which it checks.
const EXPECTED_ACCESS = {
  getHealth: allowCallers(ANYONE),
  getPrivacyPage: allowCallers(ANYONE),
  sendSignInCode: allowCallers(ANYONE),
  verifySignInCode: allowCallers(ANYONE),

  deleteSession: allowCallers(SIGNED_IN),
  getAccount: allowCallers(SIGNED_IN),
  updateAccount: allowCallers(SIGNED_IN),
  createGroup: allowCallers(SIGNED_IN),
  redeemInvite: allowCallers(SIGNED_IN),

  deleteAccount: allowCallers(SIGNED_IN, { owner: 409, otherGroupOwner: 409 }),

  leaveGroup: allowCallers([...MEMBERS, ...APPLICANTS], { owner: 409 }),

  syncGroup: allowCallers(MEMBERS),
  getAnimalHistory: allowCallers(MEMBERS),
  getAnimalCareTotals: allowCallers(MEMBERS),
  getAnimalRecord: allowCallers(MEMBERS),
  downloadPhoto: allowCallers(MEMBERS),
  downloadDocument: allowCallers(MEMBERS),
  getCalendarFeedUrl: allowCallers(MEMBERS),
  regenerateCalendarFeedUrl: allowCallers(MEMBERS),
  askAssistant: allowCallers(MEMBERS),
  getAssistantConversation: allowCallers(MEMBERS),
  deleteAssistantConversation: allowCallers(MEMBERS),

  getCalendarFeed: allowCallers(MEMBERS, {
    pending: 404,
    rejected: 404,
    removed: 404,
    otherGroupOwner: 404,
    signedOut: 404,
  }),

  createAnimal: allowCallers(EDITORS),
  updateAnimal: allowCallers(EDITORS),
  previewImport: allowCallers(EDITORS),
  importAnimals: allowCallers(EDITORS),
  archiveAnimals: allowCallers(EDITORS),
  unarchiveAnimals: allowCallers(EDITORS),
  deleteArchivePeriods: allowCallers(EDITORS),
  reopenArchivePeriods: allowCallers(EDITORS),
  updateArchivePeriod: allowCallers(EDITORS),
  createAnimalNote: allowCallers(EDITORS),
  updateAnimalNote: allowCallers(EDITORS),
  deleteAnimalNote: allowCallers(EDITORS),
  addPhoto: allowCallers(EDITORS),
  deletePhoto: allowCallers(EDITORS),
  setCoverPhoto: allowCallers(EDITORS),
  addDocument: allowCallers(EDITORS),
  updateDocument: allowCallers(EDITORS),
  deleteDocument: allowCallers(EDITORS),
  createHealthEntry: allowCallers(EDITORS),
  createHealthEntries: allowCallers(EDITORS),
  updateHealthEntry: allowCallers(EDITORS),
  deleteHealthEntry: allowCallers(EDITORS),
  deleteHealthEntries: allowCallers(EDITORS),
  createRoutine: allowCallers(EDITORS),
  updateRoutine: allowCallers(EDITORS),
  deleteRoutine: allowCallers(EDITORS),
  createCompletion: allowCallers(EDITORS),
  createCompletions: allowCallers(EDITORS),
  deleteCompletions: allowCallers(EDITORS),
  updateCompletion: allowCallers(EDITORS),
  deleteCompletion: allowCallers(EDITORS),

  createSignup: allowCallers([...EDITORS, 'volunteer']),
  cancelSignup: allowCallers([...EDITORS, 'volunteer']),
  submitChecklist: allowCallers([...EDITORS, 'volunteer']),

  createShift: allowCallers(COORDINATORS),
  updateShift: allowCallers(COORDINATORS),
  cancelShift: allowCallers(COORDINATORS),
  markAttendance: allowCallers(COORDINATORS),
  approveVolunteer: allowCallers(COORDINATORS),
  rejectVolunteer: allowCallers(COORDINATORS),
  createVolunteerNote: allowCallers(COORDINATORS),
  updateVolunteerNote: allowCallers(COORDINATORS),
  deleteVolunteerNote: allowCallers(COORDINATORS),
  // The examples invite and remove a volunteer, the one role that coordinators manage.
  createInvite: allowCallers(COORDINATORS),
  listInvites: allowCallers(COORDINATORS),
  revokeInvite: allowCallers(COORDINATORS),
  removeMember: allowCallers(COORDINATORS),

  renameGroup: allowCallers(OWNER),
  deleteGroup: allowCallers(OWNER),
  exportGroup: allowCallers(OWNER),
  changeRole: allowCallers(OWNER),
  transferOwnership: allowCallers(OWNER),
  deleteAnimal: allowCallers(OWNER),
};

function getExpectedStatus(operationId, callerName) {
  const { allowedCallers, statusOverrides } = EXPECTED_ACCESS[operationId];
  if (callerName in statusOverrides) return statusOverrides[callerName];
  if (allowedCallers.includes(callerName)) return OPERATIONS[operationId].successStatus;
  return callerName === 'signedOut' ? 401 : 403;
}

const { group: sharedGroup } = await createPopulatedGroup();
const sharedCallers = {};
for (const callerName of ANYONE) sharedCallers[callerName] = await CALLER_FACTORIES[callerName](sharedGroup);

async function prepareCall(operationId, callerName) {
  const isIsolated = ISOLATED_OPERATION_IDS.has(operationId);
  const group = isIsolated ? await createRescue() : sharedGroup;
  const caller = isIsolated ? await CALLER_FACTORIES[callerName](group) : sharedCallers[callerName];
  return { group, caller, request: await buildExample(operationId, group, { caller }) };
}

test.each([
  ['EXPECTED_ACCESS', EXPECTED_ACCESS],
  ['EXAMPLES', EXAMPLES],
])('%s lists exactly the operations of openapi.json', (_name, table) => {
  expect(Object.keys(table).sort()).toEqual(OPERATION_IDS.toSorted());
});

describe.each(Object.keys(EXPECTED_ACCESS))('%s', (operationId) => {
  const cases = ANYONE.map((callerName) => [callerName, getExpectedStatus(operationId, callerName)]);

  test.each(cases.filter(([, status]) => status < 400))('allows %s', async (callerName, status) => {
    const { caller, request } = await prepareCall(operationId, callerName);

    expect(await sendRequest(caller, operationId, request)).toEqual({ status });
  });

  test.each(cases.filter(([, status]) => status >= 400))(
    'refuses %s with %i and changes nothing',
    async (callerName, status) => {
      const { group, caller, request } = await prepareCall(operationId, callerName);
      const snapshot = await takeSnapshot([group], [caller]);

      expect(await sendRequest(caller, operationId, request)).toMatchObject({ status });
      expect(await takeSnapshot([group], [caller])).toEqual(snapshot);
    },
  );
});
