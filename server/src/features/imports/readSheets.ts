import { strFromU8, unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/universal';

import { formatColumnLetters, IMPORT_LIMITS } from '../../domain/imports.ts';
import { HttpError } from '../../http/HttpError.ts';
import { ANIMALS_FILE_NAME } from '../exports/filePaths.ts';
import { createFileError } from './fileErrors.ts';
import { findHeaderIndex, HEADER_SEARCH_ROW_COUNT } from './headers.ts';

/** Blank rows are kept, so that an index gives the row number that a spreadsheet shows. */
export type Sheet = { name: string | null; rows: string[][] };

/** The rows of a spreadsheet, blank ones included. */
const MAX_SHEET_ROW_COUNT = 2 ** 20;
/** Leaves room for titles, repeated headers and totals. `readTable` applies the exact limit. */
const MAX_FILLED_ROW_COUNT = IMPORT_LIMITS.rowCount * 2;
/** A few accents cannot tell the Latin code pages apart, so only the Western one is a candidate. */
const CSV_ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'windows-1252', 'windows-1251', 'windows-1253'];
const LAST_COLUMN_LETTERS = formatColumnLetters(IMPORT_LIMITS.columnCount - 1);
/** A row or cell element, with the letters and digits of its address and a slash if it is empty. */
const ADDRESS_PATTERN = /<(?:\w+:)?(?:row|c)\s(?:[^<>]*?\s)?r=["']([A-Z]*)(\d+)["'][^<>]*?(\/?)>/g;

function parseCsv(content: Uint8Array): Sheet {
  const { encoding } = chardet.detect(content, { includeEncodings: CSV_ENCODINGS, maxBytes: content.length });
  const text = iconv.decode(content, encoding ?? 'utf8').replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw createFileError('not_a_table');
  // Title rows have no separators, so the parser takes the separator from the header line alone.
  const lines = text.split('\n', HEADER_SEARCH_ROW_COUNT);
  const headerIndex = findHeaderIndex(lines.map((line) => line.split(/[,;\t|]/, IMPORT_LIMITS.columnCount)));
  const { delimiter } = Papa.parse(lines[headerIndex] ?? '').meta;

  const { data, errors, meta } = Papa.parse<string[]>(text, { delimiter, preview: MAX_SHEET_ROW_COUNT + 1 });
  const filledRowCount = data.filter((cells) => cells.some(Boolean)).length;
  if (meta.truncated || filledRowCount > MAX_FILLED_ROW_COUNT) throw createFileError('too_many_rows');
  if (errors[0]) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    throw new HttpError(422, 'unclosed_quote', `Row ${rowNumber}: ${errors[0].message}`, { rowNumber });
  }
  return { name: null, rows: data };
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
async function parseZip(content: Buffer): Promise<Sheet[]> {
  let unpackedBytes = 0;
  const entries = unzipSync(content, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) throw createFileError('workbook_too_large');
      return name === ANIMALS_FILE_NAME || name.endsWith('.xml');
    },
  });
  if (entries[ANIMALS_FILE_NAME]) return [parseCsv(entries[ANIMALS_FILE_NAME])];

  for (const entry of Object.values(entries)) validateSheetExtent(strFromU8(entry));
  const sheets = await readExcelFile(new Blob([new Uint8Array(content)]));
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((cells) => cells.map(formatCell)) }));
}

/** The format comes from the bytes, because phones report unreliable names and MIME types. */
export async function readSheets(content: Buffer): Promise<Sheet[]> {
  try {
    const extension = (await fileTypeFromBuffer(content))?.ext;
    if (extension === 'cfb' || extension === 'ods') throw createFileError('unsupported_workbook');
    if (extension === 'pdf') throw createFileError('not_a_table');
    const isZip = extension === 'xlsx' || extension === 'xlsm' || extension === 'zip';
    return isZip ? await parseZip(content) : [parseCsv(content)];
  } catch (error) {
    // Each library throws its own errors for content that it cannot decode.
    throw error instanceof HttpError ? error : createFileError('not_a_table');
  }
}
