import { z } from "zod";

import type { TrajectoryInput } from "../../ballistics";
import type { NumberRule } from "../fields";
import { LATITUDE_RULE } from "../log/rules";
import { DIRECTION_RULE } from "./rules";
import { type OptionalNumberResult, parseOptionalQuantity } from "./parseOptionalQuantity";

export const OPTIONAL_CORRECTIONS = ["spinDrift", "crosswindJump", "coriolis"] as const;
export type OptionalCorrection = (typeof OPTIONAL_CORRECTIONS)[number];

/** A switch per optional correction, and the Coriolis fields as the user left them, in degrees. */
export const correctionSettingsSchema = z.object({
  spinDrift: z.boolean().default(false),
  crosswindJump: z.boolean().default(false),
  coriolis: z.boolean().default(false),
  latitudeText: z.string().default(""),
  azimuthText: z.string().default(""),
});

export type CorrectionSettings = z.infer<typeof correctionSettingsSchema>;

const parseOptionalDegrees = (text: string, rule: NumberRule): OptionalNumberResult =>
  parseOptionalQuantity({ text, unit: "°" }, { ...rule, limitUnit: "°", units: ["°"] }, "°");

export const parseCoriolisFields = (
  settings: CorrectionSettings,
): Record<"latitude" | "azimuth", OptionalNumberResult> => ({
  latitude: parseOptionalDegrees(settings.latitudeText, LATITUDE_RULE),
  azimuth: parseOptionalDegrees(settings.azimuthText, DIRECTION_RULE),
});

type CorrectionInput = Pick<
  TrajectoryInput,
  "includesSpinDrift" | "includesCrosswindJump" | "coriolis"
>;

/** Coriolis is omitted while either of its fields is blank or invalid. */
export const createCorrectionInput = (settings: CorrectionSettings): CorrectionInput => {
  const { latitude, azimuth } = parseCoriolisFields(settings);

  return {
    includesSpinDrift: settings.spinDrift,
    includesCrosswindJump: settings.crosswindJump,
    coriolis:
      settings.coriolis && latitude.value !== undefined && azimuth.value !== undefined
        ? { latitudeDeg: latitude.value, azimuthDeg: azimuth.value }
        : undefined,
  };
};
