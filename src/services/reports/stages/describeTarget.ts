import { i18n } from "../../../i18n";
import {
  type CorrectionAxis,
  formatQuantity,
  getCorrectionDirection,
  joinSummary,
  type Quantity,
} from "../../../units";
import type { StageTarget } from "../../../validation";

const describeAngle = (angle: Quantity<"°"> | undefined, axis: CorrectionAxis): string | false => {
  const angleDeg = Number(angle?.text ?? 0);
  return (
    angleDeg !== 0 &&
    i18n.t(`solver.stages.details.${getCorrectionDirection(axis, angleDeg)}`, {
      angle: formatQuantity({ text: String(Math.abs(angleDeg)), unit: "°" }),
    })
  );
};

/** "Square · 8° down · 25° right · moving 1.5 m/s", or "" for a target without details. */
export const describeTarget = ({
  name,
  shotAngle,
  bearing,
  crossingSpeed,
}: Omit<StageTarget, "distance">): string =>
  joinSummary([
    name,
    describeAngle(shotAngle, "elevation"),
    describeAngle(bearing, "windage"),
    crossingSpeed &&
      i18n.t("solver.stages.details.crossing", { speed: formatQuantity(crossingSpeed) }),
  ]);
