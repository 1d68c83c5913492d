import { getOpenArchivePeriod } from '@domain/animals';
import type { DateString } from '@domain/dates';
import { countDaysBetween, countMonthsBetween } from '@domain/dates';
import type { GroupRecords } from '@domain/groupRecords';
import type { Animal, Sex } from '@domain/records';
import { findKnownSpecies, getSpeciesPlural } from '@domain/species';
import { formatCount, joinDetails, joinWithAnd } from '@domain/text';

const MAX_NAMED_ANIMALS = 3;
const MAX_SHORT_TAG_LENGTH = 10;

export const SEX_LABELS: Record<Sex, string> = { female: 'Female', male: 'Male', unknown: 'Unknown' };

/** The date at which the animal's age is counted: `today`, or the day on which it died. */
export function getAgeDate(records: GroupRecords, animalId: string, today: DateString): DateString {
  const period = getOpenArchivePeriod(records, animalId);
  return period?.reason === 'died' ? period.startDate : today;
}

/** A no-break space keeps the number on its unit's line. */
function formatDuration(count: number, unit: string): string {
  return formatCount(count, unit).replace(' ', '\u00a0');
}

export function formatAge(birthDate: DateString, today: DateString): string {
  const monthCount = countMonthsBetween(birthDate, today);
  const dayCount = Math.max(0, countDaysBetween(birthDate, today));
  if (monthCount >= 24) return formatDuration(Math.floor(monthCount / 12), 'year');
  if (monthCount >= 3) return formatDuration(monthCount, 'month');
  return dayCount >= 14 ? formatDuration(Math.floor(dayCount / 7), 'week') : formatDuration(dayCount, 'day');
}

/** Null without a tag, and for an animal that is named after its tag. */
export function formatTag({ name, tagId }: Animal): string | null {
  return tagId && tagId !== name ? `Tag\u00a0${tagId}` : null;
}

/** "Goat · Nubian · Tag 0412". A long tag, such as a microchip number, gives way to the age or the location. */
export function describeAnimal(animal: Animal, ageDate: DateString): string {
  const { species, breed, tagId, birthDate, location } = animal;
  const shortTag = tagId && tagId.length <= MAX_SHORT_TAG_LENGTH && formatTag(animal);
  return joinDetails([species, breed, shortTag || (birthDate ? formatAge(birthDate, ageDate) : location)]);
}

/** "Duke and Miso", "12 sheep" or "136 animals". */
export function describeAnimals(animals: readonly Animal[]): string {
  if (animals.length <= MAX_NAMED_ANIMALS) return joinWithAnd(animals.map(({ name }) => name));
  const species = animals[0]?.species ?? '';
  const isOneKnownSpecies =
    findKnownSpecies(species) && animals.every((animal) => animal.species === species);
  return `${animals.length} ${isOneKnownSpecies ? getSpeciesPlural(species).toLowerCase() : 'animals'}`;
}
