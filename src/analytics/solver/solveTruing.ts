import {
  findTruingScale,
  type TrajectoryInput,
  type TruingObservation,
  type TruingParameter,
  type TruingScaleResult,
} from "../../ballistics";
import { formatDecimal } from "../../units";
import { createRoundedQuantity, type Load, loadSchema, selectBcSource } from "../../validation";

/** A scaled value that rounds to the typed one keeps the typed digits. */
const selectText = (typedText: string, scaledText: string): string =>
  Number(scaledText) === Number(typedText) ? typedText : scaledText;

/** Rounds to at least three significant digits, with a leading zero only if `bcText` has one. */
const scaleBc = (bcText: string, scale: number): string => {
  const bc = Number(bcText) * scale;
  const scaledText = formatDecimal(bc, bc < 0.1 ? 4 : 3);
  return selectText(bcText, bcText.startsWith(".") ? scaledText.replace(/^0/, "") : scaledText);
};

/** Scales the muzzle velocity, or the BC in use: the BC, the pellet BC or every band. */
const scaleLoad = (load: Load, parameter: TruingParameter, scale: number): Load => {
  if (parameter === "velocity") {
    const { text, unit } = load.muzzleVelocity;
    const scaledText = createRoundedQuantity(Number(text) * scale, unit).text;
    return { ...load, muzzleVelocity: { text: selectText(text, scaledText), unit } };
  }

  const source = selectBcSource(load);
  if (source === "bcBands") {
    const bcBands = load.bcBands.map((band) => ({ ...band, bc: scaleBc(band.bc, scale) }));
    return { ...load, bcBands };
  }
  const bcText = load[source];
  return { ...load, [source]: bcText && scaleBc(bcText, scale) };
};

export type SolvedTruing = Extract<TruingScaleResult, { status: "solved" }> & { truedLoad: Load };
export type TruingResult = SolvedTruing | Exclude<TruingScaleResult, { status: "solved" }>;

/** `input` is the trajectory input of `load` in the conditions of the observed shot. */
export const solveTruing = (
  load: Load,
  input: TrajectoryInput,
  parameter: TruingParameter,
  observation: TruingObservation,
): TruingResult => {
  const result = findTruingScale(input, parameter, observation);
  if (result.status !== "solved") return result;

  const truedLoad = scaleLoad(load, parameter, result.scale);
  return loadSchema.safeParse(truedLoad).success
    ? { ...result, truedLoad }
    : { status: "implausible" };
};
