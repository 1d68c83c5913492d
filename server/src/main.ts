import { once } from 'node:events';

import { createApp } from './app.ts';
import { ConfigurationError, parseConfiguration } from './configuration.ts';
import { listPendingMigrations } from './database/migrator.ts';
import { createDependencies } from './dependencies.ts';
import { startCleanup } from './features/cleanup/startCleanup.ts';
import { runCommand } from './runCommand.ts';
import { startServer } from './startServer.ts';

runCommand(async () => {
  const dependencies = await createDependencies(parseConfiguration(process.env));
  const pendingMigrations = await listPendingMigrations(dependencies.sequelize);
  if (pendingMigrations.length > 0) {
    throw new ConfigurationError(
      `DATABASE_URL lacks the migrations ${pendingMigrations.join(', ')}. Run "npm run migrate".`,
    );
  }
  const server = await startServer(createApp(dependencies), dependencies);
  const cleanup = startCleanup(dependencies);
  const shutdownSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  dependencies.logger.info({ port: server.port }, 'Server started');

  await shutdownSignal;
  dependencies.logger.info('Server stopping');
  await cleanup.stop();
  await server.stop();
});
