import { getOpenArchivePeriod, listAllAnimals } from '../../../domain/animals.ts';
import { groupBy } from '../../../domain/collections.ts';
import { addMonths } from '../../../domain/dates.ts';
import type { GroupRecords } from '../../../domain/groupRecords.ts';
import { getMemberName, listByAnimal } from '../../../domain/groupRecords.ts';
import type { Animal } from '../../../domain/records/index.ts';
import { findKnownSpecies } from '../../../domain/species.ts';
import type { Candidate } from './contextRecords.ts';
import type { ContextSource } from './contextSource.ts';

const EXAMPLE_ANIMAL_COUNT = 3;

/** "Clover (Goat, tag 0412, archived)". Records repeat it, because the profile may not fit in the prompt. */
export function formatAnimalLabel(records: GroupRecords, { id, name, species, tagId }: Animal): string {
  const details = [species, tagId && `tag ${tagId}`, getOpenArchivePeriod(records, id) && 'archived'];
  return `${name} (${details.filter(Boolean).join(', ')})`;
}

export function listAnimalCountCandidates({ records, now }: ContextSource): Candidate[] {
  const animalsBySpecies = groupBy(
    records.animals.values(),
    ({ species }) => findKnownSpecies(species) ?? species,
  );
  return [...animalsBySpecies].map(([species, animals]) => {
    const activeAnimals = animals.filter(({ id }) => !getOpenArchivePeriod(records, id));
    const exampleAnimals = (activeAnimals.length > 0 ? activeAnimals : animals).slice(
      0,
      EXAMPLE_ANIMAL_COUNT,
    );
    return {
      record: {
        kind: 'animalCount',
        species,
        activeCount: activeAnimals.length,
        archivedCount: animals.length - activeAnimals.length,
        exampleAnimalIds: exampleAnimals.map(({ id }) => id),
      },
      animalIds: [],
      searchText: `${species} count total archived`,
      date: now.date,
    };
  });
}

export function listProfileCandidates({ records, now }: ContextSource): Candidate[] {
  // On a farm, profiles would otherwise displace the last month's events.
  const date = addMonths(now.date, -1);
  return listAllAnimals(records).map((animal) => {
    const { id, breed, sex, birthDate, location, notes } = animal;
    const archivePeriods = listByAnimal(records.archivePeriods, id).map(
      ({ startDate, endDate, reason, note }) => ({ startDate, endDate, reason, note }),
    );
    const label = formatAnimalLabel(records, animal);
    return {
      record: { kind: 'animal', id, animal: label, breed, sex, birthDate, location, notes, archivePeriods },
      animalIds: [id],
      searchText: [
        sex,
        notes,
        ...archivePeriods.flatMap(({ reason, note }) => ['archived', reason, note]),
      ].join(' '),
      date,
    };
  });
}

export function listNoteCandidates({ records }: ContextSource): Candidate[] {
  return [...records.animals.values()].flatMap((animal) =>
    listByAnimal(records.animalNotes, animal.id).map(({ id, date, text, createdBy }): Candidate => ({
      record: {
        kind: 'note',
        id,
        animal: formatAnimalLabel(records, animal),
        date,
        text,
        author: getMemberName(records, createdBy),
      },
      animalIds: [animal.id],
      searchText: `note ${text}`,
      date,
    })),
  );
}
