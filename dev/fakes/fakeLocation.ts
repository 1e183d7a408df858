import type { LocationFailure, LocationProvider, LocationResult } from "../../src/services/device";

const FAILURE_STATUSES: LocationFailure[] = ["denied", "services-off", "timeout", "unavailable"];

/** Guildford, which is nearer to the sample's Quarry Club than to its Heath Range. */
export const FAKE_FIX = {
  status: "located",
  latitudeDeg: 51.2362,
  longitudeDeg: -0.5704,
  accuracyM: 8,
} satisfies LocationResult;

/** `failure` is a failure status, "approximate" for a coarse fix, or "pending" for no result. */
export const createFakeLocation = (failure: string | undefined): LocationProvider => ({
  getCurrentFix: async () => {
    if (failure === "pending") return new Promise(() => undefined);
    if (failure === "approximate") return { ...FAKE_FIX, accuracyM: 3000 };

    const status = FAILURE_STATUSES.find((failureStatus) => failureStatus === failure);
    return status ? { status } : FAKE_FIX;
  },
});
