import { z } from "zod";

import { i18n } from "../../i18n";
import { convertQuantity, isInRange } from "../../units";
import {
  createIntegerField,
  createOptionalQuantityField,
  MAXIMUM_NAME_LENGTH,
  nameField,
} from "../fields";
import type { ChargeWeight } from "./chargeWeights";
import { CHARGE_RULE, DEPTH_STEP_RULE, SEATING_DEPTH_RULE, VARIANT_COUNT_RULE } from "./rules";
import { createSeatingDepthField, listSeatingDepths } from "./seatingDepths";

const depthFieldsSchema = z.object({
  startDepth: createSeatingDepthField(SEATING_DEPTH_RULE),
  depthStep: createSeatingDepthField(DEPTH_STEP_RULE),
  chargeCount: createIntegerField(VARIANT_COUNT_RULE),
});

const findDepthStepError = (series: z.output<typeof depthFieldsSchema>): string | undefined => {
  const { unit } = series.startDepth;
  if (series.depthStep.unit !== unit) return i18n.t("comparison.errors.stepUnit", { unit });
  if (Number(series.depthStep.text) === 0) return i18n.t("comparison.errors.zeroStep");

  const areDepthsInRange = listSeatingDepths(series).every((depth) =>
    isInRange(convertQuantity(depth, SEATING_DEPTH_RULE.limitUnit), SEATING_DEPTH_RULE),
  );
  return areDepthsInRange ? undefined : i18n.t("comparison.errors.lastDepth");
};

export const depthSeriesFormSchema = depthFieldsSchema.superRefine((series, context) => {
  const message = findDepthStepError(series);
  if (message) context.addIssue({ code: "custom", path: ["depthStep"], message });
});

const findNameError = (name: string, earlierNames: readonly string[]): string | undefined => {
  const { error } = nameField.safeParse(name);
  if (error) return error.issues[0].message;
  const isDuplicate = earlierNames.some((other) => other.toLowerCase() === name.toLowerCase());
  return isDuplicate ? i18n.t("comparison.errors.duplicateName") : undefined;
};

/** An issue has the path of its variant, as for a quantity, so that one field serves both. */
export const namedVariantsField = z
  .array(z.object({ text: z.string().trim() }))
  .superRefine((variants, context) => {
    const names = variants.map(({ text }) => text);
    names.forEach((name, index) => {
      const message = findNameError(name, names.slice(0, index));
      if (message) context.addIssue({ code: "custom", path: [index], message });
    });
  });

/** Both are blank for factory ammunition. */
export const fixedChargeShape = {
  powder: z
    .string()
    .trim()
    .max(
      MAXIMUM_NAME_LENGTH,
      i18n.t("common.validation.tooLong", { maximum: MAXIMUM_NAME_LENGTH }),
    ),
  fixedCharge: createOptionalQuantityField(CHARGE_RULE),
};

/** The safety limits are found by powder, so a charge without one would escape them. */
export const checkFixedChargePowder = (
  { powder, fixedCharge }: { powder: string; fixedCharge?: ChargeWeight },
  context: z.RefinementCtx,
): void => {
  if (!fixedCharge || powder !== "") return;
  const message = i18n.t("comparison.errors.powderRequired");
  context.addIssue({ code: "custom", path: ["powder"], message });
};
