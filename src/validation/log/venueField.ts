import { z } from "zod";

import { nameField } from "../fields";
import { optionalIdField } from "./optionalIdField";

/** A stored venue by `id`, or the `name` of a venue that is added with the record. */
export const venueField = z.discriminatedUnion("isNew", [
  z.object({ isNew: z.literal(false), id: optionalIdField, name: z.string() }),
  z.object({ isNew: z.literal(true), id: optionalIdField, name: nameField }),
]);
