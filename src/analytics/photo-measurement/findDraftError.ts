import {
  impactSchema,
  KNOWN_LENGTH_RULE,
  parseQuantityField,
  scalePointsSchema,
  sheetCornersSchema,
} from "../../validation";
import { listScalePoints, TYPED_LENGTH_NAMES } from "./draftScale";
import { measureDraftGroup } from "./measureDraft";
import { countScalePoints, listLayerMarks } from "./photoMarks";
import type { MeasurementDraft, MeasurementSetup, MeasurementStep } from "./types";

/** `step` and `groupIndex` say where it is corrected. Without `groupIndex`, any group will do. */
export type DraftError = {
  reason:
    | "missingScalePoint"
    | "shortScale"
    | "missingCorner"
    | "invalidCorners"
    | "invalidLength"
    | "missingAimPoint"
    | "tooFewHoles"
    | "impactOutOfRange"
    | "noHoles";
  step: MeasurementStep;
  groupIndex?: number;
};

const SCALE_POINT_RULES = {
  twoPoints: { schema: scalePointsSchema, missing: "missingScalePoint", invalid: "shortScale" },
  sheet: { schema: sheetCornersSchema, missing: "missingCorner", invalid: "invalidCorners" },
} as const;

export const findScaleError = (draft: MeasurementDraft): DraftError | undefined => {
  const { scaleMethod, typedLengths } = draft;
  const points = listScalePoints(draft);
  const rule = SCALE_POINT_RULES[scaleMethod === "twoPoints" ? "twoPoints" : "sheet"];
  if (points.length < countScalePoints(scaleMethod)) return { reason: rule.missing, step: "scale" };
  if (!rule.schema.safeParse(points).success) return { reason: rule.invalid, step: "scale" };

  const hasInvalidLength = TYPED_LENGTH_NAMES[scaleMethod].some(
    (name) => parseQuantityField(typedLengths[name], KNOWN_LENGTH_RULE).error,
  );
  return hasInvalidLength ? { reason: "invalidLength", step: "scale" } : undefined;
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
    findScaleError(draft) ??
    (isEmpty
      ? { reason: "noHoles", step: "holes" }
      : setup.groups.map((_group, index) => findGroupError(setup, draft, index)).find(Boolean))
  );
};
