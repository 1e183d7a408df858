import { useEffect, useState } from "react";

import type { Database } from "../../services/storage";
import { type AppLock, createAppLock } from "./createAppLock";

export const useAppLock = ({ store }: Database): AppLock => {
  const [appLock] = useState(() =>
    createAppLock(() => store.getState().preferences.isAppLockEnabled),
  );

  // A store that was lost starts unlocked. Restoring its snapshot must not skip the prompt.
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const isNewlyEnabled =
          state.preferences.isAppLockEnabled && !previousState.preferences.isAppLockEnabled;
        const wasReloaded = state.storedKeys !== previousState.storedKeys;
        if (isNewlyEnabled && wasReloaded) appLock.lockApp();
      }),
    [appLock, store],
  );

  return appLock;
};
