import { QueryTypes } from 'sequelize';
import { beforeAll, describe, expect, test } from 'vitest';

import { addMember, writeDirectly } from '../../../test/factories.ts';
import { createPopulatedGroup } from '../../../test/populatedGroup.ts';
import { dependencies } from '../../../test/testServer.ts';

const GUARDED_TABLES = [
  'animal_notes',
  'animals',
  'archive_periods',
  'completions',
  'documents',
  'health_entries',
  'routine_assignments',
  'routine_revisions',
  'routines',
];

const callers = {};
let group;

beforeAll(async () => {
  ({ group } = await createPopulatedGroup());
  Object.assign(callers, {
    editor: await addMember(group, 'editor'),
    viewer: await addMember(group, 'viewer'),
    volunteer: await addMember(group, 'volunteer'),
    'removed editor': await addMember(group, 'editor', { status: 'removed' }),
  });
});

function runStatement(callerName, sql) {
  const options = { bind: { groupId: group.id }, type: QueryTypes.BULKUPDATE };
  return writeDirectly(group, () => dependencies.sequelize.query(sql, options), callers[callerName]);
}

test('GUARDED_TABLES lists every table with the role trigger', async () => {
  const triggers = await dependencies.sequelize.query(
    `SELECT tgrelid::regclass::text AS "tableName" FROM pg_trigger WHERE tgname = 'require_write_role'`,
    { type: QueryTypes.SELECT },
  );
  expect(triggers.map(({ tableName }) => tableName).sort()).toEqual(GUARDED_TABLES);
});

describe.each(GUARDED_TABLES)('table %s', (table) => {
  const statements = {
    INSERT: `INSERT INTO ${table} SELECT * FROM ${table} WHERE group_id = $groupId`,
    UPDATE: `UPDATE ${table} SET id = id WHERE group_id = $groupId`,
    DELETE: `DELETE FROM ${table} WHERE group_id = $groupId`,
  };

  describe.each(['viewer', 'volunteer', 'removed editor'])("in a %s's transaction", (callerName) => {
    test.each(Object.entries(statements))('PostgreSQL rejects %s', async (_command, sql) => {
      await expect(runStatement(callerName, sql)).rejects.toMatchObject({ original: { code: '42501' } });
    });
  });

  test("PostgreSQL accepts UPDATE in an editor's transaction", async () => {
    expect(await runStatement('editor', statements.UPDATE)).toBe(1);
  });
});
