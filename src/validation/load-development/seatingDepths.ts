import { range } from "d3-array";
import type { z } from "zod";

import { i18n } from "../../i18n";
import { formatDecimal, type Quantity } from "../../units";
import { createQuantityField, type QuantityRule } from "../fields";
import { countTypedFractionDigits } from "./chargeWeights";

export type SeatingDepth = Quantity<"mm" | "in">;
type DepthSeries = { startDepth: SeatingDepth; depthStep: SeatingDepth; chargeCount: number };

const DEPTH_FRACTION_DIGITS = { mm: 2, in: 3 };

/** `depthStep` must be in the unit of `startDepth`. */
export const listSeatingDepths = ({
  startDepth: { text, unit },
  depthStep,
  chargeCount,
}: DepthSeries): SeatingDepth[] =>
  range(chargeCount).map((index) => ({
    text: formatDecimal(Number(text) + index * Number(depthStep.text), DEPTH_FRACTION_DIGITS[unit]),
    unit,
  }));

export const createSeatingDepthField = (
  rule: QuantityRule<SeatingDepth["unit"]>,
): z.ZodType<SeatingDepth, SeatingDepth> =>
  createQuantityField(rule).superRefine((depth, context) => {
    const count = DEPTH_FRACTION_DIGITS[depth.unit];
    if (countTypedFractionDigits(depth) <= count) return;
    const message = i18n.t("loadDevelopment.errors.tooPrecise", { count });
    context.addIssue({ code: "custom", message, continue: false });
  });
