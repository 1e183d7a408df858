/** A source of readings, which runs only while it has a subscriber. */
export type Sensor = {
  checkAvailability: () => Promise<boolean>;
  /** May show a system dialog. Resolves to whether the sensor may be read. */
  requestPermission: () => Promise<boolean>;
  /** Returns the function that unsubscribes. A sensor that fails delivers no reading. */
  subscribe: (onReading: (reading: number) => void) => () => void;
};

export type Sensors = {
  /** Station pressure in hPa. */
  barometer: Sensor;
  /** The direction of the phone's top edge, in degrees clockwise from true north. */
  compass: Sensor;
  /** The angle of the phone's long edge in degrees, positive while its top is the higher end. */
  inclinometer: Sensor;
};
