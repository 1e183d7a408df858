import { z } from "zod";

import { DRAG_MODELS, findBoreAngleRad } from "../../ballistics";
import { i18n } from "../../i18n";
import { formatQuantity } from "../../units";
import {
  createDecimalField,
  createOptionalDecimalField,
  createOptionalQuantityField,
  createQuantityField,
  idSchema,
  nameField,
  optionalNotesField,
  parseDecimalField,
  parseQuantityField,
} from "../fields";
import { DISTANCE_RULE, HUMIDITY_RULE, PRESSURE_RULE, TEMPERATURE_RULE } from "../solver";
import { advertisedVelocitySchema } from "./advertisedVelocity";
import { createZeroTrajectoryInput, getBandThresholdMps } from "./createTrajectoryInput";
import { listLoadQuestions } from "./listQuestions";
import { confirmationsSchema, createQuestionRefinement, type FieldQuestion } from "./plausibility";
import { createRecipeForm, recipeField } from "./recipeForm";
import type { CompleteRifle } from "./rifle";
import {
  BAND_THRESHOLD_RULE,
  BC_RULE,
  MUZZLE_VELOCITY_RULE,
  POWDER_SENSITIVITY_RULE,
  PROJECTILE_DIAMETER_RULE,
  PROJECTILE_LENGTH_RULE,
  PROJECTILE_TYPES,
  PROJECTILE_WEIGHT_RULE,
  ZERO_HEIGHT_RULE,
} from "./rules";
import { ZERO_LATERAL_RULE } from "./zero";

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

/** "" until the user chooses. */
const dragModelField = z
  .enum([...DRAG_MODELS, ""])
  .pipe(z.enum(DRAG_MODELS, i18n.t("rifles.loadEditor.dragModelRequired")));

const MISSING_BC_OPTIONS = {
  error: parseDecimalField("", BC_RULE).error,
  abort: true,
  // Runs even if other fields are invalid, so that one save reports every missing value.
  when: () => true,
};

const loadFieldsSchema = z
  .object({
    name: nameField,
    // These two have no field. "Use this charge" sets them.
    originLoadId: idSchema.optional(),
    sourceChargeId: idSchema.optional(),
    projectile: z.enum(PROJECTILE_TYPES),
    weight: createQuantityField(PROJECTILE_WEIGHT_RULE),
    diameter: createOptionalQuantityField(PROJECTILE_DIAMETER_RULE),
    bulletLength: createOptionalQuantityField(PROJECTILE_LENGTH_RULE),
    dragModel: dragModelField,
    muzzleVelocity: createQuantityField(MUZZLE_VELOCITY_RULE),
    advertisedVelocity: advertisedVelocitySchema.optional(),
    bc: createOptionalDecimalField(BC_RULE),
    pelletBc: createOptionalDecimalField(BC_RULE),
    bcBands: bcBandsField,
    zero: z.object({
      distance: createQuantityField(DISTANCE_RULE),
      height: createQuantityField(ZERO_HEIGHT_RULE),
      lateralOffset: createOptionalQuantityField(ZERO_LATERAL_RULE),
      temperature: createQuantityField(TEMPERATURE_RULE),
      pressure: createQuantityField(PRESSURE_RULE),
      humidity: createQuantityField(HUMIDITY_RULE),
    }),
    powderSensitivity: createOptionalQuantityField(POWDER_SENSITIVITY_RULE),
    powderTemperature: createOptionalQuantityField(TEMPERATURE_RULE),
    recipe: recipeField,
    notes: optionalNotesField,
    confirmations: confirmationsSchema,
  })
  .refine((values) => !values.powderSensitivity || values.powderTemperature, {
    path: ["powderTemperature"],
    error: i18n.t("rifles.loadEditor.powderTemperatureRequired"),
  })
  .refine(({ projectile, bc, bcBands }) => projectile !== "bullet" || bc || bcBands.length > 0, {
    ...MISSING_BC_OPTIONS,
    path: ["bc"],
  })
  .refine(({ projectile, pelletBc }) => projectile !== "pellet" || pelletBc, {
    ...MISSING_BC_OPTIONS,
    path: ["pelletBc"],
  });

export type LoadForm = z.input<typeof loadFieldsSchema>;
export type LoadValues = z.output<typeof loadFieldsSchema>;

/** The editor hides these fields for a pellet, so they must neither apply nor block saving. */
const clearPelletPowderFields = (form: LoadForm): LoadForm =>
  form.projectile === "bullet"
    ? form
    : {
        ...form,
        powderSensitivity: { ...form.powderSensitivity, text: "" },
        powderTemperature: { ...form.powderTemperature, text: "" },
        recipe: createRecipeForm({ projectileLot: form.recipe.projectileLot }, "mm"),
      };

export const createLoadFormSchema = (rifle: CompleteRifle): z.ZodType<LoadValues, LoadForm> => {
  const checkZeroIsReachable = ({ zero, ...load }: LoadValues, context: z.RefinementCtx): void => {
    if (findBoreAngleRad(createZeroTrajectoryInput({ rifle, load, zero })) !== undefined) return;
    context.addIssue({
      code: "custom",
      path: ["zero", "distance"],
      message: i18n.t("rifles.loadEditor.zeroUnreachable", {
        distance: formatQuantity(zero.distance),
      }),
    });
  };

  return z
    .transform(clearPelletPowderFields)
    .pipe(
      loadFieldsSchema
        .superRefine(checkZeroIsReachable)
        .superRefine(createQuestionRefinement(listLoadQuestions)),
    );
};

/** The open questions about the valid fields of a form that may be incomplete. */
export const listLoadFormQuestions = (form: LoadForm): FieldQuestion[] =>
  listLoadQuestions({
    projectile: form.projectile,
    dragModel: form.dragModel || undefined,
    confirmations: form.confirmations,
    weight: parseQuantityField(form.weight, PROJECTILE_WEIGHT_RULE).value,
    diameter: parseQuantityField(form.diameter, PROJECTILE_DIAMETER_RULE).value,
    muzzleVelocity: parseQuantityField(form.muzzleVelocity, MUZZLE_VELOCITY_RULE).value,
    bc: parseDecimalField(form.bc, BC_RULE).value,
    pelletBc: parseDecimalField(form.pelletBc, BC_RULE).value,
    bcBands: form.bcBands.flatMap((band) => {
      const bc = parseDecimalField(band.bc, BC_RULE).value;
      return bc ? [{ bc }] : [];
    }),
  });
