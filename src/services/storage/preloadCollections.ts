import { COLLECTION_NAMES, type CollectionName } from "./collections";
import type { Database } from "./database";

/** Leaves the first screen to render alone. */
const START_DELAY_MS = 500;

const findUnreadCollection = ({ store }: Database): CollectionName | undefined =>
  COLLECTION_NAMES.find((name) => !store.getState().collections.has(name));

export const areCollectionsPreloaded = (database: Database): boolean =>
  findUnreadCollection(database) === undefined;

/**
 * Reads the unread collections one batch per task, so that a long log is in memory before its tab
 * opens and no input waits for it. Starts again whenever `database` discards its cache, as it does
 * after an import. Returns a function that stops the reading.
 */
export const preloadCollections = (database: Database, onPreloaded?: () => void): (() => void) => {
  const readNextBatch = (): void => {
    const unreadName = findUnreadCollection(database);
    if (!unreadName) return onPreloaded?.();
    database.readNextBatch(unreadName);
    timer = setTimeout(readNextBatch, 0);
  };

  let timer = setTimeout(readNextBatch, START_DELAY_MS);
  const unsubscribe = database.store.subscribe((state, previousState) => {
    if (state.pendingReads === previousState.pendingReads) return;
    clearTimeout(timer);
    timer = setTimeout(readNextBatch, START_DELAY_MS);
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
};
