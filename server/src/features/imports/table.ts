import { IMPORT_LIMITS } from '../../domain/imports.ts';
import { createFieldError } from '../../http/HttpError.ts';
import { createFileError } from './fileErrors.ts';
import { countKnownHeaders, findHeaderIndex } from './headers.ts';
import { readSheets } from './readSheets.ts';
import type { PreviewOptions } from './schemas.ts';
import type { Sheet, SheetRow } from './sheet.ts';

/** A sheet whose `rows` are those below its header. */
export type Table = Sheet & { header: SheetRow };

const TOTAL_LABEL_PATTERN = /^(grand |sub-?)?totals?(:.*|\s+\d.*)?$/i;

/** A "Total" label with nothing but numbers beside it. */
function isTotalRow({ cells }: SheetRow): boolean {
  const [label = '', ...values] = cells.filter(Boolean);
  return TOTAL_LABEL_PATTERN.test(label) && values.every((value) => /^[\d.,\s]+$/.test(value));
}

function extractTable(sheet: Sheet): Table[] {
  const headerIndex = findHeaderIndex(sheet.rows.map(({ cells }) => cells));
  const header = sheet.rows[headerIndex];
  if (!header) return [];
  // Paged reports and concatenated files repeat the header.
  const isHeaderCopy = ({ cells }: SheetRow): boolean =>
    header.cells.every((text, index) => text === cells[index]);
  const rows = sheet.rows.slice(headerIndex + 1).filter((row) => !isHeaderCopy(row) && !isTotalRow(row));
  return [{ ...sheet, header, rows }];
}

/** Without a known header, only a regular grid counts as a table; its columns are matched by the user. */
function isTable({ header, rows }: Table): boolean {
  const columnCount = header.cells.length;
  const fullRowCount = rows.filter(({ cells }) => cells.length === columnCount).length;
  return countKnownHeaders(header.cells) > 0 || (columnCount > 1 && fullRowCount > rows.length * 0.8);
}

/** Reads the sheet `sheetName`, or the first sheet with the most known headers. */
export async function readTable(
  content: Buffer,
  { sheetName, codePage }: PreviewOptions,
): Promise<Table & { sheetNames: string[] }> {
  const candidates = (await readSheets(content, codePage)).flatMap(extractTable).filter(isTable);
  if (candidates.length === 0) throw createFileError('not_a_table');
  const tables = candidates.filter(({ rows }) => rows.length > 0);
  const [bestTable] = [...tables].sort(
    (first, second) => countKnownHeaders(second.header.cells) - countKnownHeaders(first.header.cells),
  );
  if (!bestTable) throw createFileError('empty_table');

  const table = sheetName === undefined ? bestTable : tables.find((other) => other.name === sheetName);
  if (!table) throw createFieldError('sheetName', 'must name a sheet that holds a table');
  if (table.rows.length > IMPORT_LIMITS.rowCount) throw createFileError('too_many_rows');
  return { ...table, sheetNames: tables.flatMap((other) => other.name ?? []) };
}
