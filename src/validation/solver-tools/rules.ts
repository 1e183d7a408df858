import type { AngularUnit } from "../../units";
import type { QuantityRule } from "../fields";

export const OBSERVED_ELEVATION_RULE: QuantityRule<AngularUnit> = {
  subjectKey: "solverTools.subjects.elevation",
  minimum: -50,
  maximum: 150,
  limitUnit: "MIL",
  units: ["MIL", "MOA"],
};

export const VITAL_ZONE_RULE: QuantityRule<"cm" | "in" | "mm"> = {
  subjectKey: "rifles.subjects.diameter",
  minimum: 0.5,
  maximum: 60,
  limitUnit: "cm",
  units: ["cm", "in", "mm"],
};

export const MINIMUM_ENERGY_RULE: QuantityRule<"J" | "ft·lbf"> = {
  subjectKey: "solverTools.subjects.energy",
  minimum: 1,
  maximum: 20_000,
  limitUnit: "J",
  units: ["J", "ft·lbf"],
};
