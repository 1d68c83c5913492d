import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, afterEach, before } from 'node:test';

import { Phone } from '../../integration/support/Phone';
import { createTemporaryDatabase } from '../../server/dev/databaseAdmin';
import { startSmtpSink } from '../../server/dev/smtpSink';
import { connectDatabase } from '../../server/src/database/connection';
import { PostgresCluster } from './PostgresCluster';
import { ProductionServer, runServerScript } from './ProductionServer';

export const SUITE_OPTIONS = { timeout: 240_000 };

/**
 * Gives the test file its own PostgreSQL cluster, migrated database, files directory and SMTP sink.
 * Servers and phones are killed after each test.
 */
export function useDeployment() {
  const servers = [];
  const phones = [];
  let temporaryDirectory;

  const deployment = {
    async startServer(environment = {}, fileSizeLimit?) {
      const defaults = {
        DATABASE_URL: deployment.databaseUrl,
        FILES_DIRECTORY: deployment.filesDirectory,
        SMTP_URL: deployment.smtpSink.url,
        MAIL_FROM: 'hello@tendfold.test',
        PUBLIC_URL: 'https://api.tendfold.test',
      };
      const server = new ProductionServer({ ...defaults, ...environment }, fileSizeLimit);
      servers.push(server);
      return server.start();
    },
    async openPhone(server, member) {
      const phone = await Phone.open(server, member);
      phones.push(phone);
      return phone;
    },
    createDirectory: () => mkdtemp(path.join(temporaryDirectory, 'directory-')),
  };

  before(async () => {
    deployment.cluster = await PostgresCluster.create();
    // `createTemporaryDatabase` takes the cluster from this variable.
    process.env.DATABASE_URL = deployment.cluster.url;
    deployment.databaseUrl = (await createTemporaryDatabase()).url;
    await runServerScript('migrate', deployment.databaseUrl);
    deployment.sequelize = connectDatabase(deployment.databaseUrl);
    deployment.smtpSink = await startSmtpSink();
    temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'tendfold-faults-'));
    deployment.filesDirectory = await deployment.createDirectory();
  });
  afterEach(async () => {
    for (const phone of phones.splice(0)) phone.kill();
    await Promise.all(servers.splice(0).map((server) => server.stop('SIGKILL')));
  });
  after(async () => {
    await deployment.sequelize?.close();
    await deployment.smtpSink?.stop();
    await deployment.cluster.destroy();
    await rm(temporaryDirectory, { recursive: true });
  });
  return deployment;
}
