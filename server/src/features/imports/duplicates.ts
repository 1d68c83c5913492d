import { groupBy } from '../../domain/collections.ts';
import type { Animal } from '../../domain/records/index.ts';
import { normalizeText } from '../../domain/text.ts';
import { parseSpecies } from './cellValues.ts';
import type { ImportRow } from './schemas.ts';

type ExistingAnimal = Pick<Animal, 'id' | 'name' | 'species' | 'tagId' | 'birthDate'>;
/** `tendfoldId` is the animal's ID in the group that exported it. */
export type ParsedRow = { row: ImportRow; tendfoldId?: string };

type Identity = { id?: string; name: string; species: string; tag: string; birthDate: string };
type MatchRule = { getKey: (identity: Identity) => string | undefined; allowsConflict?: boolean };

/** Strictest first, so that a loose match never takes the animal of an exact one. */
const MATCH_RULES: MatchRule[] = [
  { getKey: ({ id }) => id, allowsConflict: true },
  { getKey: ({ species, tag, name, birthDate }) => [species, tag, name, birthDate].join('\0') },
  { getKey: ({ species, tag }) => tag && `${species}\0${tag}` },
  { getKey: ({ species, name }) => `${species}\0${name}` },
];

function toIdentity(animal: Omit<ExistingAnimal, 'id'>, id?: string): Identity {
  return {
    id,
    name: normalizeText(animal.name),
    species: normalizeText(parseSpecies(animal.species)),
    tag: normalizeText(animal.tagId ?? ''),
    birthDate: animal.birthDate ?? '',
  };
}

function hasConflict(first: Identity, second: Identity): boolean {
  const areDifferent = (firstValue: string, secondValue: string): boolean =>
    firstValue !== '' && secondValue !== '' && firstValue !== secondValue;
  return areDifferent(first.tag, second.tag) || areDifferent(first.birthDate, second.birthDate);
}

/** Each animal matches one row at most, so three identical hens are three animals, however often imported. */
function matchExistingAnimals(parsedRows: ParsedRow[], animals: ExistingAnimal[]): Map<ImportRow, string> {
  const candidates = new Set(animals.map((animal) => ({ animal, identity: toIdentity(animal, animal.id) })));
  const validRows = parsedRows
    .filter(({ row }) => row.status !== 'invalid')
    .map(({ row, tendfoldId }) => ({ row, identity: toIdentity(row.animal, tendfoldId) }));
  const existingNamesByRow = new Map<ImportRow, string>();

  for (const { getKey, allowsConflict } of MATCH_RULES) {
    const candidatesByKey = groupBy(candidates, ({ identity }) => getKey(identity));
    for (const { row, identity } of validRows) {
      const key = getKey(identity);
      if (!key || existingNamesByRow.has(row)) continue;
      const sameKeyCandidates = candidatesByKey.get(key) ?? [];
      const index = sameKeyCandidates.findLastIndex(
        (candidate) => allowsConflict || !hasConflict(candidate.identity, identity),
      );
      const [match] = index < 0 ? [] : sameKeyCandidates.splice(index, 1);
      if (!match) continue;
      candidates.delete(match);
      existingNamesByRow.set(row, match.animal.name);
    }
  }
  return existingNamesByRow;
}

/** Marks the rows that the group already has, and warns about a new row whose tag is in use. */
export function markDuplicates(parsedRows: ParsedRow[], animals: ExistingAnimal[]): ImportRow[] {
  const existingNamesByRow = matchExistingAnimals(parsedRows, animals);
  const namesByTag = new Map(animals.map(({ tagId, name }) => [normalizeText(tagId ?? ''), name]));

  return parsedRows.map(({ row }): ImportRow => {
    const existingName = existingNamesByRow.get(row);
    if (existingName) return { ...row, status: 'existing', existingName, warnings: [] };
    const { tagId, name } = row.animal;
    if (!tagId || row.status === 'invalid') return row;

    const otherAnimalName = namesByTag.get(normalizeText(tagId));
    if (!otherAnimalName) {
      namesByTag.set(normalizeText(tagId), name);
      return row;
    }
    const { rowNumber, warnings } = row;
    return {
      ...row,
      warnings: [
        ...warnings,
        { code: 'duplicate_tag', rowNumber, field: 'tagId', value: tagId, otherAnimalName },
      ],
    };
  });
}
