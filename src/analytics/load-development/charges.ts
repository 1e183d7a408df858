import { range, sort } from "d3-array";

import {
  type ChargeResult,
  createVariantFields,
  getFixedCharge,
  getWeightGr,
  hasWeight,
  listPlannedVariants,
  type LoadTest,
  type Variant,
  type WeighedCharge,
} from "../../validation";
import { reconcileAlignments } from "../photo-measurement/reconcileAlignments";
import { hasInvalidVelocity, isShotEntered } from "./shots";

type StoredCharges = ReadonlyMap<string, ChargeResult>;

const getChargeId = (test: LoadTest, index: number): string => `${test.id}_${index}`;

/** A charge is stored with its first entry. Until then it is derived from the plan. */
const getCharge = (
  test: LoadTest,
  storedCharges: StoredCharges,
  variant: Variant,
  index: number,
): ChargeResult => {
  const id = getChargeId(test, index);
  return (
    storedCharges.get(id) ?? {
      id,
      testId: test.id,
      index,
      ...createVariantFields(variant, getFixedCharge(test)),
      shots: range(test.shotsPerCharge).map(() => ({ isFlyer: false })),
      hasPressureSigns: false,
      photoNames: [],
    }
  );
};

/** Every charge of `test`, in the order of the plan. */
export const listCharges = (
  test: LoadTest,
  storedCharges: StoredCharges,
  unreadableIds: readonly string[] = [],
): ChargeResult[] =>
  reconcileAlignments(
    test,
    listPlannedVariants(test)
      .map((variant, index) => getCharge(test, storedCharges, variant, index))
      .map((charge) =>
        unreadableIds.includes(charge.id) ? { ...charge, isUnreadable: true } : charge,
      ),
  );

export const isChargeSaved = (charge: ChargeResult): boolean => charge.recordedAt !== undefined;

export const hasEnteredShot = (charge: ChargeResult): boolean => charge.shots.some(isShotEntered);

export const hasImpact = ({ shots }: ChargeResult): boolean => shots.some(({ impact }) => impact);

/** An earlier shot can still be empty, as when the chronograph missed it. */
export const hasEnteredLastShot = ({ shots }: ChargeResult): boolean =>
  isShotEntered(shots[shots.length - 1]);

export const isChargeUnfired = (charge: ChargeResult): boolean =>
  !isChargeSaved(charge) &&
  !charge.hasPressureSigns &&
  !hasEnteredShot(charge) &&
  !charge.shots.some(hasInvalidVelocity);

/** Omits variants without a weight. Equal weights keep the order of `charges`. */
export const sortChargesByWeight = (charges: readonly ChargeResult[]): WeighedCharge[] =>
  sort(charges.filter(hasWeight), ({ weight }) => getWeightGr(weight));

/** The lightest charge that is flagged for pressure signs. */
export const findPressureCharge = (charges: readonly ChargeResult[]): WeighedCharge | undefined =>
  sortChargesByWeight(charges.filter((charge) => charge.hasPressureSigns)).at(0);
