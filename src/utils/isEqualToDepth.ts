/** Compares plain objects and arrays by content down to `depth` levels, and by identity below that. */
export function isEqualToDepth(first: unknown, second: unknown, depth: number): boolean {
  if (first === second) return true;
  if (depth === 0 || typeof first !== 'object' || typeof second !== 'object' || !first || !second)
    return false;
  const firstEntries = Object.entries(first);
  return (
    firstEntries.length === Object.keys(second).length &&
    firstEntries.every(([key, value]) =>
      isEqualToDepth(value, (second as Record<string, unknown>)[key], depth - 1),
    )
  );
}
