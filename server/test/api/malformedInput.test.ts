// FUZZ_SEED selects other inputs, and FUZZ_RUN_FACTOR multiplies their number.
import '../assistantSetup.ts';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeCursor, encodeCursor } from '../../src/features/sync/cursor.ts';
import { syncGroup } from '../factories.ts';
import { createPopulatedGroup } from '../populatedGroup.ts';
import { createRescue } from '../shiftFactories.ts';
import {
  applyCorruption,
  applyFieldChange,
  corruptionArbitrary,
  createFieldChangesArbitrary,
  listFields,
} from './arbitraries.ts';
import { buildExample, ISOLATED_OPERATION_IDS } from './examples/index.ts';
import { encodeRequest, OPERATION_IDS, OPERATIONS, sendEncodedRequest } from './operations.ts';
import { listRecordIds, takeSnapshot } from './snapshot.ts';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_FACTOR = Number(process.env.FUZZ_RUN_FACTOR ?? 1);
const RUNS_PER_FIELD = 5;

const { group: sharedGroup } = await createPopulatedGroup();
const { group: foreignGroup } = await createPopulatedGroup();
const knownIds = [...(await listRecordIds(sharedGroup)), ...(await listRecordIds(foreignGroup))];

async function prepareCall(operationId) {
  const group = ISOLATED_OPERATION_IDS.has(operationId) ? await createRescue() : sharedGroup;
  const example = await buildExample(operationId, group);
  return { group, example, snapshot: await takeSnapshot([group]) };
}

/**
 * Sends one request per generated value, as the group's owner. None may get a 5xx status or change the
 * foreign group, and a refused one may change nothing.
 */
async function assertSafeHandling(operationId, { arbitrary, runCount, buildRequest }) {
  const foreignSnapshot = await takeSnapshot([foreignGroup]);
  // A refused request leaves the example valid, so the next run reuses it.
  let call;
  const property = fc.asyncProperty(arbitrary, async (value) => {
    call ??= await prepareCall(operationId);
    const { group, example, snapshot } = call;
    const { status } = await sendEncodedRequest(group.owner, await buildRequest(example, value));

    expect(status).toBeLessThan(500);
    if (status >= 400) expect(await takeSnapshot([group])).toEqual(snapshot);
    else call = undefined;
  });
  // The offset gives operations with the same fields different inputs.
  const seed = SEED * 1_000 + OPERATION_IDS.indexOf(operationId);
  await fc.assert(property, { seed, numRuns: runCount * RUN_FACTOR, endOnFailure: true });
  expect(await takeSnapshot([foreignGroup])).toEqual(foreignSnapshot);
}

test.each(OPERATION_IDS.filter((operationId) => listFields(operationId).length > 0))(
  '%s handles malformed and boundary values',
  (operationId) =>
    assertSafeHandling(operationId, {
      arbitrary: createFieldChangesArbitrary(operationId, knownIds),
      runCount: RUNS_PER_FIELD * listFields(operationId).length,
      buildRequest: (example, changes) =>
        encodeRequest(operationId, changes.reduce(applyFieldChange, example)),
    }),
);

test.each(OPERATION_IDS)('%s handles a corrupt body or header', (operationId) => {
  const { isMultipart, bodySchema } = OPERATIONS[operationId];
  const jsonRunCount = bodySchema ? 8 : 3;
  return assertSafeHandling(operationId, {
    arbitrary: corruptionArbitrary,
    runCount: isMultipart ? 30 : jsonRunCount,
    buildRequest: async (example, corruption) =>
      applyCorruption(await encodeRequest(operationId, example), corruption),
  });
});

test('syncGroup handles a forged cursor', async () => {
  const { epoch, role } = decodeCursor((await syncGroup(sharedGroup)).cursor);
  const version = fc.constantFrom(0, 1, 2, 2 ** 31 - 1, 2 ** 31, -1);
  const page = fc.record({
    targetVersion: version,
    streamName: fc.constantFrom('animals', 'completions', 'deletions', 'constructor', '\0'),
    lastVersion: version,
    lastId: fc.uuid(),
  });
  await assertSafeHandling('syncGroup', {
    arbitrary: fc.record({ version, page }, { requiredKeys: ['version'] }),
    runCount: 30,
    buildRequest: (example, position) =>
      encodeRequest('syncGroup', {
        ...example,
        query: { cursor: encodeCursor({ epoch, role, ...position }) },
      }),
  });
});
