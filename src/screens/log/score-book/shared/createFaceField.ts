import type { z } from "zod";

import { findUnsupportedScore, getStringFace } from "../../../../analytics";
import { i18n } from "../../../../i18n";
import {
  type FaceForm,
  faceFormSchema,
  type FaceValues,
  type StringShot,
} from "../../../../validation";

/** Accepts only a face that has every marked score of `shots`. */
export const createFaceField = (shots: readonly StringShot[]): z.ZodType<FaceValues, FaceForm> =>
  faceFormSchema.transform((values, context) => {
    const score = findUnsupportedScore(shots, getStringFace(values));
    if (score) {
      const message = i18n.t("log.scoreBook.face.unsupportedScore", { score });
      context.addIssue({ code: "custom", path: ["discipline"], message });
    }
    return values;
  });
