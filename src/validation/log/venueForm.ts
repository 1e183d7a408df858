import { z } from "zod";

import type { DisplayUnits } from "../../units/unitSystem";
import { createFieldQuantity, createOptionalQuantityField, nameField, notesField } from "../fields";
import { DISTANCE_RULE } from "../solver";
import { BLANK_COORDINATES, coordinatesField } from "./coordinatesField";
import { type Venue, VENUE_TYPES } from "./venue";

export const venueFormSchema = z.object({
  name: nameField,
  type: z.enum(VENUE_TYPES),
  maximumDistance: createOptionalQuantityField(DISTANCE_RULE),
  coordinates: coordinatesField,
  notes: notesField,
});

export const createVenueForm = (
  venue: Venue | undefined,
  units: DisplayUnits,
): z.input<typeof venueFormSchema> => ({
  name: venue?.name ?? "",
  type: venue?.type ?? "range",
  maximumDistance: venue?.maximumDistance ?? createFieldQuantity(DISTANCE_RULE, units),
  coordinates: venue?.coordinates ?? BLANK_COORDINATES,
  notes: venue?.notes ?? "",
});
