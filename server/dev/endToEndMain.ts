// The server for the Playwright tests: a temporary database and files directory, and the exported preview.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createTemporaryDatabase } from './databaseAdmin.ts';
import { findFreePort } from './findFreePort.ts';
import { startDevServer } from './startDevServer.ts';

const database = await createTemporaryDatabase();
const filesDirectory = await mkdtemp(path.join(tmpdir(), 'tendfold-files-'));
const port = await findFreePort();
const server = await startDevServer({
  environment: {
    DATABASE_URL: database.url,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    FILES_DIRECTORY: filesDirectory,
  },
  previewDirectory: fileURLToPath(new URL('../../dev/dist', import.meta.url)),
});
console.log(`Listening on port ${port}`);

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await server.stop();
await database.drop();
await rm(filesDirectory, { recursive: true });
