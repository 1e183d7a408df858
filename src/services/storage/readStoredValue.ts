import type { z } from "zod";

import type { KeyValueStore } from "../device";

/** Returns `undefined` if `key` is absent, is not JSON or fails `schema`. */
export const readStoredValue = <Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined => {
  const json = keyValueStore.getString(key);
  if (json === undefined) return undefined;

  try {
    return schema.safeParse(JSON.parse(json)).data;
  } catch {
    return undefined;
  }
};
