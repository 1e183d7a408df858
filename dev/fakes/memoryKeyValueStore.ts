import type { KeyValueStore } from "../../src/services/device";

export const createMemoryKeyValueStore = (): KeyValueStore => {
  const values = new Map<string, string>();

  return {
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    clearAll: () => values.clear(),
  };
};
