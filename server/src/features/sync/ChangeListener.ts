import { EventEmitter } from 'node:events';

import pg from 'pg';
import type { Logger } from 'pino';

export const CHANGE_CHANNEL = 'group_changed';
const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 5_000;
/** Detects a connection that a failover left half open. The system default is two hours. */
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Wakes waiting sync requests through LISTEN/NOTIFY, on a dedicated connection that reconnects. */
export class ChangeListener {
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;
  isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    this.client = client;
    client.on('notification', ({ payload }) => this.emitter.emit(payload ?? ''));
    client.on('error', (error) => this.logger.warn({ error }, 'Change listener disconnected'));
    await client.connect();
    await client.query(`LISTEN ${CHANGE_CHANNEL}`);
    client.once('end', () => this.scheduleReconnect());
    // Notifications sent while disconnected are lost, so every waiting request checks again.
    this.notifyAll();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    this.notifyAll();
    await this.client?.end();
  }

  /** Calls `listener` when the group may have changed. Returns the function that unsubscribes. */
  subscribe(groupId: string, listener: () => void): () => void {
    this.emitter.on(groupId, listener);
    return () => this.emitter.off(groupId, listener);
  }

  private notifyAll(): void {
    for (const groupId of this.emitter.eventNames()) this.emitter.emit(groupId);
  }

  private scheduleReconnect(): void {
    if (this.isStopped) return;
    this.reconnectTimer = setTimeout(() => {
      this.start().catch(() => this.scheduleReconnect());
    }, RECONNECT_DELAY_MS);
  }
}
