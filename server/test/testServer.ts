// Importing this module starts one server for the test file, with a clock that tests control.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';
import { afterAll, beforeEach, inject } from 'vitest';

import { startSmtpSink } from '../dev/smtpSink.ts';
import { createApp } from '../src/app.ts';
import { parseConfiguration } from '../src/configuration.ts';
import { createDependencies } from '../src/dependencies.ts';
import { startServer } from '../src/startServer.ts';

/** A Wednesday. The clock is reset to its noon, UTC, before each test. */
export const TODAY = '2027-01-13';
let now = new Date(`${TODAY}T12:00:00Z`);

export function setNow(timestamp) {
  now = new Date(timestamp);
}

export const smtpSink = await startSmtpSink();
export const filesDirectory = await mkdtemp(path.join(tmpdir(), 'tendfold-files-'));

export const dependencies = await createDependencies(
  parseConfiguration({
    DATABASE_URL: inject('databaseUrl'),
    PORT: '0',
    PUBLIC_URL: 'https://api.tendfold.test',
    SMTP_URL: smtpSink.url,
    MAIL_FROM: 'hello@tendfold.test',
    FILES_DIRECTORY: filesDirectory,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  }),
);
dependencies.getNow = () => now;

const server = await startServer(createApp(dependencies), dependencies);
export const serverUrl = `http://127.0.0.1:${server.port}`;

/** Returns a supertest agent, signed out unless `token` is given. */
export function createClient(token?) {
  const agent = supertest.agent(serverUrl);
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}

beforeEach(() => setNow(`${TODAY}T12:00:00Z`));

afterAll(async () => {
  await server.stop();
  await smtpSink.stop();
  await rm(filesDirectory, { recursive: true });
});
