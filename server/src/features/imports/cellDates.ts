import type { DateString } from '../../domain/dates.ts';
import { addDays } from '../../domain/dates.ts';
import type { DateOrder } from '../../domain/imports.ts';
import { DATE_ORDERS } from '../../domain/imports.ts';
import { dateSchema } from '../../http/schemas.ts';
import type { DateQuestion } from './schemas.ts';

/** The date that a text denotes under each order in which it is valid. */
type DatesByOrder = Partial<Record<DateOrder, DateString>>;

const MAX_TEXT_LENGTH = 60;
const EXCEL_EPOCH = '1899-12-30';
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]?\s+/;
const TIME_PATTERN = /(t|,?\s+(at\s+)?)\d{1,2}:\d{2}.*$/;

/** A two-digit year is the latest such year that is not in the future. */
function buildDate(
  [year = '', month = '', day = '']: (string | undefined)[],
  today: DateString,
): DateString | undefined {
  const century = `20${year}` <= today.slice(0, 4) ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  return dateSchema.safeParse(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data;
}

function applyToAllOrders(date: DateString | undefined): DatesByOrder {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

/** A time of day is ignored: the date is taken as written. */
export function parseDatesByOrder(cellText: string, today: DateString): DatesByOrder {
  if (cellText.length > MAX_TEXT_LENGTH) return {};
  const text = cellText.toLowerCase().replace(WEEKDAY_PATTERN, '').replace(TIME_PATTERN, '');
  // A date cell that has lost its format shows Excel's count of days.
  if (/^[2-6]\d{4}(\.\d+)?$/.test(text)) return applyToAllOrders(addDays(EXCEL_EPOCH, parseInt(text, 10)));

  const parts =
    /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ??
    text.replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '').match(/\d+|\p{L}+/gu);
  if (parts?.length !== 3) return {};

  const monthName = parts.find((part) => /^\p{L}{3}/u.test(part));
  if (monthName) {
    const month = String(MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1);
    const [first, last] = parts.filter((part) => part !== monthName);
    return applyToAllOrders(
      buildDate(first?.length === 4 ? [first, month, last] : [last, month, first], today),
    );
  }

  const [first, second, third] = parts;
  if (first?.length === 4) return applyToAllOrders(buildDate(parts, today));
  return {
    dayFirst: buildDate([third, second, first], today),
    monthFirst: buildDate([third, first, second], today),
    yearFirst: /^\d\d-\d\d-\d\d$/.test(text) ? buildDate(parts, today) : undefined,
  };
}

/**
 * Finds the order of a file's dates. One such as 25/03/2021 settles it for all the others. When none
 * does, or when they contradict each other, the result is a question about the first ambiguous date.
 */
export function inferDateOrder(
  cells: readonly { rowNumber: number; text: string }[],
  today: DateString,
): { dateOrder?: DateOrder; dateQuestion?: DateQuestion } {
  const parsedCells = cells
    .map((cell) => ({ ...cell, dates: parseDatesByOrder(cell.text, today) }))
    .filter(({ dates }) => Object.values(dates).some(Boolean));
  const consistentOrders = DATE_ORDERS.filter((order) => parsedCells.every(({ dates }) => dates[order]));
  const possibleOrders = consistentOrders.length > 0 ? consistentOrders : DATE_ORDERS;

  for (const { rowNumber, text, dates } of parsedCells) {
    const choices = possibleOrders.flatMap((dateOrder) => {
      const date = dates[dateOrder];
      return date ? [{ dateOrder, date }] : [];
    });
    if (new Set(choices.map(({ date }) => date)).size > 1) {
      return { dateQuestion: { rowNumber, value: text, choices } };
    }
  }
  return { dateOrder: consistentOrders[0] };
}
