/** An in-memory `KeyValueStorage`. `values` exposes its content. */
export function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItems: async (keys) => keys.map((key) => values.get(key) ?? null),
    setItems: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeItems: async (keys) => keys.forEach((key) => values.delete(key)),
    listKeys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
  };
}
