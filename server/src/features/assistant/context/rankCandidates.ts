import { getOpenArchivePeriod } from '../../../domain/animals.ts';
import { countDaysBetween } from '../../../domain/dates.ts';
import type { Candidate, ContextRecord } from './contextRecords.ts';
import type { ContextSource } from './contextSource.ts';
import { extractKeywords } from './keywords.ts';

/**
 * Orders records by relevance: those of the named animals, starting with their profiles; then by
 * the number of matching keywords; then active animals before archived ones; then by date.
 */
export function rankCandidates(
  { question, namedAnimals, detailedAnimals, records, now }: ContextSource,
  candidates: Candidate[],
): ContextRecord[] {
  const questionKeywords = extractKeywords(question);
  const detailedAnimalIds = new Set(detailedAnimals.map(({ id }) => id));
  const namedAnimalIds = new Set(namedAnimals.map(({ id }) => id));
  // A farm's records repeat few distinct texts.
  const matchesByText = new Map<string, string[]>();

  function listMatches(text: string): string[] {
    const matches =
      matchesByText.get(text) ??
      [...extractKeywords(text)].filter((keyword) => questionKeywords.has(keyword));
    matchesByText.set(text, matches);
    return matches;
  }

  function getTier({ record, animalIds }: Candidate): number {
    const namedIds = animalIds.filter((id) => namedAnimalIds.has(id));
    if (namedIds.length === 0) return 3;
    // When many animals share a name, the best matches come before the rest.
    if (!namedIds.some((id) => detailedAnimalIds.has(id))) return 2;
    return record.kind === 'animal' ? 0 : 1;
  }

  return candidates
    .map((candidate) => {
      const animal = records.animals.get(candidate.animalIds[0] ?? '');
      const animalText = [animal?.species, animal?.breed, animal?.location].join(' ');
      return {
        record: candidate.record,
        tier: getTier(candidate),
        matchCount: new Set([...listMatches(candidate.searchText), ...listMatches(animalText)]).size,
        isArchived: Boolean(animal && getOpenArchivePeriod(records, animal.id)),
        distanceDays: Math.abs(countDaysBetween(candidate.date, now.date)),
      };
    })
    .sort(
      (first, second) =>
        first.tier - second.tier ||
        second.matchCount - first.matchCount ||
        Number(first.isArchived) - Number(second.isArchived) ||
        first.distanceDays - second.distanceDays,
    )
    .map(({ record }) => record);
}
