import type { Sensor, Sensors } from "../../src/services/device";

const SAMPLE_INTERVAL_MS = 200;

/** Repeats `readings`. `parameter` is "missing", "denied", "timeout", or a number to read instead. */
const createFakeSensor = (readings: number[], parameter: string | undefined): Sensor => ({
  checkAvailability: async () => parameter !== "missing",
  requestPermission: async () => parameter !== "denied",
  subscribe: (onReading) => {
    if (parameter === "timeout") return () => undefined;

    let sampleIndex = 0;
    const timer = setInterval(
      () => onReading(Number(parameter ?? readings[sampleIndex++ % readings.length])),
      SAMPLE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  },
});

export const createFakeSensors = (parameters: Partial<Record<string, string>>): Sensors => ({
  barometer: createFakeSensor([987.64], parameters.barometer),
  compass: createFakeSensor([274.3], parameters.compass),
  inclinometer: createFakeSensor([12.1, 11.4, 12.3, 12.8, 11.9], parameters.inclinometer),
});
