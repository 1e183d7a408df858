import { authenticateAsync } from "expo-local-authentication";
import { Platform } from "react-native";

import { deviceBiometrics } from "./deviceBiometrics";

jest.mock("expo-local-authentication", () => ({ authenticateAsync: jest.fn() }));

it("allows the device passcode as fallback", async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await deviceBiometrics.authenticateOwner("Unlock")).toBe("authenticated");
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: "Unlock",
    disableDeviceFallback: false,
  });
});

it.each([
  ["user_cancel", "cancelled"],
  ["system_cancel", "cancelled"],
  ["authentication_failed", "failed"],
  ["lockout", "failed"],
  ["not_available", "failed"],
  ...Platform.select({
    ios: [
      ["passcode_not_set", "no-passcode"],
      ["not_enrolled", "failed"],
    ],
    android: [["not_enrolled", "no-passcode"]],
  }),
])("converts the error %s to %s", async (error, expected) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await deviceBiometrics.authenticateOwner("Unlock")).toBe(expected);
});

it("converts a rejection to a failure", async () => {
  authenticateAsync.mockRejectedValue(new Error("The current activity is no longer available"));

  expect(await deviceBiometrics.authenticateOwner("Unlock")).toBe("failed");
});
