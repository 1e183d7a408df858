import type { MarkKey, MeasurementSetup } from "../../analytics";
import { i18n } from "../../i18n";

/** "A" or "B" for a scale point, "Aim" for an aim point, and the label of its shot for a hole. */
export const getMarkLabel = (
  setup: MeasurementSetup,
  { step, groupIndex, index }: MarkKey,
): string => {
  if (step === "holes") return setup.groups[groupIndex].shots[index].label;
  if (step === "aim") return i18n.t("photoMeasurement.steps.aim");
  return i18n.t(`photoMeasurement.canvas.${index === 0 ? "scaleStart" : "scaleEnd"}`);
};

export const isFlyerMark = (
  setup: MeasurementSetup,
  { step, groupIndex, index }: MarkKey,
): boolean => step === "holes" && setup.groups[groupIndex].shots[index].isFlyer;
