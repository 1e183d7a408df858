import { scaleLinear } from "d3-scale";

import type { DragModel } from "../../ballistics";
import { i18n } from "../../i18n";
import {
  convertQuantity,
  formatQuantity,
  formatTrimmedDecimal,
  type Quantity,
  roundDecimal,
} from "../../units";
import type { VelocityUnit } from "../../units/unitSystem";
import type { PlausibilityQuestion } from "./plausibility";

/** Open sights stand higher than `maximum`. Below `minimum`, inches are no more plausible. */
const QUESTIONED_SIGHT_HEIGHT_MM = { minimum: 0.4, maximum: 10 };

/** A scope is more often 3.6 cm above the bore than 3.6 in. */
const MAXIMUM_SIGHT_HEIGHT_IN = 3.5;

export const findSightHeightQuestion = (
  sightHeight: Quantity,
): PlausibilityQuestion | undefined => {
  const heightMm = roundDecimal(convertQuantity(sightHeight, "mm"), 2);
  const { minimum, maximum } = QUESTIONED_SIGHT_HEIGHT_MM;
  if (heightMm < minimum || heightMm >= maximum) return undefined;

  const isInches = heightMm <= MAXIMUM_SIGHT_HEIGHT_IN;
  const height = formatQuantity(sightHeight);
  return {
    message: i18n.t("rifles.questions.sightHeight", { height }),
    enteredValue: sightHeight,
    likelyValue: isInches
      ? { text: String(heightMm), unit: "in" }
      : { text: formatTrimmedDecimal(heightMm * 10, 1), unit: "mm" },
    fingerprint: height,
  };
};

/** The limit in fps is the higher one, so that no likely value is questioned in turn. */
const MAXIMUM_PELLET_VELOCITY = { "m/s": 400, fps: 1500 };

export type VelocityCheckInput = { isPellet: boolean; muzzleVelocity: Quantity<VelocityUnit> };

export const findVelocityQuestion = ({
  isPellet,
  muzzleVelocity,
}: VelocityCheckInput): PlausibilityQuestion | undefined => {
  const { text, unit } = muzzleVelocity;
  if (!isPellet || Number(text) <= MAXIMUM_PELLET_VELOCITY[unit]) return undefined;

  const velocity = formatQuantity(muzzleVelocity);
  return {
    message: i18n.t("rifles.questions.pelletVelocity", { velocity }),
    enteredValue: muzzleVelocity,
    likelyValue: {
      text: formatTrimmedDecimal(convertQuantity(muzzleVelocity, "m/s"), unit === "fps" ? 0 : 1),
      unit: "fps",
    },
    fingerprint: velocity,
  };
};

/** The lightest bullet in the projectile library, for the .17 HMR, has 15.5 gr. */
const MINIMUM_BULLET_WEIGHT_GR = 15;

export type WeightCheckInput = VelocityCheckInput & { weight: Quantity };

/** A light, slow "bullet" is more likely a pellet of that weight. */
export const findWeightQuestion = ({
  isPellet,
  muzzleVelocity,
  weight,
}: WeightCheckInput): PlausibilityQuestion | undefined => {
  const weightGr = convertQuantity(weight, "gr");
  const isSlow = convertQuantity(muzzleVelocity, "m/s") <= MAXIMUM_PELLET_VELOCITY["m/s"];
  if (isPellet || isSlow || weightGr >= MINIMUM_BULLET_WEIGHT_GR) return undefined;

  return {
    message: i18n.t("rifles.questions.weight", { weight: formatQuantity(weight) }),
    enteredValue: weight,
    likelyValue: { text: formatTrimmedDecimal(weightGr, 2), unit: "g" },
    fingerprint: formatQuantity(weight),
  };
};

const GRAINS_PER_POUND = 7000;

/** The lowest in the projectile library is 0.79. */
const MINIMUM_G7_FORM_FACTOR = 0.75;

/** The highest G7 BC in the projectile library, by weight in grains. */
const interpolateHighestG7Bc = (weightGr: number): number =>
  scaleLinear(
    [20, 41, 55, 75, 90, 120, 153.5, 190, 250, 407, 1002],
    [0.085, 0.134, 0.182, 0.235, 0.295, 0.34, 0.356, 0.422, 0.442, 0.523, 0.601],
  ).clamp(true)(weightGr);

const HIGHEST_G7_BC_MARGIN = 1.15;

const calculateMaximumG7Bc = (weight: Quantity, diameter: Quantity | undefined): number => {
  const weightGr = convertQuantity(weight, "gr");
  if (!diameter) return interpolateHighestG7Bc(weightGr) * HIGHEST_G7_BC_MARGIN;

  const sectionalDensity = weightGr / GRAINS_PER_POUND / convertQuantity(diameter, "in") ** 2;
  return sectionalDensity / MINIMUM_G7_FORM_FACTOR;
};

export type DragCheckInput = {
  bc: string;
  dragModel: DragModel;
  weight: Quantity;
  diameter?: Quantity;
};

export const findDragModelQuestion = ({
  bc,
  dragModel,
  weight,
  diameter,
}: DragCheckInput): PlausibilityQuestion | undefined => {
  if (dragModel !== "G7" || Number(bc) <= calculateMaximumG7Bc(weight, diameter)) return undefined;

  const size = [weight, diameter]
    .flatMap((value) => (value ? formatQuantity(value) : []))
    .join(", ");
  return {
    message: i18n.t("rifles.questions.dragModel", { size, bc }),
    enteredValue: "G7",
    likelyValue: "G1",
    fingerprint: `${bc}, ${size}`,
  };
};
