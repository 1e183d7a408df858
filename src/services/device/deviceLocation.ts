import {
  Accuracy,
  hasServicesEnabledAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from "expo-location";
import { Platform } from "react-native";

import type { LocationProvider, LocationResult } from "./location";

/** A GPS cold start without network assistance takes 30 s or more. */
const FIX_TIMEOUT_MS = 45_000;

const MAXIMUM_FIX_AGE_MS = 15_000;

/** The settings dialog asks for network location, which an offline phone cannot use. */
const WATCH_OPTIONS = { accuracy: Accuracy.High, mayShowUserSettingsDialog: false };

/**
 * An iOS watch starts with the cached position, of any age. Android limits that age itself, and its
 * timestamps can be GPS time, which differs from `Date.now()` if the system clock is wrong.
 */
const isStalePosition = ({ timestamp }: LocationObject): boolean =>
  Platform.OS === "ios" && Date.now() - timestamp > MAXIMUM_FIX_AGE_MS;

const convertPosition = ({ coords }: LocationObject): LocationResult => ({
  status: "located",
  latitudeDeg: coords.latitude,
  longitudeDeg: coords.longitude,
  accuracyM: coords.accuracy ?? undefined,
});

/** `getCurrentPositionAsync` gives up after about 30 s on Android, and on any error on iOS. */
const watchUntilFix = (signal: AbortSignal): Promise<LocationResult> =>
  new Promise((resolve) => {
    const finishWatch = (result: LocationResult): void => {
      clearTimeout(timer);
      signal.removeEventListener("abort", reportUnavailable);
      void pendingSubscription.then((subscription) => subscription?.remove());
      resolve(result);
    };
    const reportUnavailable = (): void => finishWatch({ status: "unavailable" });

    signal.addEventListener("abort", reportUnavailable);
    const timer = setTimeout(() => finishWatch({ status: "timeout" }), FIX_TIMEOUT_MS);
    const pendingSubscription = watchPositionAsync(
      WATCH_OPTIONS,
      (position) => {
        if (!isStalePosition(position)) finishWatch(convertPosition(position));
      },
      reportUnavailable,
    ).catch(reportUnavailable);
  });

export const deviceLocation: LocationProvider = {
  getCurrentFix: async (signal) => {
    try {
      // iOS reports a denial while location services are off, so they are checked first.
      if (!(await hasServicesEnabledAsync())) return { status: "services-off" };
      if (!(await requestForegroundPermissionsAsync()).granted) return { status: "denied" };
      return signal.aborted ? { status: "unavailable" } : await watchUntilFix(signal);
    } catch {
      return { status: "unavailable" };
    }
  },
};
