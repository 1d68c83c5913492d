import type { DateString, Timestamp } from '@domain/dates';
import { compareAscending } from '@domain/dates';
import type { GroupRecords } from '@domain/groupRecords';
import { listByAnimal } from '@domain/groupRecords';
import type {
  Animal,
  AnimalDocument,
  AnimalNote,
  ArchivePeriod,
  Completion,
  HealthEntry,
} from '@domain/records';
import { toDeviceLocalTime } from '@/utils/deviceTime';

/** `sortKey` orders the events of one date. */
export type HistoryEvent = { key: string; date: DateString; sortKey: string } & (
  | { kind: 'added' }
  | { kind: 'archived' | 'unarchived'; period: ArchivePeriod }
  | { kind: 'care' | 'healthCompletion'; completion: Completion }
  | { kind: 'healthEntry'; entry: HealthEntry; previousWeightKg: number | null }
  | { kind: 'document'; document: AnimalDocument }
  | { kind: 'note'; note: AnimalNote }
);

/** Within one date, the animal first arrives, then receives care, and leaves last. */
const DAY_PHASES = { added: 0, returned: 1, sameDayPeriod: 2, care: 3, record: 4, left: 5 };

function buildSortKey(phase: keyof typeof DAY_PHASES, timestamp: Timestamp, step = 0): string {
  return `${DAY_PHASES[phase]}/${timestamp}/${step}`;
}

function buildPeriodEvents(period: ArchivePeriod): HistoryEvent[] {
  const { id, startDate, endDate, createdAt } = period;
  const isSameDay = startDate === endDate;
  const startKey = buildSortKey(isSameDay ? 'sameDayPeriod' : 'left', createdAt);
  const endKey = buildSortKey(isSameDay ? 'sameDayPeriod' : 'returned', createdAt, 1);
  const startEvent: HistoryEvent = { kind: 'archived', period, key: id, date: startDate, sortKey: startKey };
  return endDate
    ? [startEvent, { kind: 'unarchived', period, key: `${id}/end`, date: endDate, sortKey: endKey }]
    : [startEvent];
}

function buildHealthEvents(entries: readonly HealthEntry[]): HistoryEvent[] {
  const oldestFirst = [...entries].sort(
    (first, second) =>
      compareAscending(first.date, second.date) || compareAscending(first.createdAt, second.createdAt),
  );
  let lastWeightKg: number | null = null;
  return oldestFirst.map((entry) => {
    const previousWeightKg = lastWeightKg;
    lastWeightKg = entry.weightKg ?? lastWeightKg;
    const sortKey = buildSortKey('record', entry.createdAt);
    return { kind: 'healthEntry', entry, previousWeightKg, key: entry.id, date: entry.date, sortKey };
  });
}

/** Newest first. Routine care is dated by its due date, so an evening dose checked after midnight stays on its day. */
export function listHistoryEvents(
  records: GroupRecords,
  animal: Animal,
  routineCompletions: readonly Completion[],
  timezone: string,
): HistoryEvent[] {
  const getPosition = (
    key: string,
    phase: keyof typeof DAY_PHASES,
    timestamp: Timestamp,
    date?: DateString,
  ): Omit<HistoryEvent, 'kind'> => ({
    key,
    date: date ?? toDeviceLocalTime(timestamp, timezone).date,
    sortKey: buildSortKey(phase, timestamp),
  });
  const events: HistoryEvent[] = [
    { kind: 'added', ...getPosition(animal.id, 'added', animal.createdAt) },
    ...listByAnimal(records.archivePeriods, animal.id).flatMap(buildPeriodEvents),
    ...buildHealthEvents(listByAnimal(records.healthEntries, animal.id)),
    ...routineCompletions.map((completion): HistoryEvent => ({
      kind: 'care',
      completion,
      ...getPosition(completion.id, 'care', completion.completedAt, completion.dueDate),
    })),
    ...listByAnimal(records.healthCompletions, animal.id).map((completion): HistoryEvent => ({
      kind: 'healthCompletion',
      completion,
      ...getPosition(completion.id, 'record', completion.completedAt),
    })),
    ...listByAnimal(records.documents, animal.id).map((document): HistoryEvent => ({
      kind: 'document',
      document,
      ...getPosition(document.id, 'record', document.uploadedAt),
    })),
    ...listByAnimal(records.animalNotes, animal.id).map((note): HistoryEvent => ({
      kind: 'note',
      note,
      ...getPosition(note.id, 'record', note.createdAt, note.date),
    })),
  ];
  return events.sort(
    (first, second) =>
      compareAscending(second.date, first.date) || compareAscending(second.sortKey, first.sortKey),
  );
}
