import type { DateString } from '../../domain/dates.ts';
import { inferDateOrder } from './cellDates.ts';
import type { ParsedRow } from './duplicates.ts';
import { matchColumnFields } from './headers.ts';
import { RecordParser, truncateCellText } from './RecordParser.ts';
import type { ImportPreview, PreviewOptions } from './schemas.ts';
import { listSourceRecords } from './sourceRecords.ts';
import type { Table } from './table.ts';
import { readTable } from './table.ts';

export type ParsedFile = Omit<ImportPreview, 'rows'> & { rows: ParsedRow[] };

const SAMPLE_COUNT = 3;

const hasNonAsciiCharacter = (text: string): boolean => /\P{ASCII}/u.test(text);

/** The first distinct texts that are not empty. */
function listSamples(texts: (string | undefined)[]): string[] {
  const samples = new Set<string>();
  for (const text of texts) {
    if (text && samples.add(truncateCellText(text)).size === SAMPLE_COUNT) break;
  }
  return [...samples];
}

/** The samples are words whose spelling depends on the code page. */
function findCodePageQuestion({ codePage, header, rows }: Table): ImportPreview['codePageQuestion'] {
  if (!codePage) return undefined;
  const words = [...rows, header].flatMap(({ cells }) =>
    cells.filter(hasNonAsciiCharacter).flatMap((text) => text.split(/\s/).filter(hasNonAsciiCharacter)),
  );
  const samples = listSamples(words);
  return samples.length > 0 ? { codePage, samples } : undefined;
}

/** Does not read the database, so it runs before the group is locked. */
export async function parseFile(
  content: Buffer,
  options: PreviewOptions,
  today: DateString,
): Promise<ParsedFile> {
  const table = await readTable(content, options);
  const chosenFields = options.columnFields ?? matchColumnFields(table.header.cells);
  const columns = table.header.cells.map((header, index) => ({
    header: truncateCellText(header),
    field: chosenFields[index] ?? null,
    samples: listSamples(table.rows.map(({ cells }) => cells[index])),
  }));
  const records = listSourceRecords(
    table,
    columns.map(({ field }) => field),
  );

  const dateCells = records
    .flatMap(({ cells }) => [cells.birthDate, cells.outcomeDate, cells.deathDate])
    .filter((cell) => cell !== undefined);
  const { dateOrder = options.dateOrder, dateQuestion } = inferDateOrder(dateCells, today);
  const parsingOptions = { today, dateOrder, defaultSpecies: options.defaultSpecies };

  return {
    sheetNames: table.sheetNames,
    sheetName: table.name,
    headerRowNumber: table.header.rowNumber,
    columns,
    dateQuestion,
    codePageQuestion: findCodePageQuestion(table),
    hasZeroPadding: table.hasZeroPadding ?? false,
    rows: records.map((record) => ({
      row: new RecordParser(record, parsingOptions).parseRow(),
      tendfoldId: record.cells.tendfoldId?.text.toLowerCase(),
    })),
  };
}
