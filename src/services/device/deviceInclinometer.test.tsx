import { Accelerometer } from "expo-sensors";
import { Platform } from "react-native";

import { deviceInclinometer } from "./deviceInclinometer";

jest.mock("expo-sensors", () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

/** At rest, Android reports the upward unit vector in the phone's axes, and iOS its opposite. */
const createMeasurement = (upwardVector) => {
  const [x, y, z] = upwardVector.map((value) => (Platform.OS === "ios" ? -value : value));
  return { x, y, z };
};

it.each([
  ["face up and level", [0, 0, 1], 0],
  ["face up with its top raised", [0, 0.5, 0.866], 30],
  ["on its side with its top raised", [0.866, 0.5, 0], 30],
  ["face down with its top lowered", [0, -0.7071, -0.7071], -45],
  ["upright", [0, 1, 0], 90],
])("reads a phone that is %s", (_pose, upwardVector, expectedDeg) => {
  const onReading = jest.fn();
  deviceInclinometer.subscribe(onReading);

  Accelerometer.addListener.mock.lastCall[0](createMeasurement(upwardVector));

  expect(onReading).toHaveBeenCalledWith(expect.closeTo(expectedDeg, 2));
});

it("removes its listener, which stops the sensor", () => {
  const remove = jest.fn();
  Accelerometer.addListener.mockReturnValue({ remove });

  deviceInclinometer.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
