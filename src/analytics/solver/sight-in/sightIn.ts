import { solveTrajectory } from "../../../ballistics";
import {
  calculateAngularSize,
  convertQuantity,
  type Correction,
  CORRECTION_AXES,
  type CorrectionAxis,
  countCorrectionClicks,
  formatTargetLength,
  formatTrimmedDecimal,
} from "../../../units";
import {
  createTrajectoryInput,
  type Impact,
  type NamedOffset,
  type SightInPlan,
  type ZeroSetting,
} from "../../../validation";
import type { SolverSetup } from "..";
import type { SightInGroup } from "./readSightInGroup";

/** Where a level shot without wind lands in the solver's air. `undefined` if it is out of reach. */
const predictImpact = (
  { profile, input, trajectoryInput }: SolverSetup,
  { zero, offsets }: { zero: ZeroSetting; offsets: NamedOffset[] | undefined },
  distanceM: number,
): Impact | undefined => {
  const result = solveTrajectory(
    {
      ...trajectoryInput,
      ...createTrajectoryInput({ ...profile, load: { ...profile.load, offsets }, zero }, input),
      shotAngleDeg: 0,
      windSpeedMps: 0,
    },
    [distanceM],
  );
  const row = result.status === "solved" ? result.rows.at(0) : undefined;
  return row && { x: row.totalDriftMm, y: row.totalPathMm };
};

/** The zero of `plan` in the solver's air, which the rifle has once the clicks are dialled. */
export const createIntendedZero = (
  { input: { temperature, pressure, humidity } }: SolverSetup,
  plan: SightInPlan,
): ZeroSetting => ({
  distance: plan.zeroDistance,
  height: plan.zeroHeight,
  temperature,
  pressure,
  humidity,
});

/** Where the group should land at `plan.distance`, with the load's active offsets. */
export const findExpectedImpact = (setup: SolverSetup, plan: SightInPlan): Impact | undefined =>
  predictImpact(
    setup,
    { zero: createIntendedZero(setup, plan), offsets: setup.profile.load.offsets },
    convertQuantity(plan.distance, "m"),
  );

export type SightInCorrection = Correction & {
  /** Positive is up or right. */
  clickCount: number;
  /** Whether there are clicks that the scatter of the shots alone could explain. */
  isWithinScatter: boolean;
};

export type SightInCorrections = Record<CorrectionAxis, SightInCorrection>;

/** What moves the centre of `group` onto `expectedImpact`. */
export const calculateSightInCorrections = (
  { centre, marginMm = 0 }: SightInGroup,
  expectedImpact: Impact,
  { distanceM, clickValue }: Omit<Correction, "offsetMm">,
): SightInCorrections => {
  const createCorrection = (offsetMm: number): SightInCorrection => {
    const clickCount = countCorrectionClicks({ offsetMm, distanceM, clickValue });
    const isWithinScatter = clickCount !== 0 && Math.abs(offsetMm) <= marginMm;
    return { offsetMm, distanceM, clickValue, clickCount, isWithinScatter };
  };

  return {
    elevation: createCorrection(expectedImpact.y - centre.y),
    windage: createCorrection(expectedImpact.x - centre.x),
  };
};

/** The axes with clicks that the scatter does not explain. */
export const listAxesToDial = (corrections: SightInCorrections): CorrectionAxis[] =>
  CORRECTION_AXES.filter(
    (axis) => corrections[axis].clickCount !== 0 && !corrections[axis].isWithinScatter,
  );

/** The zero that the rifle has without `corrections`, whose angles it misses `intendedZero` by. */
export const createUndialledZero = (
  intendedZero: ZeroSetting,
  { elevation, windage }: SightInCorrections,
): ZeroSetting => {
  const { distance, height } = intendedZero;
  const calculateMissMm = ({ offsetMm, distanceM }: Correction): number =>
    (-offsetMm / distanceM) * convertQuantity(distance, "m");
  const createLength = (lengthMm: number): typeof height => ({
    text: String(Number(formatTargetLength(lengthMm, height.unit))),
    unit: height.unit,
  });

  return {
    ...intendedZero,
    height: createLength(convertQuantity(height, "mm") + calculateMissMm(elevation)),
    lateralOffset: createLength(calculateMissMm(windage)),
    intendedHeight: height,
  };
};

/**
 * The angles, in the scope's unit, from where the stored zero with the active ones of `otherOffsets`
 * hits at `distanceM` to `centre`. `undefined` if `distanceM` is out of reach.
 */
export const measureOffsetAngles = (
  setup: SolverSetup,
  otherOffsets: NamedOffset[],
  centre: Impact,
  distanceM: number,
): Pick<NamedOffset, "vertical" | "horizontal"> | undefined => {
  const { zero, rifle } = setup.profile;
  const impact = predictImpact(setup, { zero, offsets: otherOffsets }, distanceM);
  if (!impact) return undefined;

  const { unit } = rifle.clickValue;
  const createAngle = (sizeMm: number): NamedOffset["vertical"] => ({
    text: formatTrimmedDecimal(calculateAngularSize(sizeMm, distanceM, unit), 2),
    unit,
  });
  return {
    vertical: createAngle(centre.y - impact.y),
    horizontal: createAngle(centre.x - impact.x),
  };
};
