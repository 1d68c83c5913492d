import type { CodePage } from '../../domain/imports.ts';
import { IMPORT_LIMITS } from '../../domain/imports.ts';
import { createFileError } from './fileErrors.ts';

/** `rowNumber` is the one that a spreadsheet shows. */
export type SheetRow = { rowNumber: number; cells: string[] };

export type Sheet = {
  name: string | null;
  /** The filled rows only. */
  rows: SheetRow[];
  /** For a CSV file that is not Unicode. */
  codePage?: CodePage;
  /** For a workbook with a number format such as `000`, which the reader does not apply. */
  hasZeroPadding?: boolean;
};

/** Leaves room for titles, repeated headers and totals. `readTable` applies the exact limit. */
export const MAX_FILLED_ROW_COUNT = IMPORT_LIMITS.rowCount * 2;

/** Also removes the two ways to protect text in a CSV file: `="017"` and an apostrophe before a formula. */
function cleanCell(text: string): string {
  return text
    .replace(/[\u200b\ufeff]/g, '')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@＝＋－＠])/, '');
}

/** Returns null for a blank row. */
export function toSheetRow(rawCells: string[], rowNumber: number): SheetRow | null {
  const filledLength = rawCells.findLastIndex(Boolean) + 1;
  if (filledLength === 0) return null;
  if (filledLength > IMPORT_LIMITS.columnCount) throw createFileError('too_many_columns');
  const cells = rawCells.slice(0, IMPORT_LIMITS.columnCount).map(cleanCell);
  return cells.some(Boolean) ? { rowNumber, cells } : null;
}
