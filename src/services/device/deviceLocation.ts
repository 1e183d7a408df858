import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

import type { LocationProvider, LocationResult } from "./location";

/** A GPS cold start without network assistance takes 30 s or more. */
const FIX_TIMEOUT_MS = 45_000;

const requestFix = async (): Promise<LocationResult> => {
  // The settings dialog asks for network location, which an offline phone cannot use.
  const { coords } = await getCurrentPositionAsync({
    accuracy: Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
  return {
    status: "located",
    latitudeDeg: coords.latitude,
    longitudeDeg: coords.longitude,
    accuracyM: coords.accuracy ?? undefined,
  };
};

/** expo-location has no timeout option. */
const requestFixWithTimeout = (): Promise<LocationResult> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ status: "timeout" }), FIX_TIMEOUT_MS);
    void requestFix()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

export const deviceLocation: LocationProvider = {
  getCurrentFix: async () => {
    try {
      // iOS reports a denial while location services are off, so they are checked first.
      if (!(await hasServicesEnabledAsync())) return { status: "services-off" };
      if (!(await requestForegroundPermissionsAsync()).granted) return { status: "denied" };
      return await requestFixWithTimeout();
    } catch {
      return { status: "unavailable" };
    }
  },
};
