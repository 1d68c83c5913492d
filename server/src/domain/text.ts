const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Orders user text naturally: "Hen 2" precedes "Hen 10". */
export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}

/** Normalizes text for matching that ignores case, accents and surrounding whitespace. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** `formatCount(3, 'item')` gives "3 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Gives "Mon, Wed and Fri". Hermes has no `Intl.ListFormat`. */
export function joinWithAnd(parts: readonly string[]): string {
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}

/** Joins the parts that are present: "Goat · Nubian · Tag 0412". */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
