/** Replaces spaces with no-break spaces, so that a short phrase such as a date wraps as a whole. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
