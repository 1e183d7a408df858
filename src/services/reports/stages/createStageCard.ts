import {
  calculateHoldover,
  type TargetSolution,
  type WindBracket,
} from "../../../analytics/solver/stages";
import { i18n } from "../../../i18n";
import {
  convertQuantity,
  type Correction,
  formatQuantity,
  formatScopeAngle,
  formatTrimmedDecimal,
  formatTurretTurns,
  joinSummary,
} from "../../../units";
import type { Rifle, StageTarget } from "../../../validation";
import type { ColumnHeading } from "../elements";
import { createAxisFormat, formatDirectedAngle } from "./createAxisFormat";
import { describeTarget } from "./describeTarget";

type ElevationCell = { elevation: string; elevationNote?: string };

export type StageCardRow = {
  number: number;
  distance: string;
  description: string;
  /** Absent for a target out of reach. */
  figures?: ElevationCell & { windages: string[]; lead?: string };
};

export type StageCard = {
  headings: { distance: ColumnHeading; elevation: ColumnHeading; windages: ColumnHeading[] };
  rows: StageCardRow[];
};

type StageCardSource = {
  rifle: Rifle;
  targets: readonly StageTarget[];
  /** The result of `solveStage` for `targets` and `windBracket`. */
  solutions: readonly (TargetSolution | undefined)[];
  windBracket: WindBracket;
  /** The target that is dialled while the others are held. Without it, each is dialled. */
  dialledIndex?: number;
};

const formatHoldover = (holdover: Correction): ElevationCell => {
  const { magnitudeText, sign } = formatScopeAngle(holdover);
  if (sign === 0) {
    return { elevation: magnitudeText, elevationNote: i18n.t("solver.stages.card.holds.centre") };
  }
  return {
    elevation: `${sign > 0 ? "+" : "−"}${magnitudeText}`,
    elevationNote: i18n.t(`solver.stages.card.holds.${sign > 0 ? "over" : "under"}`),
  };
};

/** The texts of a stage's table, for the screen and the arm card. */
export const createStageCard = ({
  rifle,
  targets,
  solutions,
  windBracket,
  dialledIndex,
}: StageCardSource): StageCard => {
  const distanceUnit = targets[0].distance.unit;
  const dialledSolution = dialledIndex === undefined ? undefined : solutions[dialledIndex];
  const elevationFormat = createAxisFormat(
    "elevation",
    solutions.flatMap((solution) => solution?.elevation ?? []),
  );
  const windageFormat = createAxisFormat(
    "windage",
    solutions.flatMap((solution) => solution?.windages ?? []),
  );

  const formatElevation = (solution: TargetSolution): ElevationCell => {
    const { elevation } = solution;
    const turns = formatTurretTurns(elevation, rifle.travelPerTurn);
    if (!dialledSolution) {
      return { elevation: elevationFormat.formatCell(elevation), elevationNote: turns };
    }
    if (solution !== dialledSolution) {
      return formatHoldover(calculateHoldover(elevation, dialledSolution.elevation));
    }
    return {
      elevation: formatDirectedAngle(elevation, "elevation"),
      elevationNote: joinSummary([i18n.t("solver.stages.card.holds.dialled"), turns]),
    };
  };

  const formatFigures = (solution: TargetSolution): StageCardRow["figures"] => ({
    ...formatElevation(solution),
    windages: solution.windages.map(windageFormat.formatCell),
    lead:
      solution.lead &&
      i18n.t("solver.stages.card.lead", { angle: formatScopeAngle(solution.lead).magnitudeText }),
  });

  return {
    headings: {
      distance: { title: i18n.t("solver.stages.card.target"), unit: distanceUnit },
      elevation: {
        title: dialledSolution
          ? i18n.t("solver.stages.card.headings.holdover")
          : elevationFormat.title,
        unit: rifle.clickValue.unit,
      },
      windages: windBracket.map((speed) => ({
        title: windageFormat.title,
        unit: formatQuantity(speed),
      })),
    },
    rows: solutions.map((solution, index) => ({
      number: index + 1,
      distance: formatTrimmedDecimal(convertQuantity(targets[index].distance, distanceUnit), 1),
      description: describeTarget(targets[index]),
      figures: solution && formatFigures(solution),
    })),
  };
};
