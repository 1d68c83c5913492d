// Other test files write to the same database, so a snapshot covers only the given groups and users.
import { readdir } from 'node:fs/promises';

import { QueryTypes } from 'sequelize';

import { dependencies, filesDirectory } from '../testServer.ts';

const selectRows = (sql, bind?) => dependencies.sequelize.query(sql, { bind, type: QueryTypes.SELECT });

// Read from the catalog, so that a table added later is covered.
const scopeColumns = await selectRows(
  `SELECT table_name AS "tableName", array_agg(column_name::text) AS "columnNames"
   FROM information_schema.columns
   WHERE table_schema = 'public' AND column_name IN ('group_id', 'user_id') GROUP BY table_name`,
);

const CONDITIONS_BY_TABLE = {
  groups: 'id = ANY($groupIds) OR owner_id = ANY($userIds)',
  users: 'id = ANY($userIds)',
  ...Object.fromEntries(
    scopeColumns.map(({ tableName, columnNames }) => [
      tableName,
      columnNames.includes('group_id') ? 'group_id = ANY($groupIds)' : 'user_id = ANY($userIds)',
    ]),
  ),
};

const CHECKSUMS_SQL = `SELECT ${Object.entries(CONDITIONS_BY_TABLE).map(
  ([tableName, condition]) =>
    `(SELECT sum(hashtextextended(item::text, 0)) FROM ${tableName} AS item WHERE ${condition}) AS ${tableName}`,
)}`;

/** Returns one checksum per table, and the names of the groups' stored files. */
export async function takeSnapshot(groups, users = []) {
  const groupIds = groups.map(({ id }) => id);
  const userIds = [...groups.map(({ owner }) => owner), ...users].map(({ id }) => id);
  const [[checksums], entries] = await Promise.all([
    selectRows(CHECKSUMS_SQL, { groupIds, userIds }),
    readdir(filesDirectory, { recursive: true, withFileTypes: true }),
  ]);
  const fileNames = entries
    .filter((entry) => entry.isFile() && groupIds.some((groupId) => entry.parentPath.includes(groupId)))
    .map(({ name }) => name);
  return { ...checksums, fileNames: fileNames.sort() };
}

export async function listRecordIds(group) {
  const tables = await selectRows(
    `SELECT table_name AS "tableName" FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name IN ('id', 'group_id')
     GROUP BY table_name HAVING count(*) = 2 ORDER BY table_name`,
  );
  const queries = tables.map(({ tableName }) => `SELECT id FROM ${tableName} WHERE group_id = $groupId`);
  const rows = await selectRows(queries.join(' UNION ALL '), { groupId: group.id });
  return [group.id, group.owner.id, ...rows.map(({ id }) => id)];
}
