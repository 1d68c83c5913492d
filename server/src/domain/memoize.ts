type CacheNode<Result> = { children: WeakMap<object, CacheNode<Result>>; entry?: { result: Result } };

/**
 * Caches a pure function by the identity of its arguments, which must be immutable.
 * A result is garbage-collected with any of its arguments.
 */
export function memoize<Arguments extends object[], Result>(
  compute: (...inputs: Arguments) => Result,
): (...inputs: Arguments) => Result {
  const root: CacheNode<Result> = { children: new WeakMap() };
  return (...inputs) => {
    let node = root;
    for (const input of inputs) {
      const child = node.children.get(input) ?? { children: new WeakMap() };
      node.children.set(input, child);
      node = child;
    }
    node.entry ??= { result: compute(...inputs) };
    return node.entry.result;
  };
}
