import { isCorrectionIncluded, type SolverSetup } from "../../../analytics";
import type { TrajectoryRow } from "../../../ballistics";
import { i18n } from "../../../i18n";
import {
  convertValue,
  type CorrectionUnit,
  formatDirectedCorrection,
  formatQuantity,
} from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import type { Rifle } from "../../../validation";
import { describeActiveOffsets } from "./describeOffsets";
import { formatVelocityInUse } from "./formatVelocityInUse";
import { listLateralCorrections, WIND_COLUMN_SPEEDS } from "./rangeCardWind";

/** The jump is about one click, so one decimal place would hide most of it. */
const JUMP_FRACTION_DIGITS = 2;

/** The jump is the same angle at every distance, so any row gives it. */
const describeJump = (
  { crosswindJumpMm, distanceM }: TrajectoryRow,
  { clickValue }: Rifle,
  windUnit: DisplayUnits["wind"],
): string => {
  const [, speed] = WIND_COLUMN_SPEEDS[windUnit];
  const jumpMm = crosswindJumpMm * convertValue(speed, windUnit, "m/s");
  const [fromLeft, fromRight] = [jumpMm, -jumpMm].map((offsetMm) =>
    formatDirectedCorrection(
      { offsetMm, distanceM, clickValue },
      "elevation",
      clickValue.unit,
      JUMP_FRACTION_DIGITS,
    ),
  );
  return i18n.t("solver.rangeCard.notes.jump", {
    speed: formatQuantity({ text: String(speed), unit: windUnit }),
    fromLeft,
    fromRight,
    unit: clickValue.unit,
  });
};

/** Says what each column holds. `unitCrosswindRow` is any row of the card, if it has one. */
export const listRangeCardNotes = (
  { profile, input, trajectoryInput }: SolverSetup,
  unitCrosswindRow: TrajectoryRow | undefined,
  { correctionUnit, units }: { correctionUnit: CorrectionUnit; units: DisplayUnits },
): string[] => {
  const { coriolis, powder } = trajectoryInput;
  const lateralCorrections = listLateralCorrections(trajectoryInput);

  return [
    describeActiveOffsets(profile.load),
    i18n.t(`solver.rangeCard.notes.${coriolis ? "dropWithCoriolis" : "drop"}`),
    i18n.t(`solver.rangeCard.notes.${lateralCorrections.length > 0 ? "windage" : "drift"}`, {
      unit: i18n.t(`solver.correctionUnits.${correctionUnit}`),
      corrections: lateralCorrections.join(", "),
    }),
    unitCrosswindRow &&
      isCorrectionIncluded(trajectoryInput, "crosswindJump") &&
      describeJump(unitCrosswindRow, profile.rifle, units.wind),
    coriolis && i18n.t("solver.rangeCard.notes.coriolis", coriolis),
    powder &&
      i18n.t("solver.rangeCard.notes.velocity", {
        velocity: formatVelocityInUse(trajectoryInput, units.velocity),
        temperature: formatQuantity(input.temperature),
      }),
  ].filter((note) => typeof note === "string");
};
