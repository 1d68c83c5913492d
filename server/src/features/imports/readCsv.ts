import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

import type { CodePage } from '../../domain/imports.ts';
import { CODE_PAGES, IMPORT_LIMITS } from '../../domain/imports.ts';
import { HttpError } from '../../http/HttpError.ts';
import { createFileError } from './fileErrors.ts';
import { findHeaderIndex, HEADER_SEARCH_ROW_COUNT } from './headers.ts';
import type { Sheet, SheetRow } from './sheet.ts';
import { MAX_FILLED_ROW_COUNT, toSheetRow } from './sheet.ts';

/** A few accents cannot tell the Latin code pages apart, so the Western one is assumed and the user can change it. */
const DETECTED_ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'windows-1252', 'windows-1251', 'windows-1253'];
const DELIMITER_SAMPLE_LENGTH = 10_000;

/** Title rows have no separators, so the parser takes the separator from the header line alone. */
function findDelimiter(text: string): string {
  const lines = text.split('\n', HEADER_SEARCH_ROW_COUNT);
  const headerIndex = findHeaderIndex(lines.map((line) => line.split(/[,;\t|]/, IMPORT_LIMITS.columnCount)));
  return Papa.parse(lines[headerIndex]?.slice(0, DELIMITER_SAMPLE_LENGTH) ?? '').meta.delimiter;
}

/** Parses row by row, so that an oversized file is refused before it fills the memory. */
function parseRows(text: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    // Fast mode splits the whole text first.
    fastMode: false,
    step({ data, errors: [error] }) {
      rowNumber += 1;
      if (error)
        throw new HttpError(422, 'unclosed_quote', `Row ${rowNumber}: ${error.message}`, { rowNumber });
      const row = toSheetRow(data, rowNumber);
      if (row) rows.push(row);
      if (rows.length > MAX_FILLED_ROW_COUNT) throw createFileError('too_many_rows');
    },
  });
  return rows;
}

export function readCsv(content: Uint8Array, codePage?: CodePage): Sheet {
  const encoding =
    codePage ??
    chardet.detect(content, { includeEncodings: DETECTED_ENCODINGS, maxBytes: content.length }).encoding;
  const text = iconv.decode(content, encoding ?? 'utf8').replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw createFileError('not_a_table');
  return {
    name: null,
    rows: parseRows(text),
    codePage: CODE_PAGES.find((name) => name === encoding?.toLowerCase()),
  };
}
