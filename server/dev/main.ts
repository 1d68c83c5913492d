import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';

import { ConfigurationError } from '../src/configuration.ts';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from './databaseAdmin.ts';
import { startDevServer } from './startDevServer.ts';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

try {
  const databaseUrl = getDevelopmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const server = await startDevServer({
    environment: {
      HOST: '0.0.0.0',
      PUBLIC_URL: `http://${getLanAddress()}:${process.env.PORT ?? 3000}`,
      FILES_DIRECTORY: fileURLToPath(new URL('../.data/files', import.meta.url)),
      ...process.env,
      DATABASE_URL: databaseUrl,
    },
    onMail: ({ to, subject }) => console.log(`E-mail to ${to}: ${subject}`),
  });
  console.log(`Tendfold API listening on port ${server.port}. Sign-in codes are printed here.`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}
