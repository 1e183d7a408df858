import type { ImpactMarker } from "../../../components";
import { listChargeMarkers } from "../../../services/reports";
import { convertQuantity } from "../../../units";
import { type ChargeResult, type LoadTest, TEST_PROCEDURES } from "../../../validation";

export const calculateInitialSpanMm = (test: LoadTest): number =>
  TEST_PROCEDURES[test.type].initialSpanMil * convertQuantity(test.distance, "m");

export const listLadderMarkers = (
  test: LoadTest,
  charges: readonly ChargeResult[],
): ImpactMarker[] =>
  charges
    .flatMap((charge) => listChargeMarkers(test, charge))
    .map((marker, id) => ({ ...marker, id }));
