import { z } from "zod";

import { DRAG_MODELS, findBoreAngleRad } from "../../ballistics";
import { i18n } from "../../i18n";
import { formatQuantity } from "../../units";
import {
  createDecimalField,
  createOptionalDecimalField,
  createOptionalQuantityField,
  createQuantityField,
  nameField,
  parseDecimalField,
} from "../fields";
import { DISTANCE_RULE, HUMIDITY_RULE, PRESSURE_RULE, TEMPERATURE_RULE } from "../solver";
import { createZeroTrajectoryInput, getBandThresholdMps } from "./createTrajectoryInput";
import { listActiveBcBands } from "./load";
import type { Rifle } from "./rifle";
import {
  BAND_THRESHOLD_RULE,
  BC_RULE,
  POWDER_SENSITIVITY_RULE,
  PROJECTILE_DIAMETER_RULE,
  PROJECTILE_LENGTH_RULE,
  PROJECTILE_TYPES,
  PROJECTILE_WEIGHT_RULE,
  VELOCITY_RULE,
  ZERO_HEIGHT_RULE,
} from "./rules";

const bcBandsField = z
  .array(
    z.object({
      bc: createDecimalField(BC_RULE),
      threshold: createOptionalQuantityField(BAND_THRESHOLD_RULE),
    }),
  )
  .superRefine((bands, context) => {
    bands.map(getBandThresholdMps).forEach((thresholdMps, index, thresholdsMps) => {
      if (thresholdsMps.indexOf(thresholdMps) === index) return;
      const message = i18n.t("rifles.loadEditor.duplicateThreshold");
      context.addIssue({ code: "custom", path: [index, "threshold"], message });
    });
  });

const loadFieldsSchema = z
  .object({
    name: nameField,
    projectile: z.enum(PROJECTILE_TYPES),
    weight: createQuantityField(PROJECTILE_WEIGHT_RULE),
    diameter: createOptionalQuantityField(PROJECTILE_DIAMETER_RULE),
    bulletLength: createOptionalQuantityField(PROJECTILE_LENGTH_RULE),
    dragModel: z.enum(DRAG_MODELS),
    muzzleVelocity: createQuantityField(VELOCITY_RULE),
    bc: createOptionalDecimalField(BC_RULE),
    pelletBc: createOptionalDecimalField(BC_RULE),
    bcBands: bcBandsField,
    zero: z.object({
      distance: createQuantityField(DISTANCE_RULE),
      height: createQuantityField(ZERO_HEIGHT_RULE),
      temperature: createQuantityField(TEMPERATURE_RULE),
      pressure: createQuantityField(PRESSURE_RULE),
      humidity: createQuantityField(HUMIDITY_RULE),
    }),
    powderSensitivity: createOptionalQuantityField(POWDER_SENSITIVITY_RULE),
    powderTemperature: createOptionalQuantityField(TEMPERATURE_RULE),
  })
  .refine((values) => !values.powderSensitivity || values.powderTemperature, {
    path: ["powderTemperature"],
    error: i18n.t("rifles.loadEditor.powderTemperatureRequired"),
  })
  .refine((values) => listActiveBcBands(values).length > 0, {
    path: ["bc"],
    error: parseDecimalField("", BC_RULE).error,
    abort: true,
    // Runs even if other fields are invalid, so that one save reports every missing value.
    when: () => true,
  });

export type LoadForm = z.input<typeof loadFieldsSchema>;
export type LoadValues = z.output<typeof loadFieldsSchema>;

export const createLoadFormSchema = (rifle: Rifle): z.ZodType<LoadValues, LoadForm> =>
  loadFieldsSchema.superRefine(({ zero, ...load }, context) => {
    if (findBoreAngleRad(createZeroTrajectoryInput({ rifle, load, zero })) !== undefined) return;
    context.addIssue({
      code: "custom",
      path: ["zero", "distance"],
      message: i18n.t("rifles.loadEditor.zeroUnreachable", {
        distance: formatQuantity(zero.distance),
      }),
    });
  });
