import { COLLECTION_NAMES } from "./collections";
import type { Database } from "./database";

/** Leaves the first screen to render alone. */
const START_DELAY_MS = 500;

/**
 * Reads the unread collections one batch per task, so that a long log is in memory before its tab
 * opens and no input waits for it. Starts again whenever `database` discards its cache, as it does
 * after an import. Returns a function that stops the reading.
 */
export const preloadCollections = (database: Database): (() => void) => {
  const readNextBatch = (): void => {
    const { collections } = database.store.getState();
    const unreadName = COLLECTION_NAMES.find((name) => !collections.has(name));
    if (!unreadName) return;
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
