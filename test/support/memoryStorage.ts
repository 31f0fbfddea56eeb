export function createMemoryStorage(values = new Map()) {
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      // Phones store UTF-8, which corrupts half of a surrogate pair.
      values.set(key, Buffer.from(value).toString());
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}
