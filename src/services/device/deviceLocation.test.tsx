import {
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from "expo-location";
import { Platform } from "react-native";

import { deviceLocation } from "./deviceLocation";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const createPosition = (ageMs = 0) => ({
  coords: { latitude: 51.3105, longitude: -0.6572, accuracy: 12 },
  timestamp: Date.now() - ageMs,
});

/** `emitEvents(onPosition, onError)` runs before the returned subscription is delivered. */
const mockWatch = (emitEvents) => {
  const subscription = { remove: jest.fn() };
  watchPositionAsync.mockReset().mockImplementation(async (_options, onPosition, onError) => {
    await Promise.resolve();
    emitEvents(onPosition, onError);
    return subscription;
  });
  return subscription;
};

const requestFix = async ({ signal } = new AbortController()) => {
  const request = deviceLocation.getCurrentFix(signal);
  await jest.advanceTimersByTimeAsync(45_000);
  return request;
};

beforeEach(() => {
  hasServicesEnabledAsync.mockResolvedValue(true);
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  mockWatch((onPosition) => onPosition(createPosition()));
});

it("returns a fix with its accuracy", async () => {
  expect(await requestFix()).toEqual({
    status: "located",
    latitudeDeg: 51.3105,
    longitudeDeg: -0.6572,
    accuracyM: 12,
  });
});

it("requests a fix that needs no network", async () => {
  await requestFix();

  expect(watchPositionAsync.mock.lastCall[0]).toEqual({
    accuracy: 4,
    mayShowUserSettingsDialog: false,
  });
});

it("requests no fix without the permission", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await requestFix()).toEqual({ status: "denied" });
  expect(watchPositionAsync).not.toHaveBeenCalled();
});

it("reports disabled services instead of the denial that they cause", async () => {
  hasServicesEnabledAsync.mockResolvedValue(false);
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await requestFix()).toEqual({ status: "services-off" });
});

it.each([
  ["an immediate fix", "located", (onPosition) => onPosition(createPosition())],
  [
    "a cold fix at 44 s",
    "located",
    (onPosition) => setTimeout(() => onPosition(createPosition()), 44_000),
  ],
  ["45 s without a fix", "timeout", () => undefined],
  ["an error event", "unavailable", (_onPosition, onError) => onError("Location is unavailable")],
])("stops watching after %s, with the status %s", async (_title, expectedStatus, emitEvents) => {
  const subscription = mockWatch(emitEvents);

  expect((await requestFix()).status).toBe(expectedStatus);
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it.each([
  ["ios", "timeout"],
  ["android", "located"],
])("on %s, a timestamp from an hour ago gives the status %s", async (platform, expectedStatus) => {
  jest.replaceProperty(Platform, "OS", platform);
  mockWatch((onPosition) => onPosition(createPosition(3_600_000)));

  expect((await requestFix()).status).toBe(expectedStatus);
});

it("stops watching when the signal is aborted", async () => {
  const subscription = mockWatch(() => undefined);
  const abortController = new AbortController();
  setTimeout(() => abortController.abort(), 1000);

  expect(await requestFix(abortController)).toEqual({ status: "unavailable" });
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it("starts no watch if the signal was aborted during the permission request", async () => {
  const abortController = new AbortController();
  requestForegroundPermissionsAsync.mockImplementation(async () => {
    abortController.abort();
    return { granted: true };
  });

  await requestFix(abortController);

  expect(watchPositionAsync).not.toHaveBeenCalled();
});

it("converts a rejection to a result", async () => {
  watchPositionAsync.mockRejectedValue(new Error("Google Play services are missing"));

  expect(await requestFix()).toEqual({ status: "unavailable" });
});
