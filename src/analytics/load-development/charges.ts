import { range } from "d3-array";

import { calculateChargeWeight, type ChargeResult, type LoadTest } from "../../validation";
import { reconcileAlignments } from "../photo-measurement/reconcileAlignments";
import { hasInvalidVelocity, isShotEntered } from "./shots";

type StoredCharges = ReadonlyMap<string, ChargeResult>;

const getChargeId = (test: LoadTest, index: number): string => `${test.id}_${index}`;

/** The entries of `storedCharges` that belong to `test`. */
export const selectStoredCharges = (test: LoadTest, storedCharges: StoredCharges): StoredCharges =>
  new Map(
    range(test.chargeCount)
      .flatMap((index) => storedCharges.get(getChargeId(test, index)) ?? [])
      .map((charge) => [charge.id, charge]),
  );

/** A charge is stored with its first entry. Until then it is derived from the plan. */
const getCharge = (test: LoadTest, storedCharges: StoredCharges, index: number): ChargeResult => {
  const id = getChargeId(test, index);
  return (
    storedCharges.get(id) ?? {
      id,
      testId: test.id,
      index,
      weight: calculateChargeWeight(test, index),
      shots: range(test.shotsPerCharge).map(() => ({ isFlyer: false })),
      hasPressureSigns: false,
      photoNames: [],
    }
  );
};

/** Every charge of `test`, from the lightest. */
export const listCharges = (
  test: LoadTest,
  storedCharges: StoredCharges,
  unreadableIds: readonly string[] = [],
): ChargeResult[] =>
  reconcileAlignments(
    test,
    range(test.chargeCount)
      .map((index) => getCharge(test, storedCharges, index))
      .map((charge) =>
        unreadableIds.includes(charge.id) ? { ...charge, isUnreadable: true } : charge,
      ),
  );

export const isChargeSaved = (charge: ChargeResult): boolean => charge.recordedAt !== undefined;

export const hasEnteredShot = (charge: ChargeResult): boolean => charge.shots.some(isShotEntered);

export const isChargeUnfired = (charge: ChargeResult): boolean =>
  !isChargeSaved(charge) &&
  !charge.hasPressureSigns &&
  !hasEnteredShot(charge) &&
  !charge.shots.some(hasInvalidVelocity);

/** The lightest charge that is flagged for pressure signs. */
export const findPressureLimit = (charges: readonly ChargeResult[]): ChargeResult | undefined =>
  charges.find((charge) => charge.hasPressureSigns);

/** None if a charge is unreadable, because it may have been flagged. */
export const listChargesBelowPressureLimit = (charges: readonly ChargeResult[]): ChargeResult[] =>
  charges.some(({ isUnreadable }) => isUnreadable)
    ? []
    : charges.slice(0, findPressureLimit(charges)?.index);
