import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";

import { useDatabase } from "../../hooks";
import { areCollectionsPreloaded } from "../../services/storage";
import type { TabName, TabRoutes } from "../../types";

/** The commit of a tab takes several frames, so it waits for a pause in writes and navigation. */
const IDLE_DELAY_MS = 1000;

/** Mounts the unopened tabs one at a time, once their records are in memory. */
export const useTabPreloading = (navigationRef: NavigationContainerRef<TabRoutes>): void => {
  const database = useDatabase();

  useEffect(() => {
    const preloadedNames = new Set<string>();

    const restartTimer = (): void => {
      clearTimeout(timer);
      timer = setTimeout(preloadNextTab, IDLE_DELAY_MS);
    };

    const preloadNextTab = (): void => {
      if (!areCollectionsPreloaded(database)) return restartTimer();
      // Only a mounted tab has the state of its stack.
      const nextTab = navigationRef
        .getRootState()
        ?.routes.find(({ name, state }) => !state && !preloadedNames.has(name));
      if (!nextTab) return;

      preloadedNames.add(nextTab.name);
      // This changes the navigation state, which restarts the timer for the following tab.
      navigationRef.preload(nextTab.name as TabName);
    };

    let timer = setTimeout(preloadNextTab, IDLE_DELAY_MS);
    const removeStateListener = navigationRef.addListener("state", restartTimer);
    const unsubscribeFromStore = database.store.subscribe(restartTimer);

    return () => {
      removeStateListener();
      unsubscribeFromStore();
      clearTimeout(timer);
    };
  }, [database, navigationRef]);
};
