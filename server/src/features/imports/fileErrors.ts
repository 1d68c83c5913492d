import { IMPORT_LIMITS } from '../../domain/imports.ts';
import { HttpError } from '../../http/HttpError.ts';

const DETAILS_BY_CODE = {
  not_a_table: 'file is not a CSV or XLSX table with a header row',
  unsupported_workbook: 'file is an XLS, ODS or password-protected workbook; save it as XLSX or CSV',
  empty_table: 'file has no rows below a header row',
  too_many_rows: `file has more than ${IMPORT_LIMITS.rowCount} rows`,
  too_many_columns: `file has more than ${IMPORT_LIMITS.columnCount} columns`,
  workbook_too_large: `file unpacks to more than ${IMPORT_LIMITS.unpackedBytes} bytes`,
};

export function createFileError(code: keyof typeof DETAILS_BY_CODE): HttpError {
  return new HttpError(422, code, DETAILS_BY_CODE[code]);
}
