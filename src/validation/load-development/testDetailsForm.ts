import { pairs } from "d3-array";
import { z } from "zod";

import { i18n } from "../../i18n";
import { formatQuantity } from "../../units";
import { createQuantityField, nameField } from "../fields";
import { DISTANCE_RULE } from "../solver";
import { createChargeWeightField, getWeightGr } from "./chargeWeights";
import { CHARGE_RULE } from "./rules";

/** The node and the pressure limit rely on weights that increase with the index. */
const weightsField = z
  .array(createChargeWeightField(CHARGE_RULE))
  .superRefine((weights, context) => {
    pairs(weights).forEach(([previousWeight, weight], pairIndex) => {
      if (getWeightGr(weight) > getWeightGr(previousWeight)) return;
      const message = i18n.t("loadDevelopment.errors.notAscending", {
        charge: formatQuantity(previousWeight),
      });
      context.addIssue({ code: "custom", path: [pairIndex + 1], message });
    });
  });

export const testDetailsFormSchema = z.object({
  distance: createQuantityField(DISTANCE_RULE),
  powder: nameField,
  weights: weightsField,
});

export type TestDetails = z.output<typeof testDetailsFormSchema>;
