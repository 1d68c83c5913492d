import { parseDatabaseUrl } from './configuration.ts';
import { connectDatabase } from './database/connection.ts';
import { runMigrations } from './database/migrator.ts';
import { runCommand } from './runCommand.ts';

runCommand(async () => {
  const sequelize = connectDatabase(parseDatabaseUrl(process.env));
  const migrationNames = await runMigrations(sequelize);
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
  await sequelize.close();
});
