import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { installAuditLog } from './simulation/audit';
import { runSimulation } from './simulation/runSimulation';
import { useServer } from './support/useServer';

const QUICK_OPERATION_COUNT = 600;
const OPERATIONS_PER_SERVER_RESTART = 500;
const seed = process.env.SIMULATION_SEED ?? '1';
const operationCount = Number(process.env.SIMULATION_OPERATIONS ?? QUICK_OPERATION_COUNT);

describe(`three phones on a faulty network, seed ${seed}`, () => {
  const environment = useServer();
  before(() => installAuditLog(environment.getDatabase().sequelize));

  test(`after ${operationCount} operations, each write was applied once or is listed`, async (context) => {
    const { violations, counts } = await runSimulation(environment, {
      seed,
      operationCount,
      serverRestartCount: Math.ceil(operationCount / OPERATIONS_PER_SERVER_RESTART),
      sendsIdempotencyKey: true,
    });
    context.diagnostic(JSON.stringify(counts));
    assert.deepEqual(violations, []);
  });

  test('without idempotency keys, writes are applied more than once', async (context) => {
    const { violations } = await runSimulation(environment, {
      seed,
      operationCount: QUICK_OPERATION_COUNT,
      serverRestartCount: 0,
      sendsIdempotencyKey: false,
    });
    const repetitions = violations.filter((violation) => /was applied \d+ times/.test(violation));
    context.diagnostic(`${violations.length} violations, ${repetitions.length} of them repeated writes`);
    assert.notEqual(repetitions.length, 0);
  });
});
