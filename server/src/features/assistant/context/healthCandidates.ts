import { indexBy } from '../../../domain/collections.ts';
import type { DateString } from '../../../domain/dates.ts';
import { countDaysBetween } from '../../../domain/dates.ts';
import { listHealthDueItems, listLatestHealthEntries } from '../../../domain/dueItems.ts';
import { getMemberName, listByAnimal } from '../../../domain/groupRecords.ts';
import type { HealthEntry } from '../../../domain/records/index.ts';
import { listWeightEntries } from '../../../domain/weightChart.ts';
import { formatWeight } from '../../../domain/weights.ts';
import { formatAnimalLabel } from './animalCandidates.ts';
import type { Candidate, HealthRecord } from './contextRecords.ts';
import type { ContextSource } from './contextSource.ts';

function pickNearerDate(today: DateString, pastDate: DateString, futureDate: DateString): DateString {
  return countDaysBetween(pastDate, today) < countDaysBetween(today, futureDate) ? pastDate : futureDate;
}

/** The entries of the last 12 months, and the latest weight and the latest entry per title at any age. */
export function listHealthCandidates({
  records,
  now,
  historyStartDate,
  weightUnit,
}: ContextSource): Candidate[] {
  const latestEntries = new Set(listLatestHealthEntries(records.healthEntries));
  const dueEntries = new Set(listHealthDueItems(records).map(({ entry }) => entry));
  const completionsByDueItem = indexBy(
    records.healthCompletions.values(),
    ({ healthEntryId, dueDate }) => `${healthEntryId}/${dueDate}`,
  );

  function getNextDueStatus(entry: HealthEntry): HealthRecord['nextDueStatus'] {
    if (!entry.nextDueDate) return null;
    if (dueEntries.has(entry)) return entry.nextDueDate < now.date ? 'overdue' : 'due';
    return completionsByDueItem.get(`${entry.id}/${entry.nextDueDate}`)?.status ?? 'no longer due';
  }

  function buildCandidate(entry: HealthEntry, animalLabel: string): Candidate {
    const { id, type, date, title, dose, weightKg, nextDueDate, vetName, notes } = entry;
    const nextDueStatus = getNextDueStatus(entry);
    const isOverdue = nextDueStatus === 'overdue';
    const upcomingDate = nextDueStatus === 'due' && nextDueDate;
    return {
      record: {
        kind: 'healthEntry',
        id,
        animal: animalLabel,
        type,
        date,
        title,
        dose,
        weight: weightKg === null ? null : formatWeight(weightKg, weightUnit),
        nextDueDate,
        nextDueStatus,
        vetName,
        notes,
        loggedBy: getMemberName(records, entry.createdBy),
      },
      animalIds: [entry.animalId],
      searchText: [
        type === 'vetVisit' ? 'vet visit' : type,
        title,
        vetName,
        notes,
        isOverdue ? 'due overdue late' : '',
        upcomingDate ? 'due' : '',
      ].join(' '),
      date: isOverdue ? now.date : pickNearerDate(now.date, date, upcomingDate || date),
    };
  }

  return [...records.animals.values()].flatMap((animal) => {
    const entries = listByAnimal(records.healthEntries, animal.id);
    const latestWeight = listWeightEntries(entries).at(-1);
    const animalLabel = formatAnimalLabel(records, animal);
    return entries
      .filter((entry) => entry.date >= historyStartDate || latestEntries.has(entry) || entry === latestWeight)
      .map((entry) => buildCandidate(entry, animalLabel));
  });
}
