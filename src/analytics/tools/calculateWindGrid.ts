import { transpose } from "d3-array";

import { integrateFlight, type TrajectoryInput } from "../../ballistics";
import { convertQuantity, type Correction, type Quantity } from "../../units";
import type { DistanceUnit } from "../../units/unitSystem";
import type { Rifle, WindSpeed } from "../../validation";
import { calculateCorrections, type SightCorrections } from "../solver";

export type WindGridCell = {
  distance: Quantity<DistanceUnit>;
  windSpeed: WindSpeed;
  /** The solver's correction. Positive is right. */
  windage: Correction;
  /** The impact's offset from the aim point, which is the opposite of `windage`. */
  drift: Correction;
  /** The impact's height above the aim point, with the elevation dialled for still air. */
  heightMm: number;
};

type WindGridInput = {
  trajectoryInput: TrajectoryInput;
  boreAngleRad: number;
  rifle: Rifle;
  /** In ascending order. */
  distances: readonly Quantity<DistanceUnit>[];
  windSpeeds: readonly WindSpeed[];
  windDirectionDeg: number;
};

/**
 * One row per distance that every flight reaches, with one cell per wind speed. Each speed needs
 * its own flight, because its head or tail component changes the time of flight.
 */
export const calculateWindGrid = ({
  trajectoryInput,
  boreAngleRad,
  rifle,
  distances,
  windSpeeds,
  windDirectionDeg,
}: WindGridInput): WindGridCell[][] => {
  const distancesM = distances.map((distance) => convertQuantity(distance, "m"));
  const listCorrections = (windSpeedMps: number): SightCorrections[] =>
    integrateFlight(
      { ...trajectoryInput, windSpeedMps, windDirectionDeg },
      boreAngleRad,
      distancesM,
    ).map((row) => calculateCorrections(row, rifle));

  const stillAirCorrections = listCorrections(0);
  const columns = windSpeeds.map((windSpeed) =>
    listCorrections(convertQuantity(windSpeed, "m/s"))
      .slice(0, stillAirCorrections.length)
      .map(({ elevation, windage }, index) => ({
        distance: distances[index],
        windSpeed,
        windage,
        drift: { ...windage, offsetMm: -windage.offsetMm },
        heightMm: stillAirCorrections[index].elevation.offsetMm - elevation.offsetMm,
      })),
  );
  return transpose(columns);
};
