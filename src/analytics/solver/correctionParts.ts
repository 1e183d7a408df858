import { integrateFlight, type TrajectoryInput, type TrajectoryRow } from "../../ballistics";
import type { CorrectionAxis } from "../../units";
import {
  type CorrectionSettings,
  createCorrectionInput,
  type OptionalCorrection,
} from "../../validation";
import { isCorrectionIncluded } from "./isCorrectionIncluded";

type PartName = "drop" | "wind" | "lateralZero" | "offset" | OptionalCorrection;

export type CorrectionPart = {
  name: PartName;
  axis: CorrectionAxis;
  /** The sight correction, positive up or right. */
  offsetMm: number;
  isIncluded: boolean;
};

type PartField<Name extends PartName> = {
  name: Name;
  axis: CorrectionAxis;
  field: keyof TrajectoryRow;
};

const FLIGHT_PART_FIELDS: PartField<"drop" | "wind" | OptionalCorrection>[] = [
  { name: "drop", axis: "elevation", field: "pathMm" },
  { name: "crosswindJump", axis: "elevation", field: "crosswindJumpMm" },
  { name: "coriolis", axis: "elevation", field: "coriolisVerticalMm" },
  { name: "wind", axis: "windage", field: "windDriftMm" },
  { name: "spinDrift", axis: "windage", field: "netSpinDriftMm" },
  { name: "coriolis", axis: "windage", field: "coriolisHorizontalMm" },
];

/** Listed only for a load that has them. */
const OFFSET_PART_FIELDS: PartField<"lateralZero" | "offset">[] = [
  { name: "offset", axis: "elevation", field: "offsetVerticalMm" },
  { name: "lateralZero", axis: "windage", field: "zeroLateralMm" },
  { name: "offset", axis: "windage", field: "offsetHorizontalMm" },
];

/** Every part that has its inputs, disabled ones too; none if `distanceM` is out of reach. */
export const listCorrectionParts = (
  input: TrajectoryInput,
  boreAngleRad: number,
  distanceM: number,
  settings: CorrectionSettings,
): CorrectionPart[] => {
  const allEnabledInput = {
    ...input,
    ...createCorrectionInput({ ...settings, spinDrift: true, crosswindJump: true, coriolis: true }),
  };
  const row = integrateFlight(allEnabledInput, boreAngleRad, [distanceM]).at(0);
  if (!row) return [];

  const flightParts = FLIGHT_PART_FIELDS.flatMap(({ name, axis, field }) => {
    const isMandatory = name === "drop" || name === "wind";
    if (!isMandatory && !isCorrectionIncluded(allEnabledInput, name)) return [];
    return {
      name,
      axis,
      offsetMm: -row[field],
      isIncluded: isMandatory || isCorrectionIncluded(input, name),
    };
  });
  const offsetParts = OFFSET_PART_FIELDS.filter(({ field }) => row[field] !== 0).map(
    ({ name, axis, field }) => ({ name, axis, offsetMm: -row[field], isIncluded: true }),
  );
  return [...flightParts, ...offsetParts];
};
