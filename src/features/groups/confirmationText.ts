import { normalizeText } from '@domain/text';

/** iOS types curly quotes, and a name may contain an emoji that is hard to find again. */
function reduceToLettersAndDigits(text: string): string {
  return normalizeText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Ignores case, accents and punctuation, unless `expectedText` has nothing else. */
export function matchesConfirmationText(typedText: string, expectedText: string): boolean {
  const reducedExpectedText = reduceToLettersAndDigits(expectedText);
  return reducedExpectedText === ''
    ? typedText.trim() === expectedText
    : reduceToLettersAndDigits(typedText) === reducedExpectedText;
}
