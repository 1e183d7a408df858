import { requestForegroundPermissionsAsync, watchHeadingAsync } from "expo-location";
import { Magnetometer } from "expo-sensors";

import type { Sensor } from "./sensor";

/** `trueHeading` without a position. Android also reports valid negative angles. */
const UNKNOWN_HEADING = -1;

/** Medium, of the calibration levels 0 to 3. */
const MINIMUM_ACCURACY = 2;

export const deviceCompass: Sensor = {
  checkAvailability: () => Magnetometer.isAvailableAsync(),
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  subscribe: (onReading) => {
    let isSubscribed = true;
    const pendingSubscription = watchHeadingAsync(({ trueHeading, accuracy }) => {
      if (isSubscribed && trueHeading !== UNKNOWN_HEADING && accuracy >= MINIMUM_ACCURACY) {
        onReading((trueHeading + 360) % 360);
      }
    }).catch(() => undefined);

    return () => {
      isSubscribed = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
