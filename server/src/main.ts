import { createApp } from './app.ts';
import { parseConfiguration } from './configuration.ts';
import { createDependencies } from './dependencies.ts';
import { runCommand } from './runCommand.ts';
import { startServer } from './startServer.ts';

runCommand(async () => {
  const dependencies = await createDependencies(parseConfiguration(process.env));
  const server = await startServer(createApp(dependencies), dependencies);
  dependencies.logger.info({ port: server.port }, 'Server started');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop());
  }
});
