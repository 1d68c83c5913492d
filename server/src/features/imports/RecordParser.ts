import type { DateString } from '../../domain/dates.ts';
import type { DateOrder, ImportField } from '../../domain/imports.ts';
import { FORBIDDEN_TEXT_PATTERN, LIMITS } from '../../domain/limits.ts';
import type { Sex } from '../../domain/records/index.ts';
import { parseDatesByOrder } from './cellDates.ts';
import { parseBoolean, parseOutcome, parseSex, parseSpecies } from './cellValues.ts';
import type { ImportProblem, ImportRow } from './schemas.ts';
import type { SourceRecord } from './sourceRecords.ts';

type ParsingOptions = { today: DateString; dateOrder?: DateOrder; defaultSpecies?: string };

const MAX_QUOTED_LENGTH = 80;
/** The traces of a wrong encoding: the replacement character, and UTF-8 read as Windows-1252 ("ZoÃ«"). */
const MOJIBAKE_PATTERN = /\ufffd|[ÂÃÄÅ][\u00a1-\u00bf€‚„…†‡ˆ‰‹˜™›œŸ]|â€|ðŸ/;
/** Excel saves a long number, such as a microchip's, to CSV as "9.85141E+14". */
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

export function truncateCellText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

/** Converts one source record to an animal, and collects the problems of its cells. */
export class RecordParser {
  private readonly validationErrors: ImportProblem[] = [];
  private readonly warnings: ImportProblem[] = [];

  constructor(
    private readonly record: SourceRecord,
    private readonly options: ParsingOptions,
  ) {}

  parseRow(): ImportRow {
    if (this.record.excessCell) this.addError('too_many_cells', null);
    const tagId = this.readLine('tagId');
    if (ROUNDED_NUMBER_PATTERN.test(tagId ?? '')) this.addError('rounded_tag', 'tagId');
    const name = this.readLine('name') ?? tagId;
    if (!name) this.addError('missing_name', 'name');
    const animal = {
      name: name ?? '',
      species: this.readSpecies(),
      breed: this.readLine('breed'),
      sex: this.readSex(),
      birthDate: this.readDate('birthDate'),
      tagId,
      location: this.readLine('location'),
      notes: this.readText('notes', LIMITS.noteLength) ?? '',
    };
    const archivePeriod = this.readArchivePeriod();
    const { validationErrors, warnings } = this;
    const status = validationErrors.length > 0 ? 'invalid' : 'new';
    return { rowNumber: this.record.rowNumber, status, animal, archivePeriod, validationErrors, warnings };
  }

  private createProblem(code: ImportProblem['code'], field: ImportField | null): ImportProblem {
    const cell = field ? this.record.cells[field] : this.record.excessCell;
    return {
      code,
      field,
      rowNumber: (cell ?? this.record).rowNumber,
      value: truncateCellText(cell?.text ?? ''),
    };
  }

  private addError(code: ImportProblem['code'], field: ImportField | null): void {
    this.validationErrors.push(this.createProblem(code, field));
  }

  private readLine(field: ImportField): string | null {
    return this.readText(field, LIMITS.nameLength)?.replace(/ ?[\t\r\n]+ ?/g, ' ') ?? null;
  }

  private readText(field: ImportField, maxLength: number): string | null {
    const text = this.record.cells[field]?.text;
    if (!text) return null;
    if (text.length > maxLength) this.addError('too_long', field);
    else if (FORBIDDEN_TEXT_PATTERN.test(text) || MOJIBAKE_PATTERN.test(text)) {
      this.addError('unreadable_text', field);
    }
    return text.slice(0, maxLength);
  }

  private readSpecies(): string {
    const species = this.readLine('species') ?? this.options.defaultSpecies;
    if (species) return this.record.cells.tendfoldId ? species : parseSpecies(species);
    this.addError('missing_species', 'species');
    return '';
  }

  private readSex(): Sex {
    const cell = this.record.cells.sex;
    const sex = cell ? parseSex(cell.text) : 'unknown';
    if (!sex) this.addError('invalid_sex', 'sex');
    return sex ?? 'unknown';
  }

  private readDate(field: ImportField): DateString | null {
    const cell = this.record.cells[field];
    if (!cell) return null;
    const { today, dateOrder } = this.options;
    const datesByOrder = parseDatesByOrder(cell.text, today);
    const validDates = new Set(Object.values(datesByOrder).filter(Boolean));
    const [firstDate] = validDates;
    const date = validDates.size === 1 ? firstDate : dateOrder && datesByOrder[dateOrder];
    if (date && date <= today) return date;

    if (date) this.addError('date_in_future', field);
    else this.addError(validDates.size > 1 && !dateOrder ? 'ambiguous_date' : 'invalid_date', field);
    return null;
  }

  private readArchivePeriod(): ImportRow['archivePeriod'] {
    const { cells } = this.record;
    const hasDied = cells.deathDate && parseBoolean(cells.deathDate.text) !== false;
    const outcome = hasDied ? 'died' : cells.outcome && parseOutcome(cells.outcome.text);
    if (outcome === 'active') return null;

    // farmOS has a date in its "archived" column in some versions, and a boolean in others.
    const dateField = hasDied ? 'deathDate' : 'outcomeDate';
    const dateCell = cells[dateField];
    const archivedFlag = dateCell && parseBoolean(dateCell.text);
    const hasDate = dateCell !== undefined && archivedFlag === undefined;
    if (!outcome && !hasDate && !archivedFlag) {
      if (cells.outcome) this.warnings.push(this.createProblem('unknown_outcome', 'outcome'));
      return null;
    }

    if (!hasDate) this.warnings.push(this.createProblem('missing_outcome_date', 'outcomeDate'));
    const unknownReason = cells.outcome ? 'other' : null;
    return {
      startDate: (hasDate ? this.readDate(dateField) : null) ?? this.options.today,
      reason: outcome === 'archived' ? null : (outcome ?? unknownReason),
      note: this.readText('outcomeNote', LIMITS.noteLength) ?? '',
    };
  }
}
