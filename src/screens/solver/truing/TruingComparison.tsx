import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SolvedTruing } from "../../../analytics";
import { solveElevationsMil, type TruingParameter } from "../../../ballistics";
import {
  Card,
  formatTruingValue,
  Notice,
  Readout,
  ReadoutRow,
  type TableColumn,
  TableHeader,
  TableRow,
} from "../../../components";
import type { SolverSetup } from "../../../hooks";
import { convertQuantity, convertValue, formatDecimal, formatTrimmedDecimal } from "../../../units";
import { createTrajectoryInput, type TruingDraft } from "../../../validation";
import { formatElevation } from "./formatElevation";

/** The rows of the table, as fractions of the observed distance. */
const DISTANCE_FRACTIONS = [0.5, 0.75, 1, 1.25];

const formatPercent = (fraction: number): string => `${formatDecimal(fraction * 100, 1)}%`;

type Props = {
  setup: SolverSetup;
  parameter: TruingParameter;
  result: SolvedTruing;
  /** The source of the table's units. */
  draft: TruingDraft;
  distanceM: number;
};

export const TruingComparison = ({
  setup,
  parameter,
  result,
  draft,
  distanceM,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { profile, input, trajectoryInput } = setup;
  const beforeText = formatTruingValue(profile.load, parameter, "\n");
  const afterText = formatTruingValue(result.truedLoad, parameter, "\n");

  const truedInput = {
    ...trajectoryInput,
    ...createTrajectoryInput({ ...profile, load: result.truedLoad }, input),
  };
  const distancesM = DISTANCE_FRACTIONS.map((fraction) => fraction * distanceM);
  const beforeElevationsMil = solveElevationsMil(trajectoryInput, distancesM);
  const afterElevationsMil = solveElevationsMil(truedInput, distancesM);

  const { unit } = draft.elevation;
  const columns: TableColumn[] = [
    { title: t("solver.range"), unit: draft.distance.unit },
    { title: t("solver.truing.before"), unit },
    { title: t("solver.truing.after"), unit, tone: "accent" },
  ];

  return (
    <>
      <Card tone="accent" className="gap-2">
        <ReadoutRow>
          <Readout label={t("solver.truing.before")} value={beforeText} />
          <Readout label={t("solver.truing.after")} value={afterText} tone="accent" />
          <Readout label={t("solver.truing.change")} value={formatPercent(result.scale - 1)} />
        </ReadoutRow>
        <Notice
          message={t("solver.truing.clickWorth", {
            percent: formatPercent(
              result.scalePerMil * convertQuantity(profile.rifle.clickValue, "MIL"),
            ),
            parameter: t(`solver.truing.inSentence.${parameter}`),
          })}
        />
      </Card>
      <View>
        <TableHeader columns={columns} />
        {distancesM.map((rowDistanceM, index) => (
          <TableRow
            key={index}
            columns={columns}
            highlight={rowDistanceM === distanceM ? "tint" : "none"}
            cells={[
              formatTrimmedDecimal(convertValue(rowDistanceM, "m", draft.distance.unit), 1),
              formatElevation(beforeElevationsMil.at(index), unit),
              formatElevation(afterElevationsMil.at(index), unit),
            ]}
          />
        ))}
      </View>
    </>
  );
};
