import type { ImportField } from '@domain/imports';
import { formatColumnLetters, IMPORT_LIMITS } from '@domain/imports';
import { LIMITS } from '@domain/limits';
import { formatCount } from '@domain/text';
import type { ErrorMessages } from '@/services/api/errorMessages';
import { describeError } from '@/services/api/errorMessages';
import { ApiError } from '@/services/api/errors';

import type { ImportColumn, ImportProblem, ImportResult } from './importDraft';

export const FIELD_LABELS: Record<ImportField, { label: string; description?: string }> = {
  name: { label: 'Name' },
  tagId: { label: 'ID or tag', description: 'Also the name, if a row has none' },
  species: { label: 'Species' },
  breed: { label: 'Breed' },
  sex: { label: 'Sex' },
  birthDate: { label: 'Birth date' },
  location: { label: 'Location', description: 'Pen, room or foster home' },
  notes: { label: 'Notes' },
  outcome: { label: 'Outcome', description: 'Adopted, sold or died: arrives archived' },
  outcomeDate: { label: 'Outcome date' },
  outcomeNote: { label: 'Outcome note' },
  deathDate: { label: 'Date of death' },
  tendfoldId: { label: 'Tendfold ID', description: 'From a Tendfold export' },
};

const formatMegabytes = (byteCount: number): string => `${byteCount / 1024 / 1024}\u00a0MB`;
const MAX_ROWS_TEXT = `${IMPORT_LIMITS.rowCount.toLocaleString('en')} rows`;

export const LIMITS_TEXT = `CSV or Excel (.xlsx), up to ${MAX_ROWS_TEXT} and ${formatMegabytes(IMPORT_LIMITS.fileBytes)}`;

export const IMPORT_ERROR_MESSAGES: ErrorMessages = {
  file_empty: 'This file is empty. Choose another one.',
  file_too_large: `This file is over ${formatMegabytes(IMPORT_LIMITS.fileBytes)}. Split it into smaller files. From a Tendfold export, unzip it and choose animals.csv.`,
  workbook_too_large: `This workbook holds over ${formatMegabytes(IMPORT_LIMITS.unpackedBytes)} of data. Save the sheet of animals as CSV and choose that.`,
  too_many_rows: `This file has more than ${MAX_ROWS_TEXT}. Split it into smaller files.`,
  too_many_columns: `This file has more than ${IMPORT_LIMITS.columnCount} columns. Remove the ones you don't need.`,
  not_a_table: "This file isn't a table we can read. Choose a CSV or .xlsx file with a row of headings.",
  unsupported_workbook: "This workbook can't be opened. Save it as .xlsx or CSV, without a password.",
  empty_table: 'This file has headings, but no animals below them.',
};

export function describeImportError(error: unknown): string {
  if (error instanceof ApiError && error.code === 'unclosed_quote') {
    return `Row ${String(error.problem.rowNumber)} has a quotation mark (") that isn't closed. Fix it and choose the file again.`;
  }
  return describeError(error, IMPORT_ERROR_MESSAGES);
}

export function getColumnTitle({ header }: ImportColumn, columnIndex: number): string {
  return header || `Column ${formatColumnLetters(columnIndex)}`;
}

function describeCause({ code, field, value, otherAnimalName }: ImportProblem): string {
  switch (code) {
    case 'missing_name':
      return 'Needs a name or a tag.';
    case 'missing_species':
      return 'Needs a species.';
    case 'too_long': {
      const maxLength = field === 'notes' || field === 'outcomeNote' ? LIMITS.noteLength : LIMITS.nameLength;
      return `Longer than ${maxLength.toLocaleString('en')} characters.`;
    }
    case 'unreadable_text':
      return "Has characters that can't be read. Retype them, or save the file as .xlsx.";
    case 'rounded_tag':
      return `“${value}” has lost digits. Import the original workbook as .xlsx instead.`;
    case 'invalid_sex':
      return `“${value}” should be female, male or empty.`;
    case 'invalid_date':
      return `“${value}” isn't a valid day, month and year.`;
    case 'ambiguous_date':
      return `“${value}” could be more than one date.`;
    case 'date_in_future':
      return `“${value}” is in the future.`;
    case 'too_many_cells':
      return `“${value}” is beyond the last heading. Look for a stray separator.`;
    case 'unknown_outcome':
      return `“${value}” isn't an outcome we know, so it arrives active.`;
    case 'missing_outcome_date':
      return "No outcome date, so it's archived as of today.";
    case 'duplicate_tag':
      return `${otherAnimalName} also has tag ${value}. Both are kept.`;
  }
}

/** Names the cell as a spreadsheet does: "Row 7, column E (Born): …". */
export function describeProblem(problem: ImportProblem, columns: readonly ImportColumn[]): string {
  const columnIndex = columns.findIndex(({ field }) => field !== null && field === problem.field);
  const header = columns[columnIndex]?.header;
  const columnText =
    columnIndex < 0 ? '' : `, column ${formatColumnLetters(columnIndex)}${header ? ` (${header})` : ''}`;
  return `Row ${problem.rowNumber}${columnText}: ${describeCause(problem)}`;
}

export function describeResult({ archivedCount, existingCount, invalidCount }: ImportResult): string {
  const sentences = [
    archivedCount > 0 && `${archivedCount} arrived archived.`,
    existingCount > 0 && `${formatCount(existingCount, 'was', 'were')} already here.`,
    invalidCount > 0 &&
      `${formatCount(invalidCount, 'row was', 'rows were')} left out, to fix and import again.`,
  ];
  return sentences.filter(Boolean).join('\n') || 'Everyone in the group can see them now.';
}
