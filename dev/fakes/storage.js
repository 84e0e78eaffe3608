/** Returns an in-memory store with the interface of AsyncStorage 3. */
export function createFakeStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    getMany: async (keys) =>
      Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => {
      values.set(key, value);
    },
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeItem: async (key) => {
      values.delete(key);
    },
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    clear: async () => values.clear(),
  };
}

/** Returns an `openStorage` service whose stores last as long as it does. */
export function createFakeStorageOpener() {
  const stores = new Map();
  return (name) => {
    if (!stores.has(name)) {
      stores.set(name, createFakeStorage());
    }
    return stores.get(name);
  };
}
