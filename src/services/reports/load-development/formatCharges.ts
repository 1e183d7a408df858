import { groups } from "d3-array";

import { sortChargesByWeight } from "../../../analytics";
import { formatQuantity } from "../../../units";
import type { ChargeResult } from "../../../validation";

const MINIMUM_RANGE_CHARGE_COUNT = 4;

/** "41.0–42.8", without the unit. `charges` must not be empty. */
export const formatChargeRange = (charges: readonly ChargeResult[]): string => {
  const texts = sortChargesByWeight(charges).map(({ weight }) => weight.text);
  return `${texts[0]}–${texts.at(-1)}`;
};

/** "41.0, 41.6–42.5 gr": a long run of adjacent charges becomes a range. */
export const formatChargeList = (charges: readonly ChargeResult[]): string => {
  const texts = groups(charges, (charge, listIndex) => charge.index - listIndex).flatMap(
    ([, run]) =>
      run.length < MINIMUM_RANGE_CHARGE_COUNT
        ? run.map(({ weight }) => weight.text)
        : formatChargeRange(run),
  );
  return formatQuantity({ text: texts.join(", "), unit: "gr" });
};
