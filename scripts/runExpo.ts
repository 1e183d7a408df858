import { execFileSync, type ExecFileSyncOptions } from "node:child_process";

/** Without these, the Expo CLI contacts Expo's servers and announces itself on the local network. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Runs the Expo CLI to completion. Throws if it exits with a non-zero code. */
export const runExpo = (commandArguments: string[], options: ExecFileSyncOptions = {}): void => {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    stdio: "inherit",
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    ...options,
  });
};
