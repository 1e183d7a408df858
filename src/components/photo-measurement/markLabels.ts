import type { MarkKey, MeasurementSetup } from "../../analytics";
import { i18n } from "../../i18n";

const SCALE_POINT_LABELS = ["A", "B", "C", "D"];

/** A letter for a scale point, "Aim" for an aim point, and the label of its shot for a hole. */
export const getMarkLabel = (
  setup: MeasurementSetup,
  { step, groupIndex, index }: MarkKey,
): string => {
  if (step === "holes") return setup.groups[groupIndex].shots[index].label;
  if (step === "aim") return i18n.t("photoMeasurement.steps.aim");
  return SCALE_POINT_LABELS[index];
};

export const isFlyerMark = (
  setup: MeasurementSetup,
  { step, groupIndex, index }: MarkKey,
): boolean => step === "holes" && setup.groups[groupIndex].shots[index].isFlyer;
