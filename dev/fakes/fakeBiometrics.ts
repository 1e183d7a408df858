import type { Biometrics } from "../../src/services/device";

const FAILURE_RESULTS = ["cancelled", "failed", "no-passcode"] as const;

/** Authenticates without a prompt, unless `failure` names another result. */
export const createFakeBiometrics = (failure: string | undefined): Biometrics => ({
  authenticateOwner: async () =>
    FAILURE_RESULTS.find((result) => result === failure) ?? "authenticated",
});
