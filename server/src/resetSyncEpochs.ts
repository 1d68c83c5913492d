import { parseDatabaseUrl } from './configuration.ts';
import { connectDatabase } from './database/connection.ts';
import { resetSyncEpochs } from './features/sync/groupVersion.ts';
import { runCommand } from './runCommand.ts';

runCommand(async () => {
  const sequelize = connectDatabase(parseDatabaseUrl(process.env));
  const groupCount = await resetSyncEpochs(sequelize);
  console.log(`Groups with a new sync epoch: ${groupCount}`);
  await sequelize.close();
});
