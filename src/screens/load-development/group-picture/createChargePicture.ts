import {
  getChargeAlignment,
  listGroupImpacts,
  type LoadTestRecords,
  measureGroup,
} from "../../../analytics";
import { listChargeMarkers } from "../../../services/reports";
import type { GroupPicture } from "../../../types";
import { formatTargetLength, joinSummary } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import { type ChargeResult, formatChargeName } from "../../../validation";

/** `undefined` if `charge` has too few impacts for a group size. */
export const createChargePicture = (
  { test, charges, load, rifle }: LoadTestRecords,
  charge: ChargeResult,
  { length: unit }: DisplayUnits,
): GroupPicture | undefined => {
  const impacts = listGroupImpacts(charge.shots);
  const { groupSizeMm } = measureGroup(impacts);
  if (groupSizeMm === undefined) return undefined;

  return {
    holes: listChargeMarkers(test, charge),
    alignment: getChargeAlignment(test, charges, charge),
    size: { text: formatTargetLength(groupSizeMm, unit), unit },
    sizeMm: groupSizeMm,
    distance: test.distance,
    shotCount: impacts.length,
    loadName: load.name,
    detail: joinSummary([formatChargeName(charge), test.powder, rifle.name]),
  };
};
