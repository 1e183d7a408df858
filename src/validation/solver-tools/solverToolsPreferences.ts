import { z } from "zod";

export const solverToolsPreferencesSchema = z.object({});
