import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';

import { MILLISECONDS_PER_DAY } from '@domain/dates';
import { readData } from '@/services/api/client';

import {
  buildCheckOff,
  buildCompletion,
  buildNote,
  createFarm,
  fetchRecords,
  listCompletions,
} from '../integration/support/scenario';
import { createTemporaryDatabase } from '../server/dev/databaseAdmin';
import { SessionModel } from '../server/src/features/auth/model';
import { downloadDocument, listFilePaths, PDF, uploadDocument } from './support/documents';
import { runPostgresClient } from './support/PostgresCluster';
import { runServerScript } from './support/ProductionServer';
import { SUITE_OPTIONS, useDeployment } from './support/useDeployment';

/** Every row and sequence value, in an order that does not depend on physical storage. */
async function dumpRows(databaseUrl) {
  const sql = await runPostgresClient('pg_dump', '--data-only', '--column-inserts', databaseUrl);
  return sql
    .split('\n')
    .filter((line) => /^(INSERT|SELECT)/.test(line))
    .sort();
}

describe('backup, restore and cleanup', SUITE_OPTIONS, () => {
  const deployment = useDeployment();

  async function startPopulatedServer() {
    const filesDirectory = await deployment.createDirectory();
    const server = await deployment.startServer({ FILES_DIRECTORY: filesDirectory });
    const farm = await createFarm(server, { animalCount: 2 });
    const phone = await deployment.openPhone(server, farm.owner);
    const [animalId] = farm.animalIds;
    await phone.enqueueWrites(buildCheckOff(buildCompletion(farm, animalId)), buildNote(animalId, 'Limping'));
    const { id: documentId } = await readData(uploadDocument(server, farm));
    await phone.engine.syncNow();
    return { server, farm, phone, documentId, filesDirectory };
  }

  /** Backs up the running server and restores into an empty database. Returns the copy's variables. */
  async function restoreBackup(filesDirectory) {
    const backupDirectory = await deployment.createDirectory();
    const dumpPath = path.join(backupDirectory, 'database.dump');
    const copiedDirectory = path.join(backupDirectory, 'files');
    await runPostgresClient('pg_dump', '--format=custom', '--file', dumpPath, deployment.databaseUrl);
    await cp(filesDirectory, copiedDirectory, { recursive: true, preserveTimestamps: true });

    const { url } = await createTemporaryDatabase();
    await runPostgresClient('pg_restore', '--no-owner', '--single-transaction', '--dbname', url, dumpPath);
    await runServerScript('migrate', url);
    return { DATABASE_URL: url, FILES_DIRECTORY: copiedDirectory };
  }

  async function backdateFiles(directory) {
    const time = new Date(Date.now() - 2 * MILLISECONDS_PER_DAY);
    for (const filePath of await listFilePaths(directory)) await utimes(filePath, time, time);
  }

  test('a restored backup has the same rows, records and files', async () => {
    const { server, farm, documentId, filesDirectory } = await startPopulatedServer();

    const environment = await restoreBackup(filesDirectory);

    const originalRows = await dumpRows(deployment.databaseUrl);
    assert.ok(originalRows.some((row) => row.includes('Limping')));
    assert.deepEqual(await dumpRows(environment.DATABASE_URL), originalRows);
    const restoredServer = await deployment.startServer(environment);
    assert.deepEqual(await fetchRecords(restoredServer, farm.owner), await fetchRecords(server, farm.owner));
    assert.ok(PDF.equals(await downloadDocument(restoredServer, farm, documentId)));
  });

  test('after reset-sync-epochs, a phone resends the check-off that the backup lacks', async () => {
    const { server, farm, phone, filesDirectory } = await startPopulatedServer();
    const environment = await restoreBackup(filesDirectory);
    await phone.enqueueWrites(buildCheckOff(buildCompletion(farm, farm.animalIds[1])));
    await phone.engine.syncNow();
    await server.stop('SIGKILL');

    await runServerScript('reset-sync-epochs', environment.DATABASE_URL);
    phone.server = await deployment.startServer(environment);
    await phone.engine.syncNow();

    const completions = listCompletions(await fetchRecords(phone.server, farm.owner));
    assert.deepEqual(completions.map(({ animalId }) => animalId).sort(), farm.animalIds.toSorted());
  });

  test('two instances that start together delete expired rows and leftover files', async () => {
    const { farm, filesDirectory } = await startPopulatedServer();
    const [documentPath] = await listFilePaths(filesDirectory);
    await writeFile(`${documentPath}.${crypto.randomUUID()}.partial`, '');
    await writeFile(path.join(path.dirname(documentPath), crypto.randomUUID()), '');
    await backdateFiles(filesDirectory);
    const where = { userId: farm.sam.userId };
    await SessionModel.update({ expiresAt: new Date(0) }, { where });

    const servers = await Promise.all(
      [0, 1].map(() => deployment.startServer({ FILES_DIRECTORY: filesDirectory })),
    );
    await Promise.all(servers.map((server) => server.waitForLogEntry('Cleanup finished')));

    assert.deepEqual(await listFilePaths(filesDirectory), [documentPath]);
    assert.equal(await SessionModel.count({ where }), 0);
  });

  test('a server on an empty database deletes no file', async () => {
    const { filesDirectory } = await startPopulatedServer();
    const [documentPath] = await listFilePaths(filesDirectory);
    await backdateFiles(filesDirectory);
    const { url } = await createTemporaryDatabase();
    await runServerScript('migrate', url);

    const server = await deployment.startServer({ DATABASE_URL: url, FILES_DIRECTORY: filesDirectory });
    await server.waitForLogEntry('Cleanup finished');

    assert.ok(existsSync(documentPath));
  });
});
