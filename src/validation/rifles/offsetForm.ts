import { z } from "zod";

import { i18n } from "../../i18n";
import type { AngularUnit } from "../../units";
import { createSidedField, createSidedQuantity, nameField } from "../fields";
import { MAXIMUM_OFFSET_NAME_LENGTH, type NamedOffset, OFFSET_ANGLE_RULE } from "./namedOffset";

export const offsetNameField = z
  .string()
  .trim()
  .max(
    MAXIMUM_OFFSET_NAME_LENGTH,
    i18n.t("common.validation.tooLong", { maximum: MAXIMUM_OFFSET_NAME_LENGTH }),
  )
  .pipe(nameField);

/** Ignores case and surrounding spaces. */
export const findOffsetByName = (
  offsets: readonly NamedOffset[],
  name: string,
): NamedOffset | undefined =>
  offsets.find((offset) => offset.name.toLowerCase() === name.trim().toLowerCase());

const offsetFieldsSchema = z.object({
  name: offsetNameField,
  vertical: createSidedField(OFFSET_ANGLE_RULE),
  horizontal: createSidedField(OFFSET_ANGLE_RULE),
  isActive: z.boolean(),
});

type OffsetForm = z.input<typeof offsetFieldsSchema>;

export const createOffsetFormSchema = (
  otherOffsets: readonly NamedOffset[],
): z.ZodType<Omit<NamedOffset, "id">, OffsetForm> =>
  offsetFieldsSchema.refine(({ name }) => !findOffsetByName(otherOffsets, name), {
    path: ["name"],
    error: i18n.t("solver.offsets.duplicateName"),
  });

export const createOffsetForm = (
  offset: NamedOffset | undefined,
  scopeUnit: AngularUnit,
): OffsetForm => ({
  name: offset?.name ?? "",
  vertical: createSidedQuantity(offset?.vertical ?? { text: "", unit: scopeUnit }),
  horizontal: createSidedQuantity(offset?.horizontal ?? { text: "", unit: scopeUnit }),
  isActive: offset?.isActive ?? false,
});
