import { z } from "zod";

/** A select field whose option for "none" has the value "". */
export const optionalIdField = z.string().transform((id) => id || undefined);
