import { Barometer, DeviceMotion } from "expo-sensors";
import { Platform } from "react-native";

import type { Sensor } from "./sensor";

export const deviceBarometer: Sensor = {
  checkAvailability: () => Barometer.isAvailableAsync(),
  // iOS needs Motion & Fitness access, which `Barometer` reports as granted without asking.
  requestPermission: async () =>
    Platform.OS !== "ios" || (await DeviceMotion.requestPermissionsAsync()).granted,
  subscribe: (onReading) => {
    const subscription = Barometer.addListener(({ pressure }) => onReading(pressure));
    return () => subscription.remove();
  },
};
