import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { pino } from 'pino';
import supertest from 'supertest';
import { expect, test, vi } from 'vitest';

import { createGroup } from '../../../test/factories.ts';
import { dependencies } from '../../../test/testServer.ts';
import { createApp } from '../../app.ts';
import { serializeError } from '../../logger.ts';

const PRIVATE_TEXT = 'Confidential-Pip';

/** Returns a client of a second app instance, whose log lines are collected. */
function createLoggedClient(token, dependencyOverrides = {}) {
  const lines = [];
  const logger = pino(
    { level: 'debug', serializers: { error: serializeError } },
    { write: (line) => lines.push(line) },
  );
  const app = createApp({ ...dependencies, ...dependencyOverrides, logger });
  async function readLog(lineCount) {
    await vi.waitFor(() => expect(lines).toHaveLength(lineCount));
    return lines.join('');
  }
  return { client: supertest.agent(app).auth(token, { type: 'bearer' }), readLog };
}

test('request logs hold no record contents, addresses or tokens', async () => {
  const { id: groupId, owner } = await createGroup();
  const { client, readLog } = createLoggedClient(owner.token);
  const animal = { id: randomUUID(), groupId, name: PRIVATE_TEXT, species: 'Rabbit' };
  const calendarToken = 'a'.repeat(43);

  await client.post('/animals').send(animal).expect(201);
  await client.post('/animals').send(animal).expect(409);
  await client.post('/animals').type('json').send(`{"name": "${PRIVATE_TEXT}`).expect(400);
  await client.get(`/groups/${groupId}/sync`).expect(200);
  await client.get('/me').expect(200);
  await client.get(`/cal/${calendarToken}.ics`).expect(404);
  const { body: invite } = await client.post(`/groups/${groupId}/invites`).send({ role: 'viewer' });

  const log = await readLog(7);
  for (const secret of [PRIVATE_TEXT, owner.email, owner.token, calendarToken, invite.code]) {
    expect(log).not.toContain(secret);
  }
});

test('a database error is logged with its SQLSTATE and without the value that it quotes', async () => {
  const { id: groupId, owner } = await createGroup();
  const deleteGroupFiles = () => dependencies.sequelize.query('SELECT $1::integer', { bind: [PRIVATE_TEXT] });
  const { client, readLog } = createLoggedClient(owner.token, { fileStore: { deleteGroupFiles } });
  await client.delete(`/groups/${groupId}`).expect(500);

  const log = await readLog(2);
  expect(log).toContain('22P02');
  expect(log).not.toContain(PRIVATE_TEXT);
});

test("crash output omits the error's message and properties", async () => {
  const script = `
    import { runCommand } from './src/runCommand.ts';
    const text = process.env.PRIVATE_TEXT;
    runCommand(async () => void Promise.reject(Object.assign(new Error(text), { parameters: [text] })));`;
  const { stdout, stderr } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', '--input-type', 'module', '--eval', script],
    { env: { ...process.env, PRIVATE_TEXT } },
  ).catch((failure) => failure);

  expect(stdout).toContain('Process failed');
  expect(stdout + stderr).not.toContain(PRIVATE_TEXT);
});
