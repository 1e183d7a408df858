import type { TruingObservation } from "../../ballistics";
import { type AngularUnit, convertQuantity, type Quantity } from "../../units";
import type { DistanceUnit } from "../../units/unitSystem";
import { parseQuantityField } from "../fields";
import { DISTANCE_RULE, OBSERVED_ELEVATION_RULE } from "./rules";
import { parseOptionalQuantity } from "./parseOptionalQuantity";

export type TruingDraft = { distance: Quantity<DistanceUnit>; elevation: Quantity<AngularUnit> };

type ParsedTruingDraft = {
  distanceM?: number;
  /** Present once both fields are filled and valid. */
  observation?: TruingObservation;
  errors: Partial<Record<keyof TruingDraft, string>>;
};

export const parseTruingDraft = (draft: TruingDraft): ParsedTruingDraft => {
  const distance = parseQuantityField(draft.distance, DISTANCE_RULE);
  const elevation = parseOptionalQuantity(draft.elevation, OBSERVED_ELEVATION_RULE, "MIL");
  const distanceM = distance.value && convertQuantity(distance.value, "m");
  const errors = { distance: distance.error, elevation: elevation.error };

  return distanceM === undefined || elevation.value === undefined
    ? { distanceM, errors }
    : { distanceM, errors, observation: { distanceM, elevationMil: elevation.value } };
};
