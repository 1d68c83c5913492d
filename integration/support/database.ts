// Sets up test data directly in a temporary database.
import { randomUUID } from 'node:crypto';

import { createTemporaryDatabase } from '../../server/dev/databaseAdmin';
import { connectDatabase } from '../../server/src/database/connection';
import { runMigrations } from '../../server/src/database/migrator';
import { createSession } from '../../server/src/features/auth/sessions';
import { GroupModel, MembershipModel } from '../../server/src/features/groups/model';
import { advanceGroupVersion } from '../../server/src/features/sync/groupVersion';
import { UserModel } from '../../server/src/features/users/model';

export async function openDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const sequelize = connectDatabase(url);
  await runMigrations(sequelize);
  return { url, sequelize, drop: () => sequelize.close().then(drop) };
}

/** Copies a database that no server is connected to. Closes `database.sequelize`. */
export async function backUpDatabase(database) {
  const getName = ({ url }) => new URL(url).pathname.slice(1);
  const backup = await createTemporaryDatabase();
  await backup.drop();
  await database.sequelize.close();
  const sequelize = connectDatabase(database.url);
  await sequelize.query(`CREATE DATABASE ${getName(backup)} TEMPLATE ${getName(database)}`);
  await sequelize.close();
  return backup;
}

/** Runs model calls as one synced write by the group's owner. */
export function writeDirectly({ id, owner }, write) {
  const { sequelize } = GroupModel;
  return sequelize.transaction(async () => {
    await advanceGroupVersion(sequelize, id, owner.userId);
    return write();
  });
}

export async function createUser(displayName, id = randomUUID()) {
  await UserModel.create({ id, email: `${id}@tendfold.test`, displayName });
  return { userId: id, token: await createSession(id, new Date()) };
}

export async function addEditor(group, displayName) {
  const user = await createUser(displayName);
  const { id } = await writeDirectly(group, () =>
    MembershipModel.create({ groupId: group.id, userId: user.userId, role: 'editor', status: 'active' }),
  );
  return { ...user, groupId: group.id, membershipId: id };
}
