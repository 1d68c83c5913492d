import type { ImportField } from '../../domain/imports.ts';
import { normalizeText } from '../../domain/text.ts';
import { isMissingValue } from './cellValues.ts';
import type { SheetRow } from './sheet.ts';
import type { Table } from './table.ts';

export type Cell = { rowNumber: number; text: string };

/** The filled cells that describe one animal. `rowNumber` is its first row. */
export type SourceRecord = {
  rowNumber: number;
  cells: Partial<Record<ImportField, Cell>>;
  /** The first cell beyond the header's last column: the sign of an unquoted separator. */
  excessCell?: Cell;
};

const IDENTITY_FIELDS = ['name', 'species', 'birthDate'] as const;

function toSourceRecord({ rowNumber, cells }: SheetRow, fields: (ImportField | null)[]): SourceRecord {
  // Our own export has no markers for missing values, so an animal named "NA" keeps its name.
  const isExportedRow = Boolean(cells[fields.indexOf('tendfoldId')]);
  const record: SourceRecord = { rowNumber, cells: {} };
  for (const [index, text] of cells.entries()) {
    if (!text || (!isExportedRow && isMissingValue(text))) continue;
    const field = fields[index];
    if (field) record.cells[field] = { rowNumber, text };
    else if (index >= fields.length) record.excessCell ??= { rowNumber, text };
  }
  return record;
}

function isSameAnimal(first: SourceRecord, second: SourceRecord): boolean {
  return IDENTITY_FIELDS.every((field) => {
    const [firstText, secondText] = [first.cells[field]?.text, second.cells[field]?.text];
    return !firstText || !secondText || normalizeText(firstText) === normalizeText(secondText);
  });
}

/**
 * Shelter reports have one row per event, so rows with the same tag are merged unless their name,
 * species or birth date differ. A later row's cell replaces an earlier one.
 */
export function listSourceRecords(table: Table, fields: (ImportField | null)[]): SourceRecord[] {
  const records: SourceRecord[] = [];
  const latestRecordsByKey = new Map<string, SourceRecord>();
  for (const row of table.rows) {
    const record = toSourceRecord(row, fields);
    const key = (record.cells.tendfoldId ?? record.cells.tagId)?.text.toLowerCase();
    const earlierRecord = key && latestRecordsByKey.get(key);
    if (earlierRecord && isSameAnimal(earlierRecord, record)) {
      Object.assign(earlierRecord.cells, record.cells);
      earlierRecord.excessCell ??= record.excessCell;
      continue;
    }
    records.push(record);
    if (key) latestRecordsByKey.set(key, record);
  }
  return records;
}
