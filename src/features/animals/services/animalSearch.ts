import { groupBy } from '@domain/collections';
import type { Animal } from '@domain/records';
import { normalizeText } from '@domain/text';

const searchTextsByAnimal = new WeakMap<Animal, string>();

/** One line per field, with a space on each side, so that a phrase matches whole words of one field. */
function getSearchText(animal: Animal): string {
  let searchText = searchTextsByAnimal.get(animal);
  if (searchText === undefined) {
    const fields = [animal.name, animal.tagId, animal.breed, animal.species, animal.location];
    searchText = ` ${normalizeText(fields.join(' \n '))} `;
    searchTextsByAnimal.set(animal, searchText);
  }
  return searchText;
}

/**
 * Keeps the animals that match every word of `query`, ignoring case and accents. If some match several words as
 * a phrase, only those are kept: "pen 2" finds neither pen 12 nor tag 1002 in pen 3.
 */
export function searchAnimals(animals: readonly Animal[], query: string): readonly Animal[] {
  // Rows show a tag as "Tag 0412".
  const words = normalizeText(query)
    .replace(/^tag\s+/, '')
    .split(/\s+/)
    .filter(Boolean);
  if (words.length === 0) return animals;

  const wordMatches = animals.filter((animal) => words.every((word) => getSearchText(animal).includes(word)));
  const phrase = ` ${words.join(' ')} `;
  const phraseMatches = wordMatches.filter((animal) => getSearchText(animal).includes(phrase));
  return words.length > 1 && phraseMatches.length > 0 ? phraseMatches : wordMatches;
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
