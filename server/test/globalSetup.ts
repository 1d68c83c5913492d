import { createTemporaryDatabase } from '../dev/databaseAdmin.ts';
import { connectDatabase } from '../src/database/connection.ts';
import { runMigrations } from '../src/database/migrator.ts';

/** All test files share one database; each test creates its own users and groups. */
export default async function setUpDatabase(project) {
  const database = await createTemporaryDatabase();
  const sequelize = connectDatabase(database.url);
  await runMigrations(sequelize);
  await sequelize.close();
  project.provide('databaseUrl', database.url);
  return database.drop;
}
