import { integrateFlight, type TrajectoryInput, type TrajectoryRow } from "../../ballistics";
import type { CorrectionAxis } from "../../units";
import {
  type CorrectionSettings,
  createCorrectionInput,
  type OptionalCorrection,
} from "../../validation";
import { isCorrectionIncluded } from "./isCorrectionIncluded";

type PartName = "drop" | "wind" | OptionalCorrection;

export type CorrectionPart = {
  name: PartName;
  axis: CorrectionAxis;
  /** The sight correction, positive up or right. `undefined` if the part lacks an input. */
  offsetMm: number | undefined;
  isIncluded: boolean;
};

const PART_FIELDS: { name: PartName; axis: CorrectionAxis; field: keyof TrajectoryRow }[] = [
  { name: "drop", axis: "elevation", field: "pathMm" },
  { name: "crosswindJump", axis: "elevation", field: "crosswindJumpMm" },
  { name: "coriolis", axis: "elevation", field: "coriolisVerticalMm" },
  { name: "wind", axis: "windage", field: "windDriftMm" },
  { name: "spinDrift", axis: "windage", field: "netSpinDriftMm" },
  { name: "coriolis", axis: "windage", field: "coriolisHorizontalMm" },
];

/** Every part of the correction, disabled ones too; none if `distanceM` is out of reach. */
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

  return PART_FIELDS.map(({ name, axis, field }) => {
    const isMandatory = name === "drop" || name === "wind";
    const isAvailable = isMandatory || isCorrectionIncluded(allEnabledInput, name);
    return {
      name,
      axis,
      offsetMm: isAvailable ? -row[field] : undefined,
      isIncluded: isMandatory || isCorrectionIncluded(input, name),
    };
  });
};
