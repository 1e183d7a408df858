import {
  Accuracy,
  hasServicesEnabledAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from "expo-location";

import type { LocationProvider, LocationResult } from "./location";

/** A GPS cold start without network assistance takes 30 s or more. */
const FIX_TIMEOUT_MS = 45_000;

/** The settings dialog asks for network location, which an offline phone cannot use. */
const WATCH_OPTIONS = { accuracy: Accuracy.High, mayShowUserSettingsDialog: false };

const convertPosition = ({ coords }: LocationObject): LocationResult => ({
  status: "located",
  latitudeDeg: coords.latitude,
  longitudeDeg: coords.longitude,
  accuracyM: coords.accuracy ?? undefined,
});

/** `getCurrentPositionAsync` gives up after about 30 s on Android, and on any error on iOS. */
const watchUntilFix = (): Promise<LocationResult> =>
  new Promise((resolve) => {
    const finishWatch = (result: LocationResult): void => {
      clearTimeout(timer);
      void pendingSubscription.then((subscription) => subscription?.remove());
      resolve(result);
    };
    const reportError = (): void => finishWatch({ status: "unavailable" });

    const timer = setTimeout(() => finishWatch({ status: "timeout" }), FIX_TIMEOUT_MS);
    const pendingSubscription = watchPositionAsync(
      WATCH_OPTIONS,
      (position) => finishWatch(convertPosition(position)),
      reportError,
    ).catch(reportError);
  });

export const deviceLocation: LocationProvider = {
  getCurrentFix: async () => {
    try {
      // iOS reports a denial while location services are off, so they are checked first.
      if (!(await hasServicesEnabledAsync())) return { status: "services-off" };
      if (!(await requestForegroundPermissionsAsync()).granted) return { status: "denied" };
      return await watchUntilFix();
    } catch {
      return { status: "unavailable" };
    }
  },
};
