import { watchHeadingAsync } from "expo-location";

import { deviceCompass } from "./deviceCompass";

jest.mock("expo-location", () => ({
  requestForegroundPermissionsAsync: async () => ({ granted: false }),
  watchHeadingAsync: jest.fn(),
}));
jest.mock("expo-sensors", () => ({}));

const remove = jest.fn();
const emitHeading = (heading) => watchHeadingAsync.mock.lastCall[0]({ magHeading: 3, ...heading });

beforeEach(() => watchHeadingAsync.mockResolvedValue({ remove: remove.mockClear() }));

it("needs the location permission", async () => {
  expect(await deviceCompass.requestPermission()).toBe(false);
});

it.each([
  ["a true heading", { trueHeading: 274.5, accuracy: 3 }, [[274.5]]],
  [
    "Android's negative heading under a west declination",
    { trueHeading: -9, accuracy: 2 },
    [[351]],
  ],
  ["a heading without a position", { trueHeading: -1, accuracy: 3 }, []],
  ["an uncalibrated heading", { trueHeading: 90, accuracy: 1 }, []],
])("normalises or drops %s", (_name, heading, expectedCalls) => {
  const onReading = jest.fn();
  deviceCompass.subscribe(onReading);

  emitHeading(heading);

  expect(onReading.mock.calls).toEqual(expectedCalls);
});

it("stops a watch that was still starting when it was cancelled", async () => {
  const onReading = jest.fn();
  deviceCompass.subscribe(onReading)();

  emitHeading({ trueHeading: 90, accuracy: 3 });
  await jest.advanceTimersByTimeAsync(0);

  expect(onReading).not.toHaveBeenCalled();
  expect(remove).toHaveBeenCalledTimes(1);
});
