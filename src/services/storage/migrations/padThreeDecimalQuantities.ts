import type { StoredObject } from "../readStoredValue";

const THOUSANDS_UNITS = ["m", "yd", "ft", "J", "ft·lbf"];
const THOUSANDS_PATTERN = /^-?[1-9]\d{0,2}\.\d{3}$/;

/**
 * Version 1 converted 10 ft to "3.048" m, which a field now reads as 3048 m. A trailing zero keeps
 * the value of each such quantity in `value`.
 */
export const padThreeDecimalQuantities = (value: StoredObject): StoredObject =>
  JSON.parse(JSON.stringify(value), (_key, node) =>
    THOUSANDS_UNITS.includes(node?.unit) && THOUSANDS_PATTERN.test(node.text)
      ? { ...node, text: `${node.text}0` }
      : node,
  );
