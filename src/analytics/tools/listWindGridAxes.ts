import { range, sort } from "d3-array";

import { MAXIMUM_DISTANCE_M } from "../../ballistics";
import { convertValue, formatTrimmedDecimal, type Quantity } from "../../units";
import type { DistanceUnit } from "../../units/unitSystem";
import type { ProjectileType, WindSpeed, WindSpeedRange } from "../../validation";

const COLUMN_COUNT = 5;
const STEP_COUNT = 10;
const PELLET_STEP = 10;
const SHORTER_BULLET_STEPS = [25, 50, 100, 150];
const LONGEST_BULLET_STEP = MAXIMUM_DISTANCE_M / STEP_COUNT;

/** Evenly spaced, ascending and distinct. Each is rounded, so a column is solved as labelled. */
export const listWindGridSpeeds = ({ start, end, unit }: WindSpeedRange): WindSpeed[] => {
  const step = (Number(end) - Number(start)) / (COLUMN_COUNT - 1);
  const texts = range(COLUMN_COUNT).map((index) =>
    formatTrimmedDecimal(Number(start) + index * step, 1),
  );
  return sort(new Set(texts), (text) => Number(text)).map((text) => ({ text, unit }));
};

/** The shortest step whose grid covers the flight above Mach 1.2. */
const selectBulletStep = (unit: DistanceUnit, transonicDistanceM: number = Infinity): number =>
  SHORTER_BULLET_STEPS.find(
    (step) => convertValue(step * STEP_COUNT, unit, "m") >= transonicDistanceM,
  ) ?? LONGEST_BULLET_STEP;

/** Ten round distances in the unit of `target`, and `target` itself if it is within them. */
export const listWindGridDistances = (
  projectile: ProjectileType,
  transonicDistanceM: number | undefined,
  target: Quantity<DistanceUnit>,
): Quantity<DistanceUnit>[] => {
  const { unit } = target;
  const step = projectile === "pellet" ? PELLET_STEP : selectBulletStep(unit, transonicDistanceM);
  const roundDistances = range(1, STEP_COUNT + 1).map((index) => index * step);

  return sort(new Set([...roundDistances, Number(target.text)]))
    .filter((distance) => distance <= step * STEP_COUNT)
    .map((distance) => ({ text: String(distance), unit }));
};
