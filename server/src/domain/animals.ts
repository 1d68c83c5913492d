import { indexBy } from './collections.ts';
import type { GroupRecords, RecordMap } from './groupRecords.ts';
import { memoize } from './memoize.ts';
import type { Animal, ArchivePeriod } from './records/index.ts';
import { compareNames } from './text.ts';

type AnimalRecords = Pick<GroupRecords, 'animals' | 'archivePeriods'>;

const indexOpenPeriods = memoize((periods: RecordMap<ArchivePeriod>) =>
  indexBy(
    [...periods.values()].filter((period) => period.endDate === null),
    (period) => period.animalId,
  ),
);

const sortByName = memoize((animals: RecordMap<Animal>) =>
  [...animals.values()].sort((first, second) => compareNames(first.name, second.name)),
);

const filterActive = memoize((animals: RecordMap<Animal>, periods: RecordMap<ArchivePeriod>) => {
  const openPeriods = indexOpenPeriods(periods);
  return sortByName(animals).filter((animal) => !openPeriods.has(animal.id));
});

/** An animal is archived while it has an open period. */
export function getOpenArchivePeriod(
  records: Pick<GroupRecords, 'archivePeriods'>,
  animalId: string,
): ArchivePeriod | undefined {
  return indexOpenPeriods(records.archivePeriods).get(animalId);
}

/** Active and archived animals, sorted by name. */
export function listAllAnimals(records: Pick<GroupRecords, 'animals'>): readonly Animal[] {
  return sortByName(records.animals);
}

/** Sorted by name. */
export function listActiveAnimals(records: AnimalRecords): readonly Animal[] {
  return filterActive(records.animals, records.archivePeriods);
}
