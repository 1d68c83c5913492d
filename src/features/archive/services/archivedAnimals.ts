import { getOpenArchivePeriod, listAllAnimals } from '@domain/animals';
import { groupBy } from '@domain/collections';
import { compareAscending } from '@domain/dates';
import type { GroupRecords } from '@domain/groupRecords';
import { memoize } from '@domain/memoize';
import type { Animal, ArchiveReason } from '@domain/records';

type ArchiveRecords = Pick<GroupRecords, 'animals' | 'archivePeriods'>;

/** A null field matches every animal. The reason `other` includes periods without a reason. */
export type ArchiveFilter = { reason: ArchiveReason | null; year: string | null };

export const EMPTY_ARCHIVE_FILTER: ArchiveFilter = { reason: null, year: null };

const sortArchivedAnimals = memoize(
  (animals: ArchiveRecords['animals'], archivePeriods: ArchiveRecords['archivePeriods']) =>
    listAllAnimals({ animals })
      .flatMap((animal) => {
        const period = getOpenArchivePeriod({ archivePeriods }, animal.id);
        return period ? [{ animal, startDate: period.startDate }] : [];
      })
      .sort((first, second) => compareAscending(second.startDate, first.startDate))
      .map(({ animal }) => animal),
);

/** Most recently archived first, then by name. */
export function listArchivedAnimals(records: ArchiveRecords): readonly Animal[] {
  return sortArchivedAnimals(records.animals, records.archivePeriods);
}

function getFilterValues(records: ArchiveRecords, animal: Animal): { reason: ArchiveReason; year: string } {
  const period = getOpenArchivePeriod(records, animal.id);
  return { reason: period?.reason ?? 'other', year: period?.startDate.slice(0, 4) ?? '' };
}

export function filterArchivedAnimals(
  records: ArchiveRecords,
  animals: readonly Animal[],
  filter: ArchiveFilter,
): Animal[] {
  return animals.filter((animal) => {
    const { reason, year } = getFilterValues(records, animal);
    return (filter.reason ?? reason) === reason && (filter.year ?? year) === year;
  });
}

/** Counts the animals that each value of `field` would show, given the other field's value in `filter`. */
export function countByFilterValue(
  records: ArchiveRecords,
  animals: readonly Animal[],
  filter: ArchiveFilter,
  field: keyof ArchiveFilter,
): Map<string, number> {
  const candidates = filterArchivedAnimals(records, animals, { ...filter, [field]: null });
  const animalsByValue = groupBy(candidates, (animal) => getFilterValues(records, animal)[field]);
  return new Map([...animalsByValue].map(([value, matches]) => [value, matches.length]));
}
