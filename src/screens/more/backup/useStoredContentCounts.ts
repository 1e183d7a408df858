import { useEffect, useState } from "react";

import { useDatabase } from "../../../hooks";
import { type ContentCounts, countStoredContent } from "../../../services/storage";

/** Counting lists every storage key, so it is repeated only after a commit. */
export const useStoredContentCounts = (): ContentCounts => {
  const database = useDatabase();
  const [counts, setCounts] = useState(() => countStoredContent(database));

  useEffect(
    () =>
      database.store.subscribe((state, previousState) => {
        if (state.revision !== previousState.revision) {
          setCounts(countStoredContent(database));
        }
      }),
    [database],
  );

  return counts;
};
