import { listActiveAnimals } from '@domain/animals';
import type { GroupRecords } from '@domain/groupRecords';
import type { Animal } from '@domain/records';
import type { ArchiveFilter } from '@/features/archive/services/archivedAnimals';
import {
  EMPTY_ARCHIVE_FILTER,
  filterArchivedAnimals,
  listArchivedAnimals,
} from '@/features/archive/services/archivedAnimals';

import { matchesFacet, searchAnimals } from './animalSearch';

export type AnimalStatus = 'active' | 'archived';

/** `species` applies to active animals, and `archive` to archived ones. */
export type AnimalListFilter = {
  status: AnimalStatus;
  query: string;
  species: string | null;
  archive: ArchiveFilter;
};

export type AnimalList = {
  animalsByStatus: Record<AnimalStatus, readonly Animal[]>;
  /** The animals that match `query` alone. */
  searchResultsByStatus: Record<AnimalStatus, readonly Animal[]>;
  /** The filter's species, or null once no active animal has it. */
  species: string | null;
  visibleAnimals: readonly Animal[];
};

export function createListFilter(status: AnimalStatus, query = ''): AnimalListFilter {
  return { status, query, species: null, archive: EMPTY_ARCHIVE_FILTER };
}

export function buildAnimalList(
  records: GroupRecords,
  { status, query, species: chosenSpecies, archive }: AnimalListFilter,
): AnimalList {
  const animalsByStatus = { active: listActiveAnimals(records), archived: listArchivedAnimals(records) };
  const searchResultsByStatus = {
    active: searchAnimals(animalsByStatus.active, query),
    archived: searchAnimals(animalsByStatus.archived, query),
  };
  const hasSpecies = animalsByStatus.active.some((animal) => matchesFacet(animal, 'species', chosenSpecies));
  const species = hasSpecies ? chosenSpecies : null;
  const visibleAnimals =
    status === 'active'
      ? searchResultsByStatus.active.filter((animal) => matchesFacet(animal, 'species', species))
      : filterArchivedAnimals(records, searchResultsByStatus.archived, archive);
  return { animalsByStatus, searchResultsByStatus, species, visibleAnimals };
}
