import { formatQuantity, isolateDirection } from "../../units";
import type { ChargeResult } from "./chargeResult";
import { type ChargeWeight, listChargeWeights } from "./chargeWeights";
import type { LoadTest } from "./loadTest";
import { listSeatingDepths, type SeatingDepth } from "./seatingDepths";

/** What a test varies from one `ChargeResult` to the next. */
export type TestVariable = "charge" | "seatingDepth" | "name";

type ComparedVariant = SeatingDepth | { text: string; unit?: undefined };

/** One value of a `TestVariable`. */
export type Variant = ChargeWeight | ComparedVariant;

type VariantFields =
  | { weight: ChargeWeight; variant?: undefined }
  | { weight: ChargeWeight | undefined; variant: ComparedVariant };

export const getTestVariable = (test: LoadTest): TestVariable =>
  test.type === "comparison" ? test.variable : "charge";

export const getFixedCharge = (test: LoadTest): ChargeWeight | undefined =>
  test.type === "comparison" ? test.fixedCharge : undefined;

export const listPlannedVariants = (test: LoadTest): Variant[] => {
  if (test.type !== "comparison") return listChargeWeights(test);
  return test.variable === "name" ? test.namedVariants : listSeatingDepths(test);
};

export const getPlannedStep = (test: LoadTest): ChargeWeight | SeatingDepth | undefined => {
  if (test.type !== "comparison") return test.step;
  return test.variable === "name" ? undefined : test.depthStep;
};

/** The fields in which a `ChargeResult` stores `variant`. The inverse of `getVariant`. */
export const createVariantFields = (
  variant: Variant,
  fixedCharge: ChargeWeight | undefined,
): VariantFields =>
  variant.unit === "gr" ? { weight: variant } : { weight: fixedCharge, variant };

export const replaceVariant = (
  charge: Omit<ChargeResult, keyof VariantFields>,
  variant: Variant,
  fixedCharge: ChargeWeight | undefined,
): ChargeResult => ({ ...charge, ...createVariantFields(variant, fixedCharge) });

export const getVariant = (charge: ChargeResult): Variant => charge.variant ?? charge.weight;

/** The user's word for a `ChargeResult`, and the `context` of a string with a `_variant` form. */
export type ChargeNoun = "charge" | "variant";

export const getChargeNoun = ({ variant }: ChargeResult): ChargeNoun =>
  variant ? "variant" : "charge";

export const formatVariant = (variant: Variant): string =>
  variant.unit ? formatQuantity(variant) : isolateDirection(variant.text);

/** "41.5 gr", "2.197 in" or "Lot 4417". */
export const formatChargeName = (charge: ChargeResult): string => formatVariant(getVariant(charge));
