import type { Sequelize } from 'sequelize';
import { QueryTypes } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';

import { accountsSql } from './migrations/0001-accounts.ts';
import { syncSql } from './migrations/0002-sync.ts';
import { animalsSql } from './migrations/0003-animals.ts';
import { healthSql } from './migrations/0004-health.ts';
import { routinesSql } from './migrations/0005-routines.ts';
import { shiftsSql } from './migrations/0006-shifts.ts';
import { assistantSql } from './migrations/0007-assistant.ts';
import { authorIndexesSql } from './migrations/0008-author-indexes.ts';

const SQL_BY_MIGRATION_NAME = {
  '0001-accounts': accountsSql,
  '0002-sync': syncSql,
  '0003-animals': animalsSql,
  '0004-health': healthSql,
  '0005-routines': routinesSql,
  '0006-shifts': shiftsSql,
  '0007-assistant': assistantSql,
  '0008-author-indexes': authorIndexesSql,
};

function createMigrator(sequelize: Sequelize): Umzug {
  return new Umzug({
    migrations: Object.entries(SQL_BY_MIGRATION_NAME).map(([name, sql]) => ({
      name,
      up: () => sequelize.query(sql, { type: QueryTypes.RAW }),
    })),
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
    logger: undefined,
  });
}

/** Applies the pending migrations in one transaction and returns their names. */
export async function runMigrations(sequelize: Sequelize): Promise<string[]> {
  return sequelize.transaction(async () => {
    // Serializes instances that migrate at the same time.
    await sequelize.query("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
    const migrations = await createMigrator(sequelize).up();
    return migrations.map((migration) => migration.name);
  });
}

export async function listPendingMigrations(sequelize: Sequelize): Promise<string[]> {
  return (await createMigrator(sequelize).pending()).map((migration) => migration.name);
}
