import {
  impactSchema,
  KNOWN_LENGTH_RULE,
  parseQuantityField,
  scalePointsSchema,
} from "../../validation";
import { measureDraftGroup } from "./measureDraft";
import { listLayerMarks, SCALE_LAYER } from "./photoMarks";
import type { MeasurementDraft, MeasurementSetup, MeasurementStep } from "./types";

/** `step` and `groupIndex` say where it is corrected. Without `groupIndex`, any group will do. */
export type DraftError = {
  reason:
    | "missingScalePoint"
    | "shortScale"
    | "invalidLength"
    | "missingAimPoint"
    | "tooFewHoles"
    | "impactOutOfRange"
    | "noHoles";
  step: MeasurementStep;
  groupIndex?: number;
};

export const findScaleError = (
  setup: MeasurementSetup,
  { marks, knownLength }: MeasurementDraft,
): DraftError | undefined => {
  const points = listLayerMarks(setup, marks, SCALE_LAYER).map(({ point }) => point);
  if (points.length < 2) return { reason: "missingScalePoint", step: "scale" };
  if (!scalePointsSchema.safeParse(points).success) return { reason: "shortScale", step: "scale" };
  if (parseQuantityField(knownLength, KNOWN_LENGTH_RULE).error) {
    return { reason: "invalidLength", step: "scale" };
  }
  return undefined;
};

const findGroupError = (
  setup: MeasurementSetup,
  draft: MeasurementDraft,
  groupIndex: number,
): DraftError | undefined => {
  const holeCount = listLayerMarks(setup, draft.marks, { step: "holes", groupIndex }).length;
  if (holeCount === 0) return undefined;

  const measurement = measureDraftGroup(setup, draft, groupIndex);
  if (!measurement) return { reason: "missingAimPoint", step: "aim", groupIndex };
  if (holeCount < setup.minimumHoleCount) {
    return { reason: "tooFewHoles", step: "holes", groupIndex };
  }
  if (measurement.impacts.some((impact) => impact && !impactSchema.safeParse(impact).success)) {
    return { reason: "impactOutOfRange", step: "scale", groupIndex };
  }
  return undefined;
};

/** The first reason why `draft` cannot be saved. */
export const findDraftError = (
  setup: MeasurementSetup,
  draft: MeasurementDraft,
): DraftError | undefined => {
  const isEmpty =
    draft.marks.every(({ step }) => step !== "holes") &&
    setup.groups.every(({ measurement }) => !measurement);

  return (
    findScaleError(setup, draft) ??
    (isEmpty
      ? { reason: "noHoles", step: "holes" }
      : setup.groups.map((_group, index) => findGroupError(setup, draft, index)).find(Boolean))
  );
};
