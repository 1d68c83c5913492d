import { IMPORT_LIMITS } from '../../domain/imports.ts';
import { createFieldError } from '../../http/HttpError.ts';
import { createFileError } from './fileErrors.ts';
import { countKnownHeaders, findHeaderIndex } from './headers.ts';
import type { Sheet } from './readSheets.ts';
import { readSheets } from './readSheets.ts';

export type TableRow = { rowNumber: number; cells: string[] };
export type Table = { sheetNames: string[]; sheetName: string | null; header: TableRow; rows: TableRow[] };

const TOTAL_LABEL_PATTERN = /^(grand |sub-?)?totals?(:.*|\s+\d.*)?$/i;

/** Also removes the two ways to protect text in a CSV file: `="017"` and an apostrophe before a formula. */
function cleanCell(text: string): string {
  return text
    .replace(/[\u200b\ufeff]/g, '')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@＝＋－＠])/, '');
}

function listFilledRows({ rows }: Sheet): TableRow[] {
  return rows.flatMap((rawCells, index) => {
    if (
      rawCells.length > IMPORT_LIMITS.columnCount &&
      rawCells.slice(IMPORT_LIMITS.columnCount).some(Boolean)
    ) {
      throw createFileError('too_many_columns');
    }
    const cells = rawCells.slice(0, IMPORT_LIMITS.columnCount).map(cleanCell);
    return cells.some(Boolean) ? [{ rowNumber: index + 1, cells }] : [];
  });
}

/** A "Total" label with nothing but numbers beside it. */
function isTotalRow({ cells }: TableRow): boolean {
  const [label = '', ...values] = cells.filter(Boolean);
  return TOTAL_LABEL_PATTERN.test(label) && values.every((value) => /^[\d.,\s]+$/.test(value));
}

function extractTable(sheet: Sheet): Omit<Table, 'sheetNames'>[] {
  const filledRows = listFilledRows(sheet);
  const headerIndex = findHeaderIndex(filledRows.map(({ cells }) => cells));
  const header = filledRows[headerIndex];
  if (!header) return [];
  // Paged reports and concatenated files repeat the header.
  const isHeaderCopy = ({ cells }: TableRow): boolean =>
    header.cells.every((text, index) => text === cells[index]);
  const rows = filledRows.slice(headerIndex + 1).filter((row) => !isHeaderCopy(row) && !isTotalRow(row));
  return [{ sheetName: sheet.name, header, rows }];
}

/** Without a known header, only a regular grid counts as a table; its columns are matched by the user. */
function isTable({ header, rows }: Pick<Table, 'header' | 'rows'>): boolean {
  const columnCount = header.cells.length;
  const fullRowCount = rows.filter(({ cells }) => cells.length === columnCount).length;
  return countKnownHeaders(header.cells) > 0 || (columnCount > 1 && fullRowCount > rows.length * 0.8);
}

/** Reads the sheet `sheetName`, or the first sheet with the most known headers. */
export async function readTable(content: Buffer, sheetName?: string): Promise<Table> {
  const candidates = (await readSheets(content)).flatMap(extractTable).filter(isTable);
  if (candidates.length === 0) throw createFileError('not_a_table');
  const tables = candidates.filter(({ rows }) => rows.length > 0);
  const [bestTable] = [...tables].sort(
    (first, second) => countKnownHeaders(second.header.cells) - countKnownHeaders(first.header.cells),
  );
  if (!bestTable) throw createFileError('empty_table');

  const table = sheetName === undefined ? bestTable : tables.find((other) => other.sheetName === sheetName);
  if (!table) throw createFieldError('sheetName', 'must name a sheet that holds a table');
  if (table.rows.length > IMPORT_LIMITS.rowCount) throw createFileError('too_many_rows');
  return { ...table, sheetNames: tables.flatMap((other) => other.sheetName ?? []) };
}
