import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  calculateWindGrid,
  listWindGridDistances,
  listWindGridSpeeds,
  type WindGridCell,
} from "../../../analytics";
import { Notice } from "../../../components";
import { type SolverSetup, useFlightLimits } from "../../../hooks";
import { type CorrectionUnit, formatQuantity } from "../../../units";
import type { WindSpeedRange } from "../../../validation";
import { getDriftDirection } from "./getDriftDirection";
import { ImpactSheet } from "./ImpactSheet";
import { WindGrid } from "./WindGrid";

type Props = {
  setup: SolverSetup;
  range: WindSpeedRange;
  directionDeg: number;
  correctionUnit: CorrectionUnit;
};

type CellPosition = Pick<WindGridCell, "distance" | "windSpeed">;

const isSamePosition = (first: CellPosition, second: CellPosition): boolean =>
  (["distance", "windSpeed"] as const).every(
    (axis) =>
      first[axis].unit === second[axis].unit &&
      Number(first[axis].text) === Number(second[axis].text),
  );

/** The grid with its notes, and the sheet of the pressed cell. */
export const WindGridSection = ({
  setup,
  range,
  directionDeg,
  correctionUnit,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { profile, input, trajectoryInput, boreAngleRad } = setup;
  const { transonicDistanceM } = useFlightLimits(setup);
  const [selectedPosition = input, setSelectedPosition] = useState<CellPosition>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const distances = listWindGridDistances(
    profile.load.projectile,
    transonicDistanceM,
    input.distance,
  );
  const rows = useMemo(
    () =>
      calculateWindGrid({
        trajectoryInput,
        boreAngleRad,
        rifle: profile.rifle,
        distances,
        windSpeeds: listWindGridSpeeds(range),
        windDirectionDeg: directionDeg,
      }),
    [trajectoryInput, boreAngleRad, profile, distances, range, directionDeg],
  );
  const selectedCell = rows.flat().find((cell) => isSamePosition(cell, selectedPosition));
  const unreachedDistance = distances.at(rows.length);

  const openCell = (cell: WindGridCell) => {
    setSelectedPosition(cell);
    setIsSheetOpen(true);
  };

  return (
    <>
      {getDriftDirection(directionDeg) === "none" && (
        <Notice tone="wind" message={t("tools.wind.noDrift")} />
      )}
      {rows.length > 0 && (
        <WindGrid
          rows={rows}
          directionDeg={directionDeg}
          correctionUnit={correctionUnit}
          selectedCell={selectedCell}
          onCellPress={openCell}
        />
      )}
      {unreachedDistance && (
        <Notice
          message={t("tools.wind.outOfReach", { distance: formatQuantity(unreachedDistance) })}
        />
      )}
      {isSheetOpen && selectedCell && (
        <ImpactSheet
          cell={selectedCell}
          directionDeg={directionDeg}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
