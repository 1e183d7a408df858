import {
  findTruingScale,
  solveElevationMil,
  type TrajectoryInput,
  type TruingObservation,
  type TruingParameter,
  type TruingScaleResult,
} from "../../ballistics";
import { convertQuantity, formatDecimal } from "../../units";
import {
  createRoundedQuantity,
  listActiveBcBands,
  type Load,
  loadSchema,
  type Profile,
} from "../../validation";
import { setTruedBcs, setTruedVelocity } from "./loadTruing";

/** Rounds to at least three significant digits, with a leading zero only if `bcText` has one. */
const scaleBc = (bcText: string, scale: number): string => {
  const bc = Number(bcText) * scale;
  const scaledText = formatDecimal(bc, bc < 0.1 ? 4 : 3);
  return bcText.startsWith(".") ? scaledText.replace(/^0/, "") : scaledText;
};

/** Scales the muzzle velocity, or the BC in use: the BC, the pellet BC or every band. */
const scaleLoad = (load: Load, parameter: TruingParameter, scale: number): Load => {
  if (parameter === "velocity") {
    const { text, unit } = load.muzzleVelocity;
    return setTruedVelocity(load, createRoundedQuantity(Number(text) * scale, unit));
  }
  return setTruedBcs(
    load,
    listActiveBcBands(load).map((band) => scaleBc(band.bc, scale)),
  );
};

export type SolvedTruing = Extract<TruingScaleResult, { status: "solved" }> & { truedLoad: Load };
export type TruingResult =
  SolvedTruing | { status: "unchanged" } | Exclude<TruingScaleResult, { status: "solved" }>;

const listTruedNumbers = (load: Load): number[] =>
  [load.muzzleVelocity.text, ...listActiveBcBands(load).map((band) => band.bc)].map(Number);

/**
 * `input` is the trajectory input of `load` in the conditions of the observed shot. An observation
 * within half a click of the solution is the setting that the solver gives, and changes nothing.
 */
export const solveTruing = (
  { rifle, load }: Pick<Profile, "rifle" | "load">,
  input: TrajectoryInput,
  parameter: TruingParameter,
  observation: TruingObservation,
): TruingResult => {
  const result = findTruingScale(input, parameter, observation);
  if (result.status !== "solved") return result;

  const truedLoad = scaleLoad(load, parameter, result.scale);
  const solutionMil = solveElevationMil(input, observation.distanceM) ?? Infinity;
  const differenceMil = Math.abs(observation.elevationMil - solutionMil);
  const isUnchanged =
    differenceMil <= convertQuantity(rifle.clickValue, "MIL") / 2 ||
    listTruedNumbers(truedLoad).join() === listTruedNumbers(load).join();
  if (isUnchanged) return { status: "unchanged" };

  return loadSchema.safeParse(truedLoad).success
    ? { ...result, truedLoad }
    : { status: "implausible" };
};
