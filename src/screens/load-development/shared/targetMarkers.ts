import type { ImpactMarker } from "../../../components";
import { listChargeMarkers } from "../../../services/reports";
import { convertQuantity } from "../../../units";
import type { ChargeResult, LoadTest } from "../../../validation";

/** The angle that an empty canvas spans. A Ladder climbs further than a group spreads. */
const INITIAL_SPANS_MIL = { ladder: 1.4, ocw: 0.7 };

export const calculateInitialSpanMm = (test: LoadTest): number =>
  INITIAL_SPANS_MIL[test.type] * convertQuantity(test.distance, "m");

export const listLadderMarkers = (
  test: LoadTest,
  charges: readonly ChargeResult[],
): ImpactMarker[] =>
  charges
    .flatMap((charge) => listChargeMarkers(test, charge))
    .map((marker, id) => ({ ...marker, id }));
