import { formatTrimmedDecimal } from "../../../units";
import { isBlank, parseQuantity } from "../../fields";
import { BEARING_RULE } from "./rules";
import type { StageTargetForm } from "./stageForm";

type BearingField = StageTargetForm["bearing"];

const BLANK_BEARING: BearingField = { text: "", unit: "°" };

const parseBearingDeg = (bearing: BearingField): number | undefined => {
  if (isBlank(bearing.text)) return 0;
  const { status, value } = parseQuantity(bearing, BEARING_RULE);
  return status === "parsed" ? value : undefined;
};

/**
 * Makes `bearings` relative to the first of them, so that a change of the first target keeps the
 * angles between the targets. An invalid field after the first keeps its text.
 */
export const rebaseBearings = (bearings: readonly BearingField[]): BearingField[] => {
  const originDeg = parseBearingDeg(bearings[0]);

  return bearings.map((bearing, index) => {
    if (index === 0) return BLANK_BEARING;
    const bearingDeg = parseBearingDeg(bearing);
    if (!originDeg || bearingDeg === undefined) return bearing;

    const relativeDeg = ((bearingDeg - originDeg + 540) % 360) - 180;
    return relativeDeg === 0
      ? BLANK_BEARING
      : { text: formatTrimmedDecimal(relativeDeg, 2), unit: "°" };
  });
};
