import { sum } from "d3-array";

import { i18n } from "../../../i18n";
import {
  convertQuantity,
  formatTrimmedDecimal,
  isolateDirection,
  type Quantity,
} from "../../../units";
import { listActiveOffsets, type Load, type NamedOffset } from "../../../validation";
import { describePosition } from "../describePosition";

type OffsetAngles = Record<"vertical" | "horizontal", Quantity>;

/** "0.3 MIL low, 0.2 right". */
export const describeOffsetAngles = (angles: OffsetAngles): string =>
  describePosition(angles) ?? i18n.t("solver.offsets.noShift");

/** "Suppressor: 0.3 MIL low, 0.2 right". */
export const describeOffset = (offset: NamedOffset): string =>
  i18n.t("solver.offsets.named", {
    name: isolateDirection(offset.name),
    position: describeOffsetAngles(offset),
  });

/** In the unit of the first of `angles`. */
const sumAngles = (angles: readonly Quantity[]): Quantity => {
  const [{ unit }] = angles;
  const total = sum(angles, (angle) => convertQuantity(angle, unit));
  return { text: formatTrimmedDecimal(total, 2), unit };
};

/**
 * The line that every print of a solution has: "Includes Suppressor: 0.3 MIL low, 0.2 right."
 * Several offsets give their sum. `undefined` if none is active.
 */
export const describeActiveOffsets = (load: Load): string | undefined => {
  const offsets = listActiveOffsets(load);
  if (offsets.length === 0) return undefined;

  return i18n.t("solver.offsets.printLine", {
    names: offsets.map((offset) => isolateDirection(offset.name)).join(" + "),
    position: describeOffsetAngles({
      vertical: sumAngles(offsets.map((offset) => offset.vertical)),
      horizontal: sumAngles(offsets.map((offset) => offset.horizontal)),
    }),
  });
};
