import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { Database } from "../../src/services/storage";

export const createTestDatabase = () => new Database(createFakeServices());

/** The records that a fresh start of the app would read from `services`. */
export const listStoredRecords = (services, collection) => [
  ...new Database(services).getRecords(collection).values(),
];

/** Lets `writeCount` more writes through and then throws, like a full disk or a killed process. */
export const failWritesAfter = (keyValueStore, writeCount) => {
  const { set, remove } = keyValueStore;
  let remainingCount = writeCount;
  const limitWrites =
    (write) =>
    (...parameters) => {
      if (remainingCount === 0) throw new Error("Simulated write failure");
      remainingCount -= 1;
      write(...parameters);
    };

  Object.assign(keyValueStore, { set: limitWrites(set), remove: limitWrites(remove) });
  return { restoreWrites: () => Object.assign(keyValueStore, { set, remove }) };
};

/** Calls `onWrite` after each write of a key or a file, where a killed process would stop. */
export const observeWrites = ({ keyValueStore, fileStore }, onWrite) => {
  for (const store of [keyValueStore, fileStore]) {
    for (const method of ["set", "remove", "clearAll"]) {
      const write = store[method];
      store[method] = (...parameters) => {
        write(...parameters);
        onWrite();
      };
    }
  }
};
