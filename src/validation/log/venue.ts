import { z } from "zod";

import { idSchema, nameSchema, notesSchema } from "../fields";

export const venueSchema = z.object({ id: idSchema, name: nameSchema, notes: notesSchema });

export type Venue = z.infer<typeof venueSchema>;
