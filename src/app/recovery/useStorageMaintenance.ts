import { useEffect } from "react";
import { AppState } from "react-native";

import { useDatabase } from "../../hooks";
import {
  attemptCleanup,
  deleteInactiveGenerations,
  deleteTemporaryFiles,
  updateSnapshot,
} from "../../services/storage";

/**
 * On mount, deletes what the previous run left unfinished.
 * Updates the snapshot when the app goes to the background, and after an import, which deletes the
 * photos of the previous snapshot.
 */
export const useStorageMaintenance = (): void => {
  const database = useDatabase();

  useEffect(() => {
    attemptCleanup(() => deleteInactiveGenerations(database));
    attemptCleanup(() => deleteTemporaryFiles(database.services.fileSystem));
  }, [database]);

  useEffect(() => {
    let lastUpdate = Promise.resolve();
    const enqueueUpdate = (): void => {
      // A failed update leaves the previous snapshot, and the next update tries again.
      lastUpdate = lastUpdate.then(() => updateSnapshot(database)).catch(() => undefined);
    };

    const appStateSubscription = AppState.addEventListener("change", (status) => {
      if (status === "background") enqueueUpdate();
    });
    const unsubscribeFromStore = database.store.subscribe((state, previousState) => {
      if (state.generation !== previousState.generation) enqueueUpdate();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromStore();
    };
  }, [database]);
};
