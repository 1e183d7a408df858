/** Ignores a failure of `deleteUnusedData`. Use it only for deletions that each start-up repeats. */
export const attemptCleanup = (deleteUnusedData: () => void): void => {
  try {
    deleteUnusedData();
  } catch {
    // The data in use is unaffected.
  }
};
