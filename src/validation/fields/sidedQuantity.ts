import { z } from "zod";

import type { Quantity, Unit } from "../../units";
import { isBlank } from "./formFields";
import type { QuantityRule } from "./numberRule";
import { parseQuantityField } from "./parseField";

/** The content of a field that takes a magnitude and a side, such as "0.3 MIL" and "low". */
export type SidedQuantity<U extends Unit = Unit> = { size: Quantity<U>; isNegative: boolean };

export const createSidedQuantity = <U extends Unit>({
  text,
  unit,
}: Quantity<U>): SidedQuantity<U> => ({
  size: { text: Number(text) === 0 ? "" : text.replace("-", ""), unit },
  isNegative: Number(text) < 0,
});

export const getMagnitudeRule = <U extends Unit>(rule: QuantityRule<U>): QuantityRule<U> => ({
  ...rule,
  minimum: 0,
});

/** Gives a signed quantity. A blank size is 0. */
export const createSidedField = <U extends Unit>(
  rule: QuantityRule<U>,
): z.ZodType<Quantity<U>, SidedQuantity<U>> =>
  z.custom<SidedQuantity<U>>().transform(({ size, isNegative }, context) => {
    if (isBlank(size.text)) return { ...size, text: "0" };

    const { value, error } = parseQuantityField(size, getMagnitudeRule(rule));
    if (!value) {
      context.addIssue({ code: "custom", message: error });
      return z.NEVER;
    }
    return isNegative && Number(value.text) > 0 ? { ...value, text: `-${value.text}` } : value;
  });
