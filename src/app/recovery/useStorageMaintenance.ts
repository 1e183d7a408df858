import { useEffect } from "react";
import { AppState } from "react-native";

import { useDatabase } from "../../hooks";
import { completeStartUp, updateSnapshot } from "../../services/storage";

/** Completes the start-up, and updates the snapshot in the background and after an import. */
export const useStorageMaintenance = (): void => {
  const database = useDatabase();

  useEffect(() => completeStartUp(database), [database]);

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
