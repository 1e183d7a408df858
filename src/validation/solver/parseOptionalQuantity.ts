import { convertQuantity, type Quantity, type Unit } from "../../units";
import { type FieldResult, isBlank, parseQuantityField, type QuantityRule } from "../fields";

export type OptionalNumberResult = FieldResult<number | undefined>;

/** The value of a live field in `targetUnit`. */
export const parseRequiredQuantity = <U extends Unit>(
  quantity: Quantity<U>,
  rule: QuantityRule<U>,
  targetUnit: U,
): FieldResult<number> => {
  const { value, error } = parseQuantityField(quantity, rule);
  return value ? { value: convertQuantity(value, targetUnit) } : { error };
};

/** Like `parseRequiredQuantity`, but a blank field has neither a value nor an error. */
export const parseOptionalQuantity = <U extends Unit>(
  quantity: Quantity<U>,
  rule: QuantityRule<U>,
  targetUnit: U,
): OptionalNumberResult =>
  isBlank(quantity.text) ? { value: undefined } : parseRequiredQuantity(quantity, rule, targetUnit);
