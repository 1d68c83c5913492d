import { once } from 'node:events';
import type { RequestListener } from 'node:http';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Dependencies } from './dependencies.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Exceeds the usual 60 s idle timeout of a proxy, which would otherwise reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export type RunningServer = { port: number; stop: () => Promise<void> };

/** `stop` answers waiting sync requests, lets other requests finish and closes the database. */
export async function startServer(app: RequestListener, dependencies: Dependencies): Promise<RunningServer> {
  const { configuration, changeListener, sequelize } = dependencies;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  server.listen(configuration.PORT, configuration.HOST);
  await once(server, 'listening');

  async function stop(): Promise<void> {
    const closed = once(server.close(), 'close');
    // A keep-alive connection that becomes idle after close() would otherwise stay open.
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await changeListener.stop();
    await closed;
    clearInterval(idleTimer);
    clearTimeout(timeoutTimer);
    await sequelize.close();
  }

  return { port: (server.address() as AddressInfo).port, stop };
}
