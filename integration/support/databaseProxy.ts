import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';

/** A loopback proxy through which a server sees its database restart, while PostgreSQL keeps running. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isDown = false;
  const proxy = createServer((socket) => {
    if (isDown) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;

  return {
    url: url.href,
    /** Cuts every connection and refuses new ones for `durationMs`, while `task` runs. */
    async simulateRestart(durationMs, task = async () => {}) {
      isDown = true;
      for (const socket of sockets) socket.destroy();
      await Promise.all([delay(durationMs), task()]);
      isDown = false;
    },
    stop: () => once(proxy.close(), 'close'),
  };
}
