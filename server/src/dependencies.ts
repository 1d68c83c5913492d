import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';

import type { Configuration } from './configuration.ts';
import { connectDatabase } from './database/connection.ts';
import type { FileStore } from './features/files/fileStore.ts';
import { createDiskFileStore } from './features/files/fileStore.ts';
import type { PushSender } from './features/push/pushSender.ts';
import { createDatabasePushSender } from './features/push/pushSender.ts';
import { ChangeListener } from './features/sync/ChangeListener.ts';
import { createLogger } from './logger.ts';
import type { Mailer } from './mail/mailer.ts';
import { createSmtpMailer } from './mail/mailer.ts';

export type Dependencies = {
  configuration: Configuration;
  logger: Logger;
  sequelize: Sequelize;
  changeListener: ChangeListener;
  mailer: Mailer;
  fileStore: FileStore;
  pushSender: PushSender;
  getNow: () => Date;
};

export async function createDependencies(configuration: Configuration): Promise<Dependencies> {
  const logger = createLogger(configuration.LOG_LEVEL);
  const changeListener = new ChangeListener(configuration.DATABASE_URL, logger);
  await changeListener.start();
  return {
    configuration,
    logger,
    sequelize: connectDatabase(configuration.DATABASE_URL),
    changeListener,
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    fileStore: createDiskFileStore(configuration.FILES_DIRECTORY),
    pushSender: createDatabasePushSender(),
    getNow: () => new Date(),
  };
}
