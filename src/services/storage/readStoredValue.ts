import { z } from "zod";

import type { KeyValueStore } from "../device";

export const storedObjectSchema = z.record(z.string(), z.unknown());
export type StoredObject = z.infer<typeof storedObjectSchema>;

/** Returns `undefined` if `json` is absent, is not JSON or fails `schema`. */
export const parseStoredValue = <Value>(
  json: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined => {
  if (json === undefined) return undefined;

  try {
    return schema.safeParse(JSON.parse(json)).data;
  } catch {
    return undefined;
  }
};

export const readStoredValue = <Value>(
  source: Pick<KeyValueStore, "getString">,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined => parseStoredValue(source.getString(key), schema);
