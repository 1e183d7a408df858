import type { KeyValueStore } from "../../src/services/device";

export const createBrowserKeyValueStore = (storage: Storage, namespace: string): KeyValueStore => {
  const prefix = `boreline:${namespace}:`;
  const listPrefixedKeys = (): string[] =>
    Object.keys(storage).filter((key) => key.startsWith(prefix));

  return {
    getString: (key) => storage.getItem(prefix + key) ?? undefined,
    getAllKeys: () => listPrefixedKeys().map((key) => key.slice(prefix.length)),
    set: (key, value) => storage.setItem(prefix + key, value),
    remove: (key) => storage.removeItem(prefix + key),
    clearAll: () => listPrefixedKeys().forEach((key) => storage.removeItem(key)),
  };
};
