import { z } from "zod";

import { i18n } from "../../../i18n";
import type { DisplayUnits } from "../../../units/unitSystem";
import { createFieldQuantity, createOptionalQuantityField, isBlank, nameField } from "../../fields";
import { venueField } from "../../log/venueField";
import { DISTANCE_RULE, SHOT_ANGLE_RULE } from "..";
import { BEARING_RULE, CROSSING_SPEED_RULE } from "./rules";
import type { Stage, StageTarget } from "./stage";

const targetFormSchema = z.object({
  distance: createOptionalQuantityField(DISTANCE_RULE),
  name: z
    .string()
    .transform((name) => (isBlank(name) ? undefined : name))
    .pipe(nameField.optional()),
  shotAngle: createOptionalQuantityField(SHOT_ANGLE_RULE),
  bearing: createOptionalQuantityField(BEARING_RULE),
  crossingSpeed: createOptionalQuantityField(CROSSING_SPEED_RULE),
});

export const targetDetailsFormSchema = targetFormSchema.omit({ distance: true });

export const stageFormSchema = z.object({
  name: nameField,
  venue: venueField,
  // A blank row is dropped, except for the first, to which the bearings refer.
  targets: z.array(targetFormSchema).transform((rows, context) =>
    rows.flatMap(({ distance, ...details }, index): StageTarget[] => {
      if (distance) return [{ distance, ...details }];

      if (index === 0 || Object.values(details).some(Boolean)) {
        const message = i18n.t("solver.stages.editor.distanceRequired");
        context.addIssue({ code: "custom", path: [index, "distance"], message });
      }
      return [];
    }),
  ),
});

export type StageForm = z.input<typeof stageFormSchema>;
export type StageTargetForm = StageForm["targets"][number];
export type StageValues = z.output<typeof stageFormSchema>;

export const createStageTargetForm = (
  target: Partial<StageTarget>,
  units: DisplayUnits,
): StageTargetForm => ({
  distance: target.distance ?? createFieldQuantity(DISTANCE_RULE, units),
  name: target.name ?? "",
  shotAngle: target.shotAngle ?? createFieldQuantity(SHOT_ANGLE_RULE, units),
  bearing: target.bearing ?? createFieldQuantity(BEARING_RULE, units),
  crossingSpeed: target.crossingSpeed ?? createFieldQuantity(CROSSING_SPEED_RULE, units),
});

/** `stage` is a stored stage, or the values that a new one starts from. */
export const createStageForm = (stage: Partial<Stage>, units: DisplayUnits): StageForm => ({
  name: stage.name ?? "",
  venue: { isNew: false, id: stage.venueId ?? "", name: "" },
  targets: (stage.targets ?? [{}]).map((target) => createStageTargetForm(target, units)),
});
