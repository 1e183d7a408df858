import { Barometer, DeviceMotion } from "expo-sensors";
import { Platform } from "react-native";

import { deviceBarometer } from "./deviceBarometer";

jest.mock("expo-sensors", () => ({
  Barometer: { addListener: jest.fn(), requestPermissionsAsync: async () => ({ granted: true }) },
  DeviceMotion: { requestPermissionsAsync: jest.fn(async () => ({ granted: false })) },
}));

it("reports a denial of motion access on iOS, and asks for nothing on Android", async () => {
  const isIos = Platform.OS === "ios";

  expect(await deviceBarometer.requestPermission()).toBe(!isIos);
  expect(DeviceMotion.requestPermissionsAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

it("delivers the pressure in hPa", () => {
  const onReading = jest.fn();
  deviceBarometer.subscribe(onReading);

  Barometer.addListener.mock.lastCall[0]({ pressure: 962.4, relativeAltitude: 0, timestamp: 1 });

  expect(onReading).toHaveBeenCalledWith(962.4);
});

it("removes its listener, which stops the sensor", () => {
  const remove = jest.fn();
  Barometer.addListener.mockReturnValue({ remove });

  deviceBarometer.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
