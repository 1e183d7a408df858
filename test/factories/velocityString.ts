import type { VelocityString } from "../../src/validation";

type Overrides = Partial<VelocityString> & { temperatureC?: number };

export const createVelocityString = (
  velocitiesMps: number[],
  { temperatureC, ...overrides }: Overrides = {},
): VelocityString => ({
  id: "string-1",
  loadId: "load-1",
  date: "2026-05-12T12:00:00.000Z",
  utcOffsetMinutes: 0,
  temperature: temperatureC === undefined ? undefined : { text: String(temperatureC), unit: "°C" },
  note: "",
  readings: velocitiesMps.map((velocityMps) => ({
    velocity: { text: String(velocityMps), unit: "m/s" },
    isExcluded: false,
  })),
  ...overrides,
});
