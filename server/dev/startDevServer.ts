import cors from 'cors';
import express from 'express';

import { createApp } from '../src/app.ts';
import { parseConfiguration } from '../src/configuration.ts';
import { runMigrations } from '../src/database/migrator.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { createDependencies } from '../src/dependencies.ts';
import type { MailMessage } from '../src/mail/mailer.ts';
import type { RunningServer } from '../src/startServer.ts';
import { startServer } from '../src/startServer.ts';
import { seedDemoData } from './demo/seedDemoData.ts';
import { createDevRouter } from './devRouter.ts';
import { startFakeModelEndpoint } from './fakeModelEndpoint.ts';
import { createFakePushRouter, FakePushSender } from './FakePushSender.ts';
import { startSmtpSink } from './smtpSink.ts';

type DevServerOptions = {
  environment: Record<string, string | undefined>;
  /** Serves an exported browser preview from the API's origin. */
  previewDirectory?: string;
  onMail?: (message: MailMessage) => void;
};

/** Starts the production app beside the fakes, on a migrated database with demo data. */
export async function startDevServer({
  environment,
  previewDirectory,
  onMail,
}: DevServerOptions): Promise<RunningServer & { dependencies: Dependencies }> {
  const smtpSink = await startSmtpSink(onMail);
  const modelEndpoint = await startFakeModelEndpoint();
  const configuration = parseConfiguration({
    SMTP_URL: smtpSink.url,
    MAIL_FROM: 'Tendfold <hello@tendfold.test>',
    LOG_LEVEL: 'warn',
    ASSISTANT_BASE_URL: modelEndpoint.url,
    ASSISTANT_MODEL: 'keyword-matcher',
    ...environment,
  });
  const productionDependencies = await createDependencies(configuration);
  const pushSender = new FakePushSender(productionDependencies.pushSender);
  const dependencies = { ...productionDependencies, pushSender };
  await runMigrations(dependencies.sequelize);
  await seedDemoData(dependencies);

  const app = express();
  // Only the browser preview needs CORS; a phone sends no Origin.
  app.use(
    cors({
      origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
      maxAge: 600,
      exposedHeaders: ['Content-Disposition'],
    }),
  );
  if (previewDirectory) app.use(express.static(previewDirectory));
  app.use('/dev/push', createFakePushRouter(pushSender));
  app.use('/dev', createDevRouter(dependencies, smtpSink));
  app.use(createApp(dependencies));
  const server = await startServer(app, dependencies);

  async function stop(): Promise<void> {
    await server.stop();
    await smtpSink.stop();
    await modelEndpoint.stop();
  }
  return { port: server.port, dependencies, stop };
}
