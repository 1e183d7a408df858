import { z } from "zod";

import { createDecimalSchema } from "../fields";
import { LATITUDE_RULE, LONGITUDE_RULE } from "./rules";

/** Decimal degrees. South and west are negative. */
export const coordinatesSchema = z.object({
  latitude: createDecimalSchema(LATITUDE_RULE),
  longitude: createDecimalSchema(LONGITUDE_RULE),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;
