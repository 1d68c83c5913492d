import dayjs from 'dayjs';

import type { DateString } from '../../../domain/dates.ts';
import type { ArchivePeriod } from '../../../domain/records/index.ts';
import { capitalizeText } from '../../../domain/text.ts';

/** Names the month, because the reader may be in any country. */
export function formatDate(date: DateString, format = 'D MMM YYYY'): string {
  return dayjs(date).format(format);
}

export function formatArchiveReason({ reason }: ArchivePeriod): string {
  return reason && reason !== 'other' ? capitalizeText(reason) : 'Archived';
}
