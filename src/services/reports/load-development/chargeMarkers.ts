import type { LabelledHole, MarkedGroup } from "../../../types";
import type { ChargeResult, LoadTest } from "../../../validation";

/** An OCW numbers impacts by shot. A Ladder shares one target, so it numbers them by charge. */
export const formatMarkerLabel = (
  test: LoadTest,
  chargeIndex: number,
  shotIndex: number,
): string => {
  if (test.type === "ocw") return String(shotIndex + 1);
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
    const { photoAlignment: alignment, weight } = charge;
    const name = test.type === "ladder" ? undefined : weight.text;
    return alignment ? { alignment, name, holes: listChargeMarkers(test, charge) } : [];
  });
