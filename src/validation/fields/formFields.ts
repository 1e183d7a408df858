import { z } from "zod";

import { i18n } from "../../i18n";
import type { Quantity, Unit } from "../../units";
import type { NumberRule, QuantityRule } from "./numberRule";
import {
  type FieldResult,
  parseDecimalField,
  parseIntegerField,
  parseQuantityField,
} from "./parseField";
import { MAXIMUM_NAME_LENGTH, MAXIMUM_NOTES_LENGTH } from "./recordFields";

// Each schema here turns the raw content of a form field into the value that a record stores.

export const createFieldSchema = <Input, Output>(
  parseInput: (input: Input) => FieldResult<Output>,
): z.ZodType<Output, Input> =>
  z.custom<Input>().transform((input, context) => {
    const result = parseInput(input);
    if (result.error === undefined) return result.value;
    context.addIssue({ code: "custom", message: result.error });
    return z.NEVER;
  });

export const isBlank = (text: string): boolean => text.trim() === "";

export const createDecimalField = (rule: NumberRule): z.ZodType<string, string> =>
  createFieldSchema((text: string) => parseDecimalField(text, rule));

export const createOptionalDecimalField = (
  rule: NumberRule,
): z.ZodType<string | undefined, string> =>
  createFieldSchema<string, string | undefined>((text) =>
    isBlank(text) ? { value: undefined } : parseDecimalField(text, rule),
  );

export const createIntegerField = (rule: NumberRule): z.ZodType<number, string> =>
  createFieldSchema((text: string) => parseIntegerField(text, rule));

export const createOptionalIntegerField = (
  rule: NumberRule,
): z.ZodType<number | undefined, string> =>
  createFieldSchema<string, number | undefined>((text) =>
    isBlank(text) ? { value: undefined } : parseIntegerField(text, rule),
  );

export const createQuantityField = <U extends Unit>(
  rule: QuantityRule<U>,
): z.ZodType<Quantity<U>, Quantity<U>> =>
  createFieldSchema((quantity: Quantity<U>) => parseQuantityField(quantity, rule));

export const createOptionalQuantityField = <U extends Unit>(
  rule: QuantityRule<U>,
): z.ZodType<Quantity<U> | undefined, Quantity<U>> =>
  createFieldSchema<Quantity<U>, Quantity<U> | undefined>((quantity) =>
    isBlank(quantity.text) ? { value: undefined } : parseQuantityField(quantity, rule),
  );

export const nameField = z
  .string()
  .trim()
  .min(1, i18n.t("common.validation.nameRequired"))
  .max(MAXIMUM_NAME_LENGTH, i18n.t("common.validation.tooLong", { maximum: MAXIMUM_NAME_LENGTH }));

export const optionalNameField = z
  .string()
  .transform((text) => text.trim() || undefined)
  .pipe(nameField.optional());

export const notesField = z
  .string()
  .trim()
  .max(
    MAXIMUM_NOTES_LENGTH,
    i18n.t("common.validation.tooLong", { maximum: MAXIMUM_NOTES_LENGTH }),
  );

export const optionalNotesField = notesField.transform((text) => text || undefined);
