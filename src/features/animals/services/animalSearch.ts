import { groupBy } from '@domain/collections';
import type { Animal } from '@domain/records';
import { normalizeText } from '@domain/text';

const searchTextsByAnimal = new WeakMap<Animal, string>();

function getSearchText(animal: Animal): string {
  let searchText = searchTextsByAnimal.get(animal);
  if (searchText === undefined) {
    searchText = normalizeText(
      [animal.name, animal.tagId, animal.breed, animal.species, animal.location].join(' '),
    );
    searchTextsByAnimal.set(animal, searchText);
  }
  return searchText;
}

/** Keeps the animals that match every word of `query`, ignoring case and accents. */
export function searchAnimals(animals: readonly Animal[], query: string): readonly Animal[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return words.length === 0
    ? animals
    : animals.filter((animal) => words.every((word) => getSearchText(animal).includes(word)));
}

export type FacetField = 'species' | 'location';

/** The distinct values of a field, most frequent first. Values that differ only in case count once. */
export function listFacetValues(animals: readonly Animal[], field: FacetField): string[] {
  const values = animals.flatMap((animal) => animal[field] || []);
  return [...groupBy(values, (value) => value.toLowerCase()).values()]
    .sort((first, second) => second.length - first.length)
    .flatMap((spellings) => spellings.slice(0, 1));
}

/** A null `value` matches every animal. */
export function matchesFacet(animal: Animal, field: FacetField, value: string | null): boolean {
  return value === null || animal[field]?.toLowerCase() === value.toLowerCase();
}
