import { groupBy } from '@domain/collections';
import type { RecordMap } from '@domain/groupRecords';
import { memoize } from '@domain/memoize';
import type { HealthEntry, HealthEntryType } from '@domain/records';
import { normalizeText } from '@domain/text';

const MAX_SUGGESTION_COUNT = 8;

/** One entry per type and title, the most used first. */
const listDistinctTitles = memoize((entries: RecordMap<HealthEntry>) => {
  const titledEntries = [...entries.values()].filter(({ title }) => title);
  return [...groupBy(titledEntries, ({ type, title }) => `${type}/${title.toLowerCase()}`).values()]
    .sort((first, second) => second.length - first.length)
    .flatMap((sameEntries) => sameEntries.slice(0, 1))
    .map(({ type, title }) => ({ type, title, searchText: normalizeText(title) }));
});

/** The group's titles of `type` that contain `typedText`, ignoring case and accents. */
export function suggestTitles(
  entries: RecordMap<HealthEntry>,
  type: HealthEntryType,
  typedText: string,
): string[] {
  const query = normalizeText(typedText);
  return listDistinctTitles(entries)
    .filter((candidate) => candidate.type === type && candidate.searchText.includes(query))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ title }) => title);
}
