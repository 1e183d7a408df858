import { sort } from "d3-array";

import { listDistances, MAXIMUM_DISTANCE_M } from "../../ballistics";
import { convertValue } from "../../units";
import type { DistanceUnit } from "../../units/unitSystem";
import type { ProjectileType, TableRange } from "../../validation";

const PELLET_RANGE: TableRange = { step: 5, maximum: 60 };
const SHORTER_BULLET_RANGES: TableRange[] = [
  { step: 10, maximum: 200 },
  { step: 25, maximum: 300 },
  { step: 50, maximum: 600 },
  { step: 100, maximum: 1000 },
  { step: 100, maximum: 1500 },
];
const LONGEST_BULLET_RANGE: TableRange = { step: 100, maximum: MAXIMUM_DISTANCE_M };

/** For a bullet, the shortest round range in `unit` that covers its flight above Mach 1.2. */
export const selectDefaultTableRange = (
  projectile: ProjectileType,
  unit: DistanceUnit,
  transonicDistanceM: number = Infinity,
): TableRange =>
  projectile === "pellet"
    ? PELLET_RANGE
    : (SHORTER_BULLET_RANGES.find(
        ({ maximum }) => convertValue(maximum, unit, "m") >= transonicDistanceM,
      ) ?? LONGEST_BULLET_RANGE);

/** The multiples of `step` from 0, `maximum` itself and `extraDistances`, ascending and distinct. */
export const listTableDistances = (
  { step, maximum }: TableRange,
  extraDistances: readonly number[] = [],
): number[] => sort(new Set([...listDistances(maximum, step), maximum, ...extraDistances]));
