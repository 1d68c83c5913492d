import type { CodePage, DateOrder, ImportField } from '@domain/imports';
import type { ApiSchemas } from '@/services/api/client';
import type { LocalFile } from '@/services/device/fileTransfer';

export type ImportPreview = ApiSchemas['ImportPreview'];
export type ImportRow = ApiSchemas['ImportRow'];
export type ImportProblem = ApiSchemas['ImportProblem'];
export type ImportResult = ApiSchemas['ImportResult'];
export type ImportColumn = ImportPreview['columns'][number];

/** The user's answers, sent as multipart fields with the preview and again with the import. */
export type ImportOptions = {
  sheetName?: string;
  columnFields?: string;
  dateOrder?: DateOrder;
  codePage?: CodePage;
  defaultSpecies?: string;
};

export type ImportDraft = { file: LocalFile; options: ImportOptions; preview: ImportPreview };

/** Assigning a field takes it from the column that had it. */
export function assignColumnField(
  columns: readonly ImportColumn[],
  columnIndex: number,
  field: ImportField | null,
): string {
  return columns
    .map((column, index) => {
      if (index === columnIndex) return field;
      return column.field === field ? null : column.field;
    })
    .join(',');
}

export function needsDefaultSpecies({ options, preview }: ImportDraft): boolean {
  return (
    options.defaultSpecies !== undefined ||
    preview.rows.some(({ validationErrors }) =>
      validationErrors.some(({ code }) => code === 'missing_species'),
    )
  );
}

/** What the user must settle before the rows can be previewed, or null. */
export function findOpenQuestion({ options, preview }: ImportDraft): string | null {
  const hasField = (field: ImportField): boolean => preview.columns.some((column) => column.field === field);
  if (!hasField('name') && !hasField('tagId')) return 'Choose the column that holds the names or the tags.';
  if (preview.dateQuestion && !options.dateOrder)
    return `Choose which date ${preview.dateQuestion.value} is.`;
  if (!hasField('species') && !options.defaultSpecies)
    return 'Choose the species, or the column that holds it.';
  return null;
}

export type RowFilter = 'new' | 'existing' | 'problems';

/** `problems` lists the rows that are left out first, then new rows with a warning. */
export function partitionRows(rows: readonly ImportRow[]): Record<RowFilter | 'invalid', ImportRow[]> {
  const filterByStatus = (status: ImportRow['status']): ImportRow[] =>
    rows.filter((row) => row.status === status);
  const [newRows, invalidRows] = [filterByStatus('new'), filterByStatus('invalid')];
  return {
    new: newRows,
    existing: filterByStatus('existing'),
    invalid: invalidRows,
    problems: [...invalidRows, ...newRows.filter(({ warnings }) => warnings.length > 0)],
  };
}
