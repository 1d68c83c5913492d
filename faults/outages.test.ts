import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';

import { startDatabaseProxy as startTcpProxy } from '../integration/support/databaseProxy';
import { createApi, createFarm } from '../integration/support/scenario';
import { createTemporaryDatabase } from '../server/dev/databaseAdmin';
import { SignInCodeModel } from '../server/src/features/auth/model';
import { DocumentModel } from '../server/src/features/documents/model';
import { listFilePaths, startUpload, uploadDocument } from './support/documents';
import { SUITE_OPTIONS, useDeployment } from './support/useDeployment';

/** 32 or 64 KiB, depending on the shell; the uploaded PDF is 400 KB. */
const FILE_SIZE_LIMIT_BLOCKS = 64;

describe('outages and shutdown', SUITE_OPTIONS, () => {
  const deployment = useDeployment();

  async function assertNothingStored(farm, directory) {
    assert.equal(await DocumentModel.count({ where: { groupId: farm.id } }), 0);
    assert.deepEqual(await listFilePaths(directory), []);
  }

  test('the server refuses to start on a database that is not migrated', async () => {
    const { url } = await createTemporaryDatabase();
    await assert.rejects(deployment.startServer({ DATABASE_URL: url }), /Exited before logging/);
  });

  test('sign-in answers 503 and stores no code while SMTP is down, then recovers', async (context) => {
    const smtpProxy = await startTcpProxy(deployment.smtpSink.url);
    context.after(() => smtpProxy.stop());
    const server = await deployment.startServer({ SMTP_URL: smtpProxy.url });
    const email = 'alex@tendfold.test';
    const requestCode = () => createApi(server, {}).POST('/auth/code', { body: { email } });

    await smtpProxy.simulateRestart(0, async () => {
      const { error } = await requestCode();
      assert.deepEqual([error.status, error.code], [503, 'mail_unavailable']);
      assert.equal(await SignInCodeModel.count(), 0);
    });

    assert.equal((await requestCode()).response.status, 204);
    assert.equal(deployment.smtpSink.listMessages(email).length, 1);
  });

  test('an upload answers 507 and stores no record when the files directory is unwritable', async () => {
    // Unlike permission bits, a regular file in the path also stops root.
    const regularFilePath = path.join(await deployment.createDirectory(), 'file');
    await writeFile(regularFilePath, '');
    const server = await deployment.startServer({ FILES_DIRECTORY: regularFilePath });
    const farm = await createFarm(server);

    const { error } = await uploadDocument(server, farm);

    assert.deepEqual([error.status, error.code], [507, 'storage_unavailable']);
    assert.equal(await DocumentModel.count({ where: { groupId: farm.id } }), 0);
  });

  test('an upload answers 507 and stores nothing when the write fails midway', async () => {
    const directory = await deployment.createDirectory();
    const server = await deployment.startServer({ FILES_DIRECTORY: directory }, FILE_SIZE_LIMIT_BLOCKS);
    const farm = await createFarm(server);

    const { error } = await uploadDocument(server, farm);

    assert.deepEqual([error.status, error.code], [507, 'storage_unavailable']);
    await assertNothingStored(farm, directory);
  });

  test('an upload that is cut off stores nothing', async () => {
    const directory = await deployment.createDirectory();
    const server = await deployment.startServer({ FILES_DIRECTORY: directory });
    const farm = await createFarm(server);

    await (await startUpload(server, farm)).disconnect();

    assert.equal((await createApi(server, {}).GET('/health')).response.status, 200);
    assert.equal(await server.stop('SIGTERM'), 0);
    await assertNothingStored(farm, directory);
  });

  test('SIGTERM lets an upload finish, then exits with 0', async () => {
    const server = await deployment.startServer();
    const farm = await createFarm(server);
    const upload = await startUpload(server, farm);

    const exit = server.stop('SIGTERM');
    await server.waitForLogEntry('Server stopping');

    assert.deepEqual([await upload.finish(), await exit], [201, 0]);
  });

  test('SIGTERM answers a waiting sync request', async () => {
    const server = await deployment.startServer();
    const farm = await createFarm(server);
    const fetchChanges = (query) =>
      createApi(server, farm.owner).GET('/groups/{groupId}/sync', {
        params: { path: { groupId: farm.id }, query },
      });
    const { cursor } = (await fetchChanges({})).data;
    const waitingCall = fetchChanges({ cursor, timeoutSeconds: 25 });
    // A later round trip, so that the waiting request has reached the server.
    await fetchChanges({ cursor });

    const exit = server.stop('SIGTERM');

    assert.deepEqual([(await waitingCall).response.status, await exit], [200, 0]);
  });
});
