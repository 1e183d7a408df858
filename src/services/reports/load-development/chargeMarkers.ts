import type { LabelledHole, MarkedGroup } from "../../../types";
import { type ChargeResult, getVariant, type LoadTest, TEST_PROCEDURES } from "../../../validation";

/** Impacts are numbered by shot or, on a shared target, by charge. */
export const formatMarkerLabel = (
  test: LoadTest,
  chargeIndex: number,
  shotIndex: number,
): string => {
  if (!TEST_PROCEDURES[test.type].hasSharedTarget) return String(shotIndex + 1);
  return test.shotsPerCharge === 1
    ? String(chargeIndex + 1)
    : `${chargeIndex + 1}.${shotIndex + 1}`;
};

/** The id of each marker is the index of its shot. */
export const listChargeMarkers = (
  test: LoadTest,
  charge: ChargeResult,
): (LabelledHole & { id: number })[] =>
  charge.shots.flatMap(({ impact, isFlyer }, id) =>
    impact ? { id, impact, isFlyer, label: formatMarkerLabel(test, charge.index, id) } : [],
  );

/** The charges that were measured on any photo. The one aim point of a Ladder has no name. */
export const listMarkedCharges = (
  test: LoadTest,
  charges: readonly ChargeResult[],
): MarkedGroup[] =>
  charges.flatMap((charge) => {
    const alignment = charge.photoAlignment;
    const name = TEST_PROCEDURES[test.type].hasSharedTarget ? undefined : getVariant(charge).text;
    return alignment ? { alignment, name, holes: listChargeMarkers(test, charge) } : [];
  });
