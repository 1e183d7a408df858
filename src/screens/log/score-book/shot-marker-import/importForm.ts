import { z } from "zod";

import {
  convertShots,
  type ImportValues,
  type ShotMarkerString,
} from "../../../../services/shot-marker";
import type { DisplayUnits } from "../../../../units/unitSystem";
import {
  createFieldQuantity,
  DISTANCE_RULE,
  type FaceForm,
  type StringSessionForm,
  stringSessionFormSchema,
} from "../../../../validation";
import { createFaceField } from "../shared/createFaceField";

type ImportForm = StringSessionForm & { face: FaceForm };

const unusedFaceField = z.custom<FaceForm>().transform(() => undefined);

/** The face is required only if there are `facelessSources`, whose face the app does not know. */
export const createImportSchema = (
  facelessSources: readonly ShotMarkerString[],
): z.ZodType<ImportValues, ImportForm> =>
  stringSessionFormSchema.extend({
    face:
      facelessSources.length > 0
        ? createFaceField(facelessSources.flatMap(convertShots))
        : unusedFaceField,
  });

export const createBlankFaceForm = (units: DisplayUnits): FaceForm => ({
  discipline: "",
  faceDistanceM: "",
  distance: createFieldQuantity(DISTANCE_RULE, units),
});
