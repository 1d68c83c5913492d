import { AsyncLocalStorage } from 'node:async_hooks';

import { Sequelize } from 'sequelize';

import { initializeModels } from './models.ts';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5_000;
/** Releases the group locks of an instance that froze or lost its network inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const transactionContext = new AsyncLocalStorage<Map<string, unknown>>();

// Every query inside `sequelize.transaction(callback)` joins that transaction without an option.
// A nested call starts a separate transaction on another connection, so never nest them.
Sequelize.useCLS({
  run: (callback: () => void) => transactionContext.run(new Map(), callback),
  bind: AsyncLocalStorage.bind,
  get: (key: string) => transactionContext.getStore()?.get(key),
  set: (key: string, value: unknown) => transactionContext.getStore()?.set(key, value),
});

/** Binds the models to the new instance, so a process has one database at a time. */
export function connectDatabase(databaseUrl: string): Sequelize {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: POOL_SIZE },
    dialectOptions: {
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    },
    define: { underscored: true, timestamps: false },
  });
  initializeModels(sequelize);
  return sequelize;
}
