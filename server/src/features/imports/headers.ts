import type { ImportField } from '../../domain/imports.ts';
import { IMPORT_FIELDS } from '../../domain/imports.ts';
import { normalizeText } from '../../domain/text.ts';

/** Rows searched for the header. The rows above it are titles. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** Comma-separated, best first: of two columns that match a field, the earlier alias wins. */
const ALIASES_BY_FIELD: Record<ImportField, string> = {
  name: "name, animal's name, pet's name, call name",
  tagId: `tag, tag id, id tag, id or tag, tag number, tag no, ear tag, ear tag number, ear tag no, id, code,
    petstablished id, shelter code, id number, number, eid, microchip, microchip number, chip`,
  species: 'species, type, kind, animal',
  breed: 'breed, primary breed, breed 1, species breed',
  sex: 'sex, gender',
  birthDate: 'birth date, date of birth, dob, born, born on, date born, birthday, hatch date, hatched',
  location: 'location, current location, pen, paddock, pasture, field, barn, enclosure, room, kennel, stall',
  notes: 'notes, note, description, comments, comment, remarks',
  outcome: 'outcome, outcome type, archive reason, current status, status',
  outcomeDate: `outcome date, archive date, date archived, archived on, archived, adoption date, date adopted,
    sale date, date sold, date left`,
  outcomeNote: 'outcome note, outcome notes, archive note',
  deathDate: 'date of death, death date, deceased date, date died, died on, dod',
  tendfoldId: 'tendfold id',
};

/** "Pet Primary Breed", "ANIMAL_BREED" and "Breed (main)" lose their case, punctuation and prefix. */
function normalizeHeader(header: string): string {
  return normalizeText(header)
    .replace(/\([^()]*\)$/, '')
    .replace(/(?<=.)#/, 'number')
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/^(animal|pet)(?=.{2})/, '');
}

const matchesByHeader = new Map(
  IMPORT_FIELDS.flatMap((field) =>
    ALIASES_BY_FIELD[field].split(',').map((alias, rank) => [normalizeHeader(alias), { field, rank }]),
  ),
);

/** Returns one field per header, using each field once at most. */
export function matchColumnFields(headers: readonly string[]): (ImportField | null)[] {
  const matches = headers.map((header) => matchesByHeader.get(normalizeHeader(header)));
  const rankedMatches = matches
    .filter((match) => match !== undefined)
    .sort((first, second) => first.rank - second.rank);
  return matches.map((match, index) => {
    const bestMatch = rankedMatches.find(({ field }) => field === match?.field);
    return bestMatch && matches.indexOf(bestMatch) === index ? bestMatch.field : null;
  });
}

export function countKnownHeaders(cells: readonly string[]): number {
  return new Set(cells.flatMap((cell) => matchesByHeader.get(normalizeHeader(cell))?.field ?? [])).size;
}

/** The first row with the most known headers or, when no row has one, with the most filled cells. */
export function findHeaderIndex(rows: readonly (readonly string[])[]): number {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const knownCounts = candidates.map(countKnownHeaders);
  const scores = knownCounts.some(Boolean)
    ? knownCounts
    : candidates.map((cells) => cells.filter(Boolean).length);
  return scores.indexOf(Math.max(...scores));
}
