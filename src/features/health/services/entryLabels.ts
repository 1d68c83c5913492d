import type { DateString } from '@domain/dates';
import { compareAscending, countDaysBetween } from '@domain/dates';
import { listHealthDueItems } from '@domain/dueItems';
import type { GroupRecords } from '@domain/groupRecords';
import { listByAnimal } from '@domain/groupRecords';
import type { Completion, HealthEntry, WeightUnit } from '@domain/records';
import { formatCount } from '@domain/text';
import type { WeightEntry } from '@domain/weightChart';
import { formatWeight } from '@domain/weights';
import type { Tone } from '@/constants';
import { formatDate } from '@/utils/dateFormat';

/** `dueDate` is null unless the entry has an open due item. */
export type EntryRow = { entry: HealthEntry; dueDate: DateString | null };

export function getEntryTitle({ title, weightKg }: HealthEntry, unit: WeightUnit): string {
  return weightKg === null ? title : formatWeight(weightKg, unit);
}

export function getDueBadge(dueDate: DateString, today: DateString): { label: string; tone: Tone } {
  const lateDayCount = countDaysBetween(dueDate, today);
  if (lateDayCount > 0) return { label: `${formatCount(lateDayCount, 'day')} late`, tone: 'danger' };
  if (lateDayCount === 0) return { label: 'Due today', tone: 'warning' };
  return { label: `Due ${formatDate(dueDate, today)}`, tone: 'action' };
}

/** "+0.4 kg since 2 Dec". */
export function describeWeightChange(
  entry: WeightEntry,
  previous: WeightEntry,
  unit: WeightUnit,
  today: DateString,
): string {
  const changeKg = entry.weightKg - previous.weightKg;
  const change =
    changeKg === 0 ? 'No change' : `${changeKg > 0 ? '+' : '−'}${formatWeight(Math.abs(changeKg), unit)}`;
  return `${change} since ${formatDate(previous.date, today)}`;
}

/** The completion of the entry's current `nextDueDate`. */
export function findEntryCompletion(records: GroupRecords, entry: HealthEntry): Completion | undefined {
  return listByAnimal(records.healthCompletions, entry.animalId).find(
    ({ healthEntryId, dueDate }) => healthEntryId === entry.id && dueDate === entry.nextDueDate,
  );
}

/** Entries that are due by `today` come first; otherwise the newest does. */
export function listEntryRows(records: GroupRecords, animalId: string, today: DateString): EntryRow[] {
  const dueItems = listHealthDueItems(records).filter(({ animal }) => animal.id === animalId);
  const isDue = ({ dueDate }: EntryRow): boolean => dueDate !== null && dueDate <= today;
  return listByAnimal(records.healthEntries, animalId)
    .map((entry) => ({
      entry,
      dueDate: dueItems.find((item) => item.entry.id === entry.id)?.dueDate ?? null,
    }))
    .sort(
      (first, second) =>
        Number(isDue(second)) - Number(isDue(first)) ||
        compareAscending(second.entry.date, first.entry.date) ||
        compareAscending(second.entry.createdAt, first.entry.createdAt),
    );
}
