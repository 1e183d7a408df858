import {
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

import { deviceLocation } from "./deviceLocation";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  hasServicesEnabledAsync.mockResolvedValue(true);
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync
    .mockReset()
    .mockResolvedValue({ coords: { latitude: 51.3105, longitude: -0.6572, accuracy: 12 } });
});

it("returns a fix with its accuracy", async () => {
  expect(await deviceLocation.getCurrentFix()).toEqual({
    status: "located",
    latitudeDeg: 51.3105,
    longitudeDeg: -0.6572,
    accuracyM: 12,
  });
});

it("requests a fix that needs no network", async () => {
  await deviceLocation.getCurrentFix();

  expect(getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: 4,
    mayShowUserSettingsDialog: false,
  });
});

it("requests no fix without the permission", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceLocation.getCurrentFix()).toEqual({ status: "denied" });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

it("reports disabled services instead of the denial that they cause", async () => {
  hasServicesEnabledAsync.mockResolvedValue(false);
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceLocation.getCurrentFix()).toEqual({ status: "services-off" });
});

it("times out after 45 s", async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const request = deviceLocation.getCurrentFix();
  await jest.advanceTimersByTimeAsync(45_000);

  expect(await request).toEqual({ status: "timeout" });
});

it("converts a rejection to a result", async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error("Current location is unavailable"));

  expect(await deviceLocation.getCurrentFix()).toEqual({ status: "unavailable" });
});
