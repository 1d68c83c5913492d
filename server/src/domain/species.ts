import { normalizeText } from './text.ts';

/** The species that have an illustration, with their plurals. Any other text is a valid species too. */
export const SPECIES_PLURALS = {
  Dog: 'Dogs',
  Cat: 'Cats',
  Rabbit: 'Rabbits',
  Chicken: 'Chickens',
  Goat: 'Goats',
  Sheep: 'Sheep',
  Cow: 'Cows',
  Horse: 'Horses',
  Pig: 'Pigs',
  Duck: 'Ducks',
  Turkey: 'Turkeys',
  Donkey: 'Donkeys',
  Alpaca: 'Alpacas',
  Hamster: 'Hamsters',
  Rat: 'Rats',
  Bird: 'Birds',
  Fish: 'Fish',
  Tortoise: 'Tortoises',
  Lizard: 'Lizards',
  Snake: 'Snakes',
} as const;

export type KnownSpecies = keyof typeof SPECIES_PLURALS;

export const KNOWN_SPECIES = Object.keys(SPECIES_PLURALS) as KnownSpecies[];

const speciesByNormalizedName = new Map(KNOWN_SPECIES.map((species) => [normalizeText(species), species]));

export function findKnownSpecies(species: string): KnownSpecies | undefined {
  return speciesByNormalizedName.get(normalizeText(species));
}

/** Free-text species are returned unchanged, because their plural is unknown. */
export function getSpeciesPlural(species: string): string {
  const knownSpecies = findKnownSpecies(species);
  return knownSpecies ? SPECIES_PLURALS[knownSpecies] : species;
}
