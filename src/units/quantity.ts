import { convertValue, type Unit } from "./unitTable";

/**
 * A measurement with the digits and the unit that the user typed. In a record, `text` is a decimal
 * that `Number` reads; in a form, it is the raw content of the field.
 */
export type Quantity<U extends Unit = Unit> = { text: string; unit: U };

export const convertQuantity = (quantity: Quantity, targetUnit: Unit): number =>
  convertValue(Number(quantity.text), quantity.unit, targetUnit);
