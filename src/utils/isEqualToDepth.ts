function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares plain objects and arrays by content down to `depth` levels, and by identity below that. */
export function isEqualToDepth(first: unknown, second: unknown, depth: number): boolean {
  if (first === second) return true;
  if (depth === 0 || !isObject(first) || !isObject(second)) return false;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => isEqualToDepth(first[key], second[key], depth - 1))
  );
}
