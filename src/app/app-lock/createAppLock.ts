import type { AppStateStatus } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

const BACKGROUND_TIMEOUT_MS = 30_000;

type AppLockState = {
  /** The content stays hidden until `unlockApp`. */
  isLocked: boolean;
  /** The content is hidden from the app switcher until the app is active again. */
  isObscured: boolean;
};

export type AppLock = {
  store: StoreApi<AppLockState>;
  handleAppStateChange: (appState: AppStateStatus) => void;
  /**
   * Runs `showSystemUi`, during which Android reports `background`. Meanwhile
   * `timeoutMs` replaces the background timeout, so a device left in that UI still locks.
   */
  runSuspended: <Result>(timeoutMs: number, showSystemUi: () => Promise<Result>) => Promise<Result>;
  lockApp: () => void;
  unlockApp: () => void;
};

/** Starts locked if `isEnabled()`. Compares timestamps, because timers stop in the background. */
export const createAppLock = (isEnabled: () => boolean): AppLock => {
  const store = createStore<AppLockState>(() => ({ isLocked: isEnabled(), isObscured: false }));
  const suspensions = new Set<{ timeoutMs: number }>();
  let backgroundPeriod: { startTimeMs: number; deadlineMs: number } | undefined;

  const calculateDeadlineMs = (): number =>
    Date.now() +
    Math.max(BACKGROUND_TIMEOUT_MS, ...[...suspensions].map(({ timeoutMs }) => timeoutMs));

  const enterBackground = (): void => {
    backgroundPeriod ??= { startTimeMs: Date.now(), deadlineMs: calculateDeadlineMs() };
    store.setState({ isObscured: isEnabled() });
  };

  const enterForeground = (): void => {
    // A time before `startTimeMs` means that the clock was set back, so the duration is unknown.
    const hasTimedOut =
      backgroundPeriod !== undefined &&
      (Date.now() >= backgroundPeriod.deadlineMs || Date.now() < backgroundPeriod.startTimeMs);
    backgroundPeriod = undefined;
    store.setState(({ isLocked }) => ({
      isLocked: isLocked || (hasTimedOut && isEnabled()),
      isObscured: false,
    }));
  };

  const shortenDeadline = (): void => {
    if (!backgroundPeriod) return;
    backgroundPeriod.deadlineMs = Math.min(backgroundPeriod.deadlineMs, calculateDeadlineMs());
  };

  return {
    store,
    handleAppStateChange: (appState) => {
      if (appState === "active") enterForeground();
      if (appState === "background") enterBackground();
      // iOS reports `inactive` in the app switcher, and also behind a permission dialog.
      if (appState === "inactive" && suspensions.size === 0) {
        store.setState({ isObscured: isEnabled() });
      }
    },
    runSuspended: async (timeoutMs, showSystemUi) => {
      const suspension = { timeoutMs };
      suspensions.add(suspension);
      try {
        return await showSystemUi();
      } finally {
        suspensions.delete(suspension);
        shortenDeadline();
      }
    },
    lockApp: () => store.setState({ isLocked: true }),
    unlockApp: () => store.setState({ isLocked: false }),
  };
};
