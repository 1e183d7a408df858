import type { PhotoAlignment, PhotoMeasurement } from "../../types";
import { type ChargeResult, type LoadTest, TEST_PROCEDURES } from "../../validation";
import { hasImpact } from "../load-development/charges";

/** `undefined` if `charge` was not measured, or the test no longer has that photo. */
export const getChargeAlignment = (
  test: LoadTest,
  charges: readonly ChargeResult[],
  { photoAlignment }: ChargeResult,
): PhotoAlignment | undefined =>
  photoAlignment &&
  [test, ...charges].some(({ photoNames }) => photoNames.includes(photoAlignment.photoName))
    ? photoAlignment
    : undefined;

export const getChargeMeasurement = (
  { photoAlignment, shots }: ChargeResult,
  photoName: string,
): PhotoMeasurement | undefined =>
  photoAlignment?.photoName === photoName
    ? { alignment: photoAlignment, impacts: shots.map(({ impact }) => impact) }
    : undefined;

/** Replaces every impact. Velocities and called flyers stay. */
export const applyChargeMeasurement = (
  charge: ChargeResult,
  { alignment, impacts }: PhotoMeasurement,
): ChargeResult => ({
  ...charge,
  photoAlignment: alignment,
  shots: charge.shots.map((shot, index) => ({ ...shot, impact: impacts[index] })),
});

/** The charge at which measuring on a photo starts. `openChargeIndex` is the one being edited. */
export const findInitialChargeIndex = (
  test: LoadTest,
  charges: readonly ChargeResult[],
  photoName: string,
  openChargeIndex: number | undefined,
): number => {
  const owner = charges.find(({ photoNames }) => photoNames.includes(photoName));
  if (owner) return owner.index;

  const unmarkedCharge = charges.find((charge) => !hasImpact(charge));
  if (TEST_PROCEDURES[test.type].hasSharedTarget && unmarkedCharge) return unmarkedCharge.index;

  const measuredCharge = charges.find((charge) => getChargeMeasurement(charge, photoName));
  return openChargeIndex ?? measuredCharge?.index ?? 0;
};
