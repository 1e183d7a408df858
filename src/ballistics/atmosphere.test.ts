import { STANDARD_ATMOSPHERE } from "../../test/factories/trajectoryInput";
import {
  calculateAirDensityKgPerM3,
  calculateDensityAltitudeM,
  calculateStationPressureHpa,
  createAirProfile,
} from "./atmosphere";

it.each([
  [0, 1.204],
  [100, 1.193],
])(
  "gives air at 20 °C, 1013 hPa and %d%% humidity a density of %d",
  (humidityPercent, expected) => {
    expect(
      calculateAirDensityKgPerM3({ temperatureC: 20, stationPressureHpa: 1013, humidityPercent }),
    ).toBeCloseTo(expected, 3);
  },
);

it("gives the ICAO pressure of 845.6 hPa at 1500 m", () => {
  expect(calculateStationPressureHpa(1500)).toBeCloseTo(845.6, 1);
});

it("gives the ICAO density and speed of sound 1000 m above the muzzle", () => {
  expect(createAirProfile(STANDARD_ATMOSPHERE)(1000)).toEqual({
    densityKgPerM3: expect.closeTo(1.1116, 3),
    speedOfSoundMps: expect.closeTo(336.4, 1),
  });
});

it("gives the ICAO air of 2000 m a density altitude of 2000 m", () => {
  expect(
    calculateDensityAltitudeM({ temperatureC: 2, stationPressureHpa: 794.95, humidityPercent: 0 }),
  ).toBeCloseTo(2000, 0);
});
