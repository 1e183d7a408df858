import { z } from "zod";

import { convertQuantity, isInRange, type Quantity, type Unit } from "../../units";
import type { NumberRule, QuantityRule } from "./numberRule";

// Each schema here checks one field of a stored record.

export const MAXIMUM_NAME_LENGTH = 60;
export const MAXIMUM_NOTES_LENGTH = 5000;

/** Ids are parts of storage keys and directory names, so they hold no separator. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const nameSchema = z.string().min(1).max(MAXIMUM_NAME_LENGTH);
export const notesSchema = z.string().max(MAXIMUM_NOTES_LENGTH);

/** The output of `Date.toISOString`, which sorts chronologically as text. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** A file name, never a path: iOS moves the documents directory on app updates. */
export const photoNameSchema = z.string().regex(/^[\w-]{1,64}\.(jpg|png)$/);

const decimalTextSchema = z.string().regex(/^-?(\d+(\.\d+)?|\.\d+)$/);

export const createDecimalSchema = (rule: NumberRule): z.ZodType<string, string> =>
  decimalTextSchema.refine(
    (text) => isInRange(Number(text), rule),
    `expected a value from ${rule.minimum} to ${rule.maximum}`,
  );

export const createIntegerSchema = (rule: NumberRule): z.ZodType<number, number> =>
  z.int().min(rule.minimum).max(rule.maximum);

export const createQuantitySchema = <U extends Unit>(
  rule: QuantityRule<U>,
): z.ZodType<Quantity<U>, Quantity<U>> =>
  z
    .object({ text: decimalTextSchema, unit: z.literal(rule.units) })
    .refine(
      (quantity) => isInRange(convertQuantity(quantity, rule.limitUnit), rule),
      `expected a value from ${rule.minimum} to ${rule.maximum} ${rule.limitUnit}`,
    );

/** The stored content of a live field, whose text may be invalid. */
export const createDraftQuantitySchema = <U extends Unit>(
  rule: QuantityRule<U>,
): z.ZodType<Quantity<U>, Quantity<U>> =>
  z.object({ text: z.string(), unit: z.literal(rule.units) });
