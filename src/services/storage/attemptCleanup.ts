/** Ignores a failure of `runCleanup`. Use it only for work that a later start-up or write repeats. */
export const attemptCleanup = (runCleanup: () => void): void => {
  try {
    runCleanup();
  } catch {
    // The data in use is unaffected.
  }
};
