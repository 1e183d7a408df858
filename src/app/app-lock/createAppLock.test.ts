import { createAppLock } from "./createAppLock";

const SUSPENSION_TIMEOUT_MS = 15 * 60_000;

beforeEach(() => jest.useFakeTimers());

const createUnlockedAppLock = () => {
  const appLock = createAppLock(() => true);
  appLock.unlockApp();
  return appLock;
};

const simulateBackground = (appLock, durationMs) => {
  appLock.handleAppStateChange("background");
  jest.setSystemTime(Date.now() + durationMs);
};

const isLockedOnReturn = (appLock) => {
  appLock.handleAppStateChange("active");
  return appLock.store.getState().isLocked;
};

it.each([
  [29_999, false],
  [30_000, true],
])("after %d ms in the background, sets isLocked to %s", (durationMs, expected) => {
  const appLock = createUnlockedAppLock();

  simulateBackground(appLock, durationMs);

  expect(isLockedOnReturn(appLock)).toBe(expected);
});

it("locks when the clock was set back in the background", () => {
  const appLock = createUnlockedAppLock();

  simulateBackground(appLock, -3_600_000);

  expect(isLockedOnReturn(appLock)).toBe(true);
});

it("stays locked after a short time in the background", () => {
  const appLock = createAppLock(() => true);

  simulateBackground(appLock, 1000);

  expect(isLockedOnReturn(appLock)).toBe(true);
});

it("does not restart the timeout until the app has been active", () => {
  const appLock = createUnlockedAppLock();

  simulateBackground(appLock, 20_000);
  appLock.handleAppStateChange("inactive");
  simulateBackground(appLock, 20_000);

  expect(isLockedOnReturn(appLock)).toBe(true);
});

it("neither locks nor obscures while disabled", () => {
  const appLock = createAppLock(() => false);

  simulateBackground(appLock, 60_000);

  expect(appLock.store.getState().isObscured).toBe(false);
  expect(isLockedOnReturn(appLock)).toBe(false);
});

it.each([
  [14, false],
  [15, true],
])("after %d min in system UI, sets isLocked to %s", async (durationMin, expected) => {
  const appLock = createUnlockedAppLock();

  await appLock.runSuspended(SUSPENSION_TIMEOUT_MS, async () =>
    simulateBackground(appLock, durationMin * 60_000),
  );

  expect(isLockedOnReturn(appLock)).toBe(expected);
});

it("starts the timeout when system UI ends in the background", async () => {
  const appLock = createUnlockedAppLock();
  await appLock.runSuspended(SUSPENSION_TIMEOUT_MS, async () => simulateBackground(appLock, 1000));

  jest.advanceTimersByTime(30_000);

  expect(isLockedOnReturn(appLock)).toBe(true);
});

it("ends the suspension when `showSystemUi` rejects", async () => {
  const appLock = createUnlockedAppLock();
  const showSystemUi = () => Promise.reject(new Error("Simulated share failure"));
  await expect(appLock.runSuspended(SUSPENSION_TIMEOUT_MS, showSystemUi)).rejects.toThrow(
    "Simulated share failure",
  );

  simulateBackground(appLock, 30_000);

  expect(isLockedOnReturn(appLock)).toBe(true);
});

it("does not obscure the content behind a permission dialog", async () => {
  const appLock = createUnlockedAppLock();

  await appLock.runSuspended(SUSPENSION_TIMEOUT_MS, async () =>
    appLock.handleAppStateChange("inactive"),
  );

  expect(appLock.store.getState().isObscured).toBe(false);
});
