import backup from "../fixtures/schema-version-1/backup.json";
import snapshot from "../fixtures/schema-version-1/snapshot.json";
import store from "../fixtures/schema-version-1/store.json";

import { createFixtureOpeners, createFixtureServices } from "./schemaFixtures";

/** Services with the keys and photos of the version 1 store, and optionally its snapshot. */
export const createVersion1Services = ({ values = store.values, hasSnapshot = false } = {}) =>
  createFixtureServices({ ...store, values }, hasSnapshot ? snapshot : {});

export const VERSION_1_OPENERS = createFixtureOpeners({ store, snapshot, backup });
