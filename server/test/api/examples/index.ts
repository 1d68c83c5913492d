// One valid request per operation. Each builder creates the records that its request acts on, so one
// rescue can serve many requests.
import { ACCOUNT_EXAMPLES } from './accountExamples.ts';
import { ANIMAL_EXAMPLES } from './animalExamples.ts';
import { CARE_EXAMPLES } from './careExamples.ts';
import { RESCUE_EXAMPLES } from './rescueExamples.ts';

export const EXAMPLES = { ...ACCOUNT_EXAMPLES, ...ANIMAL_EXAMPLES, ...CARE_EXAMPLES, ...RESCUE_EXAMPLES };

/** These change the caller or the group itself, or use up a per-user limit, so each call needs its own. */
export const ISOLATED_OPERATION_IDS = new Set([
  'deleteSession',
  'updateAccount',
  'deleteAccount',
  'deleteGroup',
  'transferOwnership',
  'leaveGroup',
  'redeemInvite',
  'askAssistant',
]);

/** Returns `{params, query, body}`. `itemCount` is the size of the batch, or of the list that is read. */
export async function buildExample(operationId, group, { caller = group.owner, itemCount = 1 } = {}) {
  return EXAMPLES[operationId]({ group, groupId: group.id, caller, itemCount });
}
