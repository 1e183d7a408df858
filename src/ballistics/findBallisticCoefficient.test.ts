import { findBallisticCoefficient } from "./findBallisticCoefficient";

const PAIR = { dragModel: "G1", muzzleVelocityMps: 1000, distanceM: 300 };

// JBM Ballistics: a G1 BC of 0.500 slows from 1000 to 809.2 m/s over 300 m at 25 °C.
it("recovers the BC of a published trajectory", () => {
  const atmosphere = { temperatureC: 25, stationPressureHpa: 1013.25, humidityPercent: 0 };

  const result = findBallisticCoefficient({ ...PAIR, velocityMps: 809.2, atmosphere });

  expect(result.ballisticCoefficient).toBeCloseTo(0.5, 2);
});

it.each([
  [{ velocityMps: 1010 }, "not-slower"],
  [{ velocityMps: 1000 }, "too-close"],
  [{ velocityMps: 985, distanceM: 25 }, "too-close"],
  [{ velocityMps: 970 }, "out-of-range"],
  [{ velocityMps: 100, distanceM: 5 }, "out-of-range"],
])("refuses %j as %s", (values, status) => {
  expect(findBallisticCoefficient({ ...PAIR, ...values })).toEqual({ status });
});
