import type { DateString } from '@domain/dates';
import type { GroupRecords } from '@domain/groupRecords';
import { getMemberName } from '@domain/groupRecords';
import type { AnimalNote } from '@domain/records';
import { joinDetails } from '@domain/text';
import { formatDate } from '@/utils/dateFormat';

/** "9 Dec · Sam · Edited" */
export function describeNote(records: GroupRecords, note: AnimalNote, today: DateString): string {
  return joinDetails([
    formatDate(note.date, today),
    getMemberName(records, note.createdBy),
    note.updatedAt !== note.createdAt && 'Edited',
  ]);
}
