import type { PhotoMeasurement, SessionGroupSummary } from "../../types";
import { convertQuantity, formatTargetLength } from "../../units";
import {
  DISTANCE_RULE,
  isBlank,
  parseQuantityField,
  SESSION_GROUP_SIZE_RULE,
  type SessionGroupForm,
} from "../../validation";
import { measureGroup } from "../statistics/measureGroup";

/** Covers the rounding of a size to 0.01 in, followed by a change of its unit. */
export const SIZE_ROUNDING_TOLERANCE_MM = 0.2;

const hasTypedSize = ({ size, photoMeasurement }: SessionGroupForm): boolean => {
  const { value } = parseQuantityField(size, SESSION_GROUP_SIZE_RULE);
  const { groupSizeMm } = measureGroup(photoMeasurement?.impacts ?? []);
  if (!value || groupSizeMm === undefined) return !isBlank(size.text);
  return Math.abs(convertQuantity(value, "mm") - groupSizeMm) > SIZE_ROUNDING_TOLERANCE_MM;
};

export const summariseSessionGroup = (group: SessionGroupForm): SessionGroupSummary => {
  const distance = parseQuantityField(group.distance, DISTANCE_RULE).value;
  return {
    distanceM: distance && convertQuantity(distance, "m"),
    measurement: group.photoMeasurement,
    hasTypedSize: hasTypedSize(group),
  };
};

/**
 * Fills the size. The shot count follows only a changed number of holes, because the user raises it
 * for shots that share a hole. Without a hole, the fields stay and the measurement is dropped.
 */
export const applySessionMeasurement = (
  group: SessionGroupForm,
  measurement: PhotoMeasurement,
): SessionGroupForm => {
  const impacts = measurement.impacts.filter((impact) => impact !== undefined);
  if (impacts.length === 0) return { ...group, photoMeasurement: undefined };

  const { unit } = group.size;
  const hasSameHoleCount = impacts.length === group.photoMeasurement?.impacts.length;
  return {
    ...group,
    shotCount: hasSameHoleCount ? group.shotCount : String(impacts.length),
    size: { text: formatTargetLength(measureGroup(impacts).groupSizeMm, unit), unit },
    photoMeasurement: { alignment: measurement.alignment, impacts },
  };
};
