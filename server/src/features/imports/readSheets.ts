import { unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import readExcelFile from 'read-excel-file/universal';

import type { CodePage } from '../../domain/imports.ts';
import { formatColumnLetters, IMPORT_LIMITS } from '../../domain/imports.ts';
import { HttpError } from '../../http/HttpError.ts';
import { ANIMALS_FILE_NAME } from '../exports/filePaths.ts';
import { createFileError } from './fileErrors.ts';
import { readCsv } from './readCsv.ts';
import type { Sheet } from './sheet.ts';
import { MAX_FILLED_ROW_COUNT, toSheetRow } from './sheet.ts';

/** The rows of a spreadsheet, blank ones included. */
const MAX_SHEET_ROW_COUNT = 2 ** 20;
const LAST_COLUMN_LETTERS = formatColumnLetters(IMPORT_LIMITS.columnCount - 1);
/** A row or cell element, with the letters and digits of its address and a slash if it is empty. */
const ADDRESS_PATTERN = /<(?:\w+:)?(?:row|c)\s(?:[^<>]*?\s)?r=["']([A-Z]*)(\d+)["'][^<>]*?(\/?)>/g;
const ZERO_PADDING_PATTERN = /formatCode="00+"/;

/** The markup is ASCII, and Latin-1 decodes it without an intermediate copy. */
function decodeMarkup({ buffer, byteOffset, length }: Uint8Array = new Uint8Array()): string {
  return Buffer.from(buffer, byteOffset, length).toString('latin1');
}

/** The reader allocates every cell up to the last filled row and column, however sparse the sheet is. */
function validateSheetExtent(xml: string): void {
  for (const [, letters = '', digits, isEmpty] of xml.matchAll(ADDRESS_PATTERN)) {
    const isFilledCell = letters && !isEmpty;
    const maxRowNumber = isFilledCell ? MAX_FILLED_ROW_COUNT : MAX_SHEET_ROW_COUNT;
    if (Number(digits) > maxRowNumber) throw createFileError('too_many_rows');
    if (isFilledCell && parseInt(letters, 36) > parseInt(LAST_COLUMN_LETTERS, 36)) {
      throw createFileError('too_many_columns');
    }
  }
}

function formatCell(value: unknown): string {
  return value instanceof Date ? (value.toJSON() ?? '').slice(0, 10) : String(value ?? '');
}

/** Reads an XLSX workbook, or the animals of a group export. */
async function readZip(content: Buffer): Promise<Sheet[]> {
  let unpackedBytes = 0;
  const entries = unzipSync(content, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) throw createFileError('workbook_too_large');
      return name === ANIMALS_FILE_NAME || name.endsWith('.xml');
    },
  });
  if (entries[ANIMALS_FILE_NAME]) return [readCsv(entries[ANIMALS_FILE_NAME])];

  for (const entry of Object.values(entries)) validateSheetExtent(decodeMarkup(entry));
  const hasZeroPadding = ZERO_PADDING_PATTERN.test(decodeMarkup(entries['xl/styles.xml']));
  const sheets = await readExcelFile(new Blob([new Uint8Array(content)]));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((cells, index) => toSheetRow(cells.map(formatCell), index + 1) ?? []),
    hasZeroPadding,
  }));
}

/** The format comes from the bytes, because phones report unreliable names and MIME types. */
export async function readSheets(content: Buffer, codePage?: CodePage): Promise<Sheet[]> {
  try {
    const extension = (await fileTypeFromBuffer(content))?.ext;
    if (extension === 'cfb' || extension === 'ods') throw createFileError('unsupported_workbook');
    if (extension === 'pdf') throw createFileError('not_a_table');
    const isZip = extension === 'xlsx' || extension === 'xlsm' || extension === 'zip';
    return isZip ? await readZip(content) : [readCsv(content, codePage)];
  } catch (error) {
    // Each library throws its own errors for content that it cannot decode.
    throw error instanceof HttpError ? error : createFileError('not_a_table');
  }
}
