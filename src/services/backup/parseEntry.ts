import { z } from "zod";

import { photoNameSchema } from "../../validation";
import { BackupError } from "./backupError";
import type { BackupSection } from "./backupFormat";

export type SectionEntry = { section: BackupSection; index?: number; value: unknown };

/**
 * The native decoders skip foreign characters, which would corrupt a photo silently. `z.base64`
 * decodes the whole text to check it.
 */
const isBase64 = (text: string): boolean =>
  text.length % 4 === 0 && /^[A-Za-z0-9+/]+={0,2}$/.test(text);

const photoSchema = z.object({ name: z.string(), base64: z.string().refine(isBase64) });

export const parseEntry = <Value>(
  schema: z.ZodType<Value>,
  { section, index, value }: SectionEntry,
): Value => {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const reason = index === undefined ? "invalidSection" : "invalidRecord";
  const fieldPath = result.error.issues[0].path.join(".");
  throw new BackupError({ reason, section, index, value: fieldPath || section }, result.error);
};

export const parsePhotoEntry = (entry: SectionEntry): z.infer<typeof photoSchema> => {
  const photo = parseEntry(photoSchema, entry);
  if (!photoNameSchema.safeParse(photo.name).success) {
    throw new BackupError({ reason: "invalidPhotoName", value: photo.name });
  }
  return photo;
};
