/** A long operation awaits it after each step, with a `fraction` from 0 to 1. It rejects to cancel. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** A timer costs up to a frame, so yielding after every step would dominate the duration. */
const YIELD_INTERVAL_MS = 40;

/** Yields to the event loop at intervals, so that the screen can draw and receive a press. */
export const createProgressReporter = (
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): ReportProgress => {
  let lastYieldMs = -Infinity;

  return async (fraction) => {
    if (Math.abs(Date.now() - lastYieldMs) >= YIELD_INTERVAL_MS) {
      onProgress(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldMs = Date.now();
    }
    if (signal.aborted) throw new Error("The operation was aborted through signal");
  };
};
