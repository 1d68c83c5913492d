import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import pg from 'pg';

import { ConfigurationError } from '../src/configuration.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/tendfold_dev';
const environmentFilePath = fileURLToPath(new URL('../.env', import.meta.url));

/** Reads DATABASE_URL from the environment, then from server/.env. */
export function getDevelopmentDatabaseUrl(): string {
  if (existsSync(environmentFilePath)) process.loadEnvFile(environmentFilePath);
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runAdminTask(
  databaseUrl: string,
  task: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const { host, pathname } = new URL(databaseUrl);
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 5_000,
  });
  await client.connect().catch((error: Error) => {
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${host} (${error.message}).\n` +
        'Start PostgreSQL, and set DATABASE_URL in the environment or in server/.env, for example:\n' +
        `  DATABASE_URL=${DEFAULT_DATABASE_URL}`,
    );
  });
  try {
    await task(client, decodeURIComponent(pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runAdminTask(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  });
}

type TemporaryDatabase = { url: string; drop: () => Promise<void> };

/** Creates an empty database beside the development database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), `tendfold_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () =>
      runAdminTask(url, (client, name) =>
        client.query(`DROP DATABASE ${pg.escapeIdentifier(name)} WITH (FORCE)`),
      ),
  };
}
