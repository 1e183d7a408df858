import { authenticateAsync, type LocalAuthenticationError } from "expo-local-authentication";
import { Platform } from "react-native";

import type { Biometrics } from "./biometrics";

/** On iOS, `not_enrolled` means a device without biometrics, which can still have a passcode. */
const NO_PASSCODE_ERROR: LocalAuthenticationError =
  Platform.OS === "ios" ? "passcode_not_set" : "not_enrolled";

const CANCEL_ERRORS: LocalAuthenticationError[] = ["user_cancel", "system_cancel", "app_cancel"];

export const deviceBiometrics: Biometrics = {
  authenticateOwner: async (promptMessage) => {
    try {
      const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
      if (result.success) return "authenticated";
      if (result.error === NO_PASSCODE_ERROR) return "no-passcode";
      return CANCEL_ERRORS.includes(result.error) ? "cancelled" : "failed";
    } catch {
      // Android rejects while the app has no activity.
      return "failed";
    }
  },
};
