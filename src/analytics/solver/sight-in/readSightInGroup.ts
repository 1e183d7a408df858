import { convertQuantity } from "../../../units";
import { type Impact, isBlank, type SightInForm, typedGroupSchema } from "../../../validation";
import { calculateCentreMargin, estimateCentreMargin } from "../../statistics/meanMargin";
import { findGroupCentre } from "../../statistics/measureGroup";

export type SightInGroup = {
  centre: Impact;
  shotCount?: number;
  /** Half of the 95% interval of `centre` on either axis. Absent if the scatter is unknown. */
  marginMm?: number;
};

const summariseImpacts = (impacts: readonly Impact[]): SightInGroup | undefined => {
  const centre = findGroupCentre(impacts);
  return centre && { centre, shotCount: impacts.length, marginMm: calculateCentreMargin(impacts) };
};

const readTypedGroup = (fields: SightInForm["group"]["typed"]): SightInGroup | undefined => {
  const { data } = typedGroupSchema.safeParse(fields);
  const isEmpty = isBlank(fields.vertical.size.text) && isBlank(fields.horizontal.size.text);
  if (!data || isEmpty) return undefined;

  const { vertical, horizontal, size, shotCount } = data;
  return {
    centre: { x: convertQuantity(horizontal, "mm"), y: convertQuantity(vertical, "mm") },
    shotCount,
    marginMm: size && shotCount && estimateCentreMargin(convertQuantity(size, "mm"), shotCount),
  };
};

/** The group of the selected mode, or `undefined` while it is empty or invalid. */
export const readSightInGroup = ({
  mode,
  group: { impacts, measurement, typed },
}: Pick<SightInForm, "mode" | "group">): SightInGroup | undefined => {
  if (mode === "type") return readTypedGroup(typed);
  if (mode === "tap") return summariseImpacts(impacts);
  return summariseImpacts(measurement?.impacts.filter((impact) => impact !== undefined) ?? []);
};
