import type { DisplayUnits } from "../../units/unitSystem";
import { createFieldQuantity } from "../fields";
import {
  type AirConditions,
  createInitialAirFields,
  DISTANCE_RULE,
  estimateStationPressure,
  TEMPERATURE_RULE,
} from "../solver";
import type { BcBand, Load, ProjectileType } from "./load";
import type { LoadForm } from "./loadForm";
import { createRecipeForm } from "./recipeForm";
import {
  POWDER_SENSITIVITY_RULE,
  PROJECTILE_DIAMETER_RULE,
  PROJECTILE_LENGTH_RULE,
  PROJECTILE_WEIGHT_RULE,
  VELOCITY_RULE,
  ZERO_HEIGHT_RULE,
} from "./rules";
import { type Zero, ZERO_LATERAL_RULE } from "./zero";

/** In metres or yards, by the unit setting. */
export const DEFAULT_ZERO_DISTANCES: Record<ProjectileType, string> = {
  bullet: "100",
  pellet: "25",
};

/** A bullet has none, because G1 and G7 figures are both common and easily confused. */
export const DEFAULT_DRAG_MODELS: Record<ProjectileType, LoadForm["dragModel"]> = {
  bullet: "",
  pellet: "G1",
};

type LoadFormSource = {
  load?: Load;
  /** For a new load. */
  defaultProjectile?: ProjectileType;
  zero?: Zero;
  /** The air for a load without a zero. Defaults to the solver's initial air. */
  currentAir?: AirConditions;
  units: DisplayUnits;
};

const createInitialAir = (units: DisplayUnits): AirConditions => {
  const { temperature, humidity, altitude, pressure } = createInitialAirFields(units);
  return { temperature, humidity, pressure: estimateStationPressure(altitude, pressure.unit) };
};

export const createBcBandForm = (
  velocityUnit: Load["muzzleVelocity"]["unit"],
  band?: BcBand,
): LoadForm["bcBands"][number] => ({
  bc: band?.bc ?? "",
  threshold: band?.threshold ?? { text: "", unit: velocityUnit },
});

export const createLoadForm = ({
  load,
  defaultProjectile = "bullet",
  zero,
  currentAir,
  units,
}: LoadFormSource): LoadForm => {
  const projectile = load?.projectile ?? defaultProjectile;
  const { temperature, pressure, humidity } = zero ?? currentAir ?? createInitialAir(units);
  const muzzleVelocity = load?.muzzleVelocity ?? createFieldQuantity(VELOCITY_RULE, units);

  return {
    name: load?.name ?? "",
    originLoadId: load?.originLoadId,
    sourceChargeId: load?.sourceChargeId,
    projectile,
    weight: load?.weight ?? createFieldQuantity(PROJECTILE_WEIGHT_RULE, units),
    bulletLength: load?.bulletLength ?? createFieldQuantity(PROJECTILE_LENGTH_RULE, units),
    diameter: load?.diameter ?? createFieldQuantity(PROJECTILE_DIAMETER_RULE, units),
    dragModel: load?.dragModel ?? DEFAULT_DRAG_MODELS[projectile],
    muzzleVelocity,
    advertisedVelocity: load?.advertisedVelocity,
    bc: load?.bc ?? "",
    // Version 1 let a pellet use the BC field.
    pelletBc: load?.pelletBc ?? (load?.projectile === "pellet" ? load.bc : undefined) ?? "",
    bcBands: load?.bcBands.map((band) => createBcBandForm(muzzleVelocity.unit, band)) ?? [],
    zero: {
      distance:
        zero?.distance ??
        createFieldQuantity(DISTANCE_RULE, units, DEFAULT_ZERO_DISTANCES[projectile]),
      height: zero?.height ?? createFieldQuantity(ZERO_HEIGHT_RULE, units, "0"),
      lateralOffset: zero?.lateralOffset ?? createFieldQuantity(ZERO_LATERAL_RULE, units),
      temperature,
      pressure,
      humidity,
    },
    powderSensitivity:
      load?.powderSensitivity ?? createFieldQuantity(POWDER_SENSITIVITY_RULE, units),
    powderTemperature: load?.powderTemperature ?? createFieldQuantity(TEMPERATURE_RULE, units),
    recipe: createRecipeForm(load?.recipe ?? {}, units.length),
    notes: load?.notes ?? "",
    confirmations: load?.confirmations,
  };
};
