import { max } from "d3-array";

import type { WindGridCell } from "../../../analytics";
import { i18n } from "../../../i18n";
import {
  type CorrectionUnit,
  formatCorrection,
  formatDirectedCorrection,
  formatQuantity,
  getCorrectionDirection,
} from "../../../units";
import { getDriftDirection } from "./getDriftDirection";

export type FormattedCell = {
  cell: WindGridCell;
  text: string;
  accessibilityLabel: string;
  /** The drift as a fraction of the largest in the grid. */
  intensity: number;
};

type FormattedWindGrid = {
  rows: FormattedCell[][];
  /** Whether spin drift or Coriolis outweighs the wind anywhere. Each text then has the side to hold. */
  hasDirectedTexts: boolean;
};

const calculateMagnitude = ({ drift }: WindGridCell, unit: CorrectionUnit): number =>
  Math.abs(drift.offsetMm) / (unit === "cm" || unit === "in" ? 1 : drift.distanceM);

export const formatWindGrid = (
  rows: readonly WindGridCell[][],
  windDirectionDeg: number,
  unit: CorrectionUnit,
): FormattedWindGrid => {
  const cells = rows.flat();
  const windSide = getDriftDirection(windDirectionDeg);
  const hasDirectedTexts = cells.some(
    ({ drift }) =>
      getCorrectionDirection("windage", drift.offsetMm) !== windSide &&
      formatCorrection(drift, unit).sign !== 0,
  );
  const maximumMagnitude = max(cells, (cell) => calculateMagnitude(cell, unit));
  const unitLabel = i18n.t(`solver.correctionUnits.${unit}`);
  const unitLabelsBySign = {
    [-1]: i18n.t("tools.wind.cellUnits.left", { unit: unitLabel }),
    0: unitLabel,
    1: i18n.t("tools.wind.cellUnits.right", { unit: unitLabel }),
  };

  const formatCell = (cell: WindGridCell): FormattedCell => {
    const { magnitudeText, sign } = formatCorrection(cell.drift, unit);
    const position = `${formatQuantity(cell.distance)}, ${formatQuantity(cell.windSpeed)}`;
    return {
      cell,
      text: hasDirectedTexts
        ? formatDirectedCorrection(cell.windage, "windage", unit)
        : magnitudeText,
      accessibilityLabel: `${position}: ${magnitudeText} ${unitLabelsBySign[sign]}`,
      intensity: maximumMagnitude ? calculateMagnitude(cell, unit) / maximumMagnitude : 0,
    };
  };

  return { rows: rows.map((row) => row.map(formatCell)), hasDirectedTexts };
};
