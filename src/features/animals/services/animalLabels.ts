import type { DateString } from '@domain/dates';
import { countDaysBetween, countMonthsBetween } from '@domain/dates';
import type { Animal, Sex } from '@domain/records';
import { findKnownSpecies, getSpeciesPlural } from '@domain/species';
import { formatCount, joinDetails, joinWithAnd } from '@domain/text';

const MAX_NAMED_ANIMALS = 3;

export const SEX_LABELS: Record<Sex, string> = { female: 'Female', male: 'Male', unknown: 'Unknown' };

export function formatAge(birthDate: DateString, today: DateString): string {
  const monthCount = countMonthsBetween(birthDate, today);
  const dayCount = Math.max(0, countDaysBetween(birthDate, today));
  if (monthCount >= 24) return formatCount(Math.floor(monthCount / 12), 'year');
  if (monthCount >= 3) return formatCount(monthCount, 'month');
  return dayCount >= 14 ? formatCount(Math.floor(dayCount / 7), 'week') : formatCount(dayCount, 'day');
}

export function formatTag({ tagId }: Animal): string | null {
  return tagId && `Tag\u00a0${tagId}`;
}

/** "Goat · Nubian · Tag 0412". A long tag, such as a microchip number, gives way to the age. */
export function describeAnimal(animal: Animal, today: DateString): string {
  const hasShortTag = animal.tagId !== null && animal.tagId.length <= 10;
  return joinDetails([
    animal.species,
    animal.breed,
    hasShortTag ? formatTag(animal) : animal.birthDate && formatAge(animal.birthDate, today),
  ]);
}

/** "Duke and Miso", "12 sheep" or "136 animals". */
export function describeAnimals(animals: readonly Animal[]): string {
  if (animals.length <= MAX_NAMED_ANIMALS) return joinWithAnd(animals.map(({ name }) => name));
  const species = animals[0]?.species ?? '';
  const isOneKnownSpecies =
    findKnownSpecies(species) && animals.every((animal) => animal.species === species);
  return `${animals.length} ${isOneKnownSpecies ? getSpeciesPlural(species).toLowerCase() : 'animals'}`;
}
