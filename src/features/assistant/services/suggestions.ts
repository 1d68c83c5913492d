import { getOpenArchivePeriod, listActiveAnimals } from '@domain/animals';
import type { DateString } from '@domain/dates';
import { addDays } from '@domain/dates';
import { listHealthDueItems, listRoutineTasks } from '@domain/dueItems';
import type { GroupRecords } from '@domain/groupRecords';
import type { HealthEntry, HealthEntryType } from '@domain/records';

const MAX_SUGGESTION_COUNT = 4;

function findLatestEntry(
  records: GroupRecords,
  type: HealthEntryType,
): { name: string; date: DateString } | undefined {
  let latestEntry: HealthEntry | undefined;
  for (const entry of records.healthEntries.values()) {
    const isLater = entry.type === type && (!latestEntry || entry.date > latestEntry.date);
    if (isLater && !getOpenArchivePeriod(records, entry.animalId)) latestEntry = entry;
  }
  const animal = latestEntry && records.animals.get(latestEntry.animalId);
  return latestEntry && animal && { name: animal.name, date: latestEntry.date };
}

/** Questions about the active animals that the group's records can answer. */
export function listSuggestedQuestions(records: GroupRecords, today: DateString): string[] {
  const medication = findLatestEntry(records, 'medication');
  const weight = findLatestEntry(records, 'weight');
  const vetVisit = findLatestEntry(records, 'vetVisit');
  const [firstAnimal] = listActiveAnimals(records);
  return [
    listHealthDueItems(records).some(({ entry }) => entry.type === 'vaccine') && 'Which vaccines are due?',
    weight && `How is ${weight.name}'s weight?`,
    medication &&
      (medication.date >= addDays(today, -7)
        ? `What was ${medication.name} given this week?`
        : `What medication has ${medication.name} had?`),
    listRoutineTasks(records, today).some(({ openAnimals }) => openAnimals.length > 0) &&
      'What is still due today?',
    vetVisit && `When was ${vetVisit.name}'s last vet visit?`,
    firstAnimal && `Tell me about ${firstAnimal.name}`,
  ]
    .filter((question) => typeof question === 'string')
    .slice(0, MAX_SUGGESTION_COUNT);
}
