import type { ImpactMarker } from "../../../components";
import { convertQuantity } from "../../../units";
import type { ChargeResult, LoadTest } from "../../../validation";

/** The angle that an empty canvas spans. A Ladder climbs further than a group spreads. */
const INITIAL_SPANS_MIL = { ladder: 1.4, ocw: 0.7 };

export const calculateInitialSpanMm = (test: LoadTest): number =>
  INITIAL_SPANS_MIL[test.type] * convertQuantity(test.distance, "m");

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
export const listChargeMarkers = (test: LoadTest, charge: ChargeResult): ImpactMarker[] =>
  charge.shots.flatMap(({ impact, isFlyer }, id) =>
    impact ? { id, impact, isFlyer, label: formatMarkerLabel(test, charge.index, id) } : [],
  );

export const listLadderMarkers = (
  test: LoadTest,
  charges: readonly ChargeResult[],
): ImpactMarker[] =>
  charges
    .flatMap((charge) => listChargeMarkers(test, charge))
    .map((marker, id) => ({ ...marker, id }));
