export const IMPORT_LIMITS = {
  fileBytes: 10 * 1024 * 1024,
  unpackedBytes: 100 * 1024 * 1024,
  rowCount: 10_000,
  columnCount: 500,
} as const;

/** What a spreadsheet column can hold. `tendfoldId` occurs in Tendfold's own export only. */
export const IMPORT_FIELDS = [
  'name',
  'tagId',
  'species',
  'breed',
  'sex',
  'birthDate',
  'location',
  'notes',
  'outcome',
  'outcomeDate',
  'outcomeNote',
  'deathDate',
  'tendfoldId',
] as const;

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

/** The code pages that spreadsheet programs use for a CSV file that is not Unicode. */
export const CODE_PAGES = [
  'windows-1252',
  'windows-1250',
  'windows-1257',
  'windows-1254',
  'windows-1251',
  'windows-1253',
  'macintosh',
] as const;

export type CodePage = (typeof CODE_PAGES)[number];
export type ImportField = (typeof IMPORT_FIELDS)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Returns the letters that a spreadsheet shows above a column: 0 gives "A", 26 gives "AA". */
export function formatColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : formatColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}
