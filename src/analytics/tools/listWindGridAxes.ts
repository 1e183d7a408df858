import { range, sort } from "d3-array";

import { formatTrimmedDecimal, type Quantity } from "../../units";
import type { DistanceUnit } from "../../units/unitSystem";
import type { ProjectileType, WindSpeed, WindSpeedRange } from "../../validation";
import { listTableDistances, selectDefaultTableRange } from "../solver";

const COLUMN_COUNT = 5;
const MAXIMUM_STEP_COUNT = 15;

/** Evenly spaced, ascending and distinct. Each is rounded, so a column is solved as labelled. */
export const listWindGridSpeeds = ({ start, end, unit }: WindSpeedRange): WindSpeed[] => {
  const step = (Number(end) - Number(start)) / (COLUMN_COUNT - 1);
  const texts = range(COLUMN_COUNT).map((index) =>
    formatTrimmedDecimal(Number(start) + index * step, 1),
  );
  return sort(new Set(texts), (text) => Number(text)).map((text) => ({ text, unit }));
};

/** Round distances over the load's default table range, and the target distance, in its unit. */
export const listWindGridDistances = (
  projectile: ProjectileType,
  transonicDistanceM: number | undefined,
  { text, unit }: Quantity<DistanceUnit>,
): Quantity<DistanceUnit>[] => {
  const { step, maximum } = selectDefaultTableRange(projectile, unit, transonicDistanceM);
  const rowStep = maximum / step > MAXIMUM_STEP_COUNT ? 2 * step : step;

  return listTableDistances({ step: rowStep, maximum }, [Number(text)])
    .slice(1)
    .map((distance) => ({ text: String(distance), unit }));
};
