import type { Animal } from '../../../domain/records/index.ts';
import { normalizeText } from '../../../domain/text.ts';

const STEM_LENGTH = 5;
const STOP_WORDS = new Set(
  `a about all an and animal animals any anyone anything are as at be been by can could did do does for from
   get got had has have he her him his how i in is it its last latest many me much my need needs next of on
   or our s she show still t tell that the their them there they this to us was we were what when where
   which who whose why will with yet you`.split(/\s+/),
);

/** Scripts that are written without spaces yield one word per character. */
function splitWords(text: string): string[] {
  const spacedText = normalizeText(text).replace(/[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Thai}]/gu, ' $& ');
  return spacedText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Reduces words to short stems, so that "vaccinated" matches "vaccines". Numbers stay whole. */
export function extractKeywords(text: string): Set<string> {
  const words = splitWords(text).filter((word) => !STOP_WORDS.has(word));
  return new Set(
    words.map((word) => (/\d/.test(word) ? word : word.replace(/s$/, '').slice(0, STEM_LENGTH))),
  );
}

/**
 * Lists the animals whose name or tag occurs in `question` as whole words. Longer matches come
 * first, so "Hen 12" precedes the animals that are called just "Hen".
 */
export function listNamedAnimals(question: string, animals: readonly Animal[]): Animal[] {
  const questionPhrase = ` ${splitWords(question).join(' ')} `;
  function measureMatch(label: string | null): number {
    const phrase = splitWords(label ?? '').join(' ');
    return questionPhrase.includes(` ${phrase} `) ? phrase.length : 0;
  }
  return animals
    .map((animal) => ({ animal, matchLength: measureMatch(animal.name) + measureMatch(animal.tagId) }))
    .filter(({ matchLength }) => matchLength > 0)
    .sort((first, second) => second.matchLength - first.matchLength)
    .map(({ animal }) => animal);
}
