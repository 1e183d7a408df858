import { z } from "zod";

import { attemptCleanup } from "./attemptCleanup";
import type { Database } from "./database";
import { addTestPhotos } from "./operations/loadTestOperations";
import { storedObjectSchema } from "./readStoredValue";
import { getFormDraftUri, storePhotos } from "./recordFiles";
import { deleteTemporaryFiles, listImagePickerUris } from "./temporaryFiles";

const formDraftSchema = z.object({
  tabName: z.string(),
  /** The stack of the tab. The last route holds the form. */
  routes: z.array(z.object({ name: z.string(), params: storedObjectSchema.optional() })).min(1),
  values: z.looseObject({ photoNames: z.array(z.string()) }),
  isDirty: z.boolean(),
  /** A load test has no form for its photos, so the recovery adds the photo to this record. */
  photoOwner: z.object({ testId: z.string(), index: z.int().optional() }).optional(),
});

/** An open form, stored while the app is in the background. */
export type FormDraft = z.infer<typeof formDraftSchema>;

export const deleteFormDraft = (database: Database): void =>
  attemptCleanup(() => database.services.fileSystem.deleteFile(getFormDraftUri(database)));

/** Never fails: on a full phone the form stays in memory only. */
export const saveFormDraft = (database: Database, draft: FormDraft): void => {
  deleteFormDraft(database);
  attemptCleanup(() =>
    database.services.fileSystem.appendText(getFormDraftUri(database), JSON.stringify(draft)),
  );
};

/** The picker creates an empty file before it opens the camera, which then writes the photo to it. */
const storeUndeliveredPhotos = (database: Database): Promise<string[]> => {
  const { fileSystem } = database.services;
  const uris = listImagePickerUris(fileSystem).filter((uri) => fileSystem.getByteCount(uri));
  return storePhotos(database, uris);
};

/**
 * Removes the draft that an earlier run left, and returns it with any photo that the camera took
 * after that run ended. Returns `undefined` if it is unreadable or holds no change.
 */
export const recoverFormDraft = async (database: Database): Promise<FormDraft | undefined> => {
  const { fileSystem } = database.services;
  try {
    const json = new TextDecoder().decode(await fileSystem.readBytes(getFormDraftUri(database)));
    const draft = formDraftSchema.parse(JSON.parse(json));

    draft.values.photoNames.forEach((name) => database.newPhotoNames.add(name));
    const addedNames = await storeUndeliveredPhotos(database);
    if (!draft.isDirty && addedNames.length === 0) return undefined;

    if (draft.photoOwner) addTestPhotos(database, draft.photoOwner, addedNames);
    else draft.values.photoNames.push(...addedNames);
    return draft;
  } catch {
    return undefined;
  } finally {
    deleteFormDraft(database);
    attemptCleanup(() => deleteTemporaryFiles(fileSystem));
  }
};
