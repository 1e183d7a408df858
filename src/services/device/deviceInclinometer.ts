import { Accelerometer, type AccelerometerMeasurement } from "expo-sensors";
import { Platform } from "react-native";

import { convertValue } from "../../units";
import type { Sensor } from "./sensor";

/** Android 12 and later sample every 200 ms, and drop a sample that comes within the interval. */
const UPDATE_INTERVAL_MS = 150;

/** Independent of the roll about the long edge, which is the y axis. */
const calculateInclinationDeg = ({ x, y, z }: AccelerometerMeasurement): number => {
  // iOS reports gravity, and Android the force that opposes it.
  const upwardComponent = Platform.OS === "ios" ? -y : y;
  return convertValue(Math.atan2(upwardComponent, Math.hypot(x, z)), "rad", "°");
};

export const deviceInclinometer: Sensor = {
  checkAvailability: () => Accelerometer.isAvailableAsync(),
  requestPermission: async () => true,
  subscribe: (onReading) => {
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Accelerometer.addListener((measurement) =>
      onReading(calculateInclinationDeg(measurement)),
    );
    return () => subscription.remove();
  },
};
