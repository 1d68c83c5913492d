// Compares the writes with a trigger's record of row changes, which does not depend on idempotency keys.
import { isDeepStrictEqual } from 'node:util';

import { groupBy } from '@domain/collections';

import { fetchRecords } from '../support/scenario';

const AUDITED_TABLES = [
  'animals',
  'animal_notes',
  'archive_periods',
  'completions',
  'health_entries',
  'routine_revisions',
];

export async function installAuditLog(sequelize) {
  await sequelize.query(`
    CREATE TABLE audit_log (position serial, "table" text, operation text, id uuid, marker text);
    CREATE FUNCTION log_change() RETURNS trigger LANGUAGE plpgsql AS '
    BEGIN
      INSERT INTO audit_log ("table", operation, id, marker)
      VALUES (TG_TABLE_NAME, TG_OP, coalesce(NEW.id, OLD.id),
        CASE TG_OP WHEN ''UPDATE'' THEN concat(to_jsonb(NEW) ->> ''name'', to_jsonb(NEW) ->> ''text'') ELSE '''' END);
      RETURN NULL;
    END';
    ${AUDITED_TABLES.map((table) => `CREATE TRIGGER log_change AFTER INSERT OR UPDATE OR DELETE ON ${table} FOR EACH ROW EXECUTE FUNCTION log_change();`).join('')}`);
}

const getChangeKey = ({ table, operation, id, marker }) => [operation, table, id, marker].join(' ').trim();

function listWriteViolations(phone, expectedChanges, rowsByKey) {
  const failedWrites = phone.listWrites('failed');
  const listedIds = new Set([
    ...failedWrites.map(({ id }) => id),
    ...failedWrites.flatMap(({ payload }) => payload.completions ?? []).map(({ id }) => id),
    ...phone.conflicts.map(({ completionId }) => completionId),
  ]);
  const violations = [];
  let previousPosition = 0;
  for (const change of expectedChanges) {
    const key = getChangeKey(change);
    const rows = rowsByKey.get(key) ?? [];
    const isListed =
      listedIds.has(change.writeId) || (change.operation === 'INSERT' && listedIds.has(change.id));
    if (rows.length > 1) violations.push(`${key} was applied ${rows.length} times`);
    if (change.operation === 'DELETE') {
      // Another phone may have deleted the row, and a check-off that lost never had one.
      const wasInserted = rowsByKey.has(getChangeKey({ ...change, operation: 'INSERT' }));
      if (wasInserted && rows.length === 0 && !isListed) violations.push(`${key} was lost`);
    } else if (!change.isOptional) {
      if (rows.length === 0 && !isListed) violations.push(`${key} was lost`);
      if (rows.length > 0 && isListed)
        violations.push(`${key} was applied, but is listed as a conflict or failure`);
      if (rows[0]?.position < previousPosition) violations.push(`${key} was applied out of order`);
      previousPosition = rows[0]?.position ?? previousPosition;
    }
  }
  return violations;
}

/** Days without completions are left out, because a phone may keep their empty maps. */
function normalizeRecords(records) {
  const entries = [...records.routineCompletionsByDate].filter(([, completions]) => completions.size > 0);
  return { ...records, routineCompletionsByDate: new Map(entries) };
}

async function listStateViolations(phone) {
  const expectedRecords = normalizeRecords(await fetchRecords(phone.server, phone.member));
  const listDifferences = (source) =>
    Object.entries(normalizeRecords(phone.records))
      .filter(([type, recordMap]) => !isDeepStrictEqual(recordMap, expectedRecords[type]))
      .map(([type]) => `${type} ${source} differ from the server's`);
  const violations = listDifferences('in memory');
  await phone.restart();
  const unsettledCount = phone.engine.queue.writes.length - phone.listWrites('failed').length;
  if (unsettledCount > 0) violations.push(`${unsettledCount} writes are still queued`);
  return [...violations, ...listDifferences('on disk')];
}

/** Returns a description of every write that was lost, repeated or reordered, and of every phone that differs. */
export async function listViolations(sequelize, changesByPhone) {
  const [rows] = await sequelize.query('SELECT * FROM audit_log ORDER BY position');
  const rowsByKey = groupBy(rows, getChangeKey);
  const violations = [];
  for (const [phone, changes] of changesByPhone)
    violations.push(...(await listStateViolations(phone)), ...listWriteViolations(phone, changes, rowsByKey));
  return violations;
}
