import { type ChronographFile, parseChronographFile } from "../../../services/chronograph";
import type { Services } from "../../../services/device";
import { attemptCleanup } from "../../../services/storage";
import { assertTableFileSize } from "../../../services/tables";

export type PickedFile = ChronographFile & { fileName: string };

/** Resolves to `undefined` on cancel. The picker's copy is deleted, also if it is refused. */
export const pickChronographFile = async ({
  documentPicker,
  fileSystem,
}: Services): Promise<PickedFile | undefined> => {
  const document = await documentPicker.pickDocument();
  if (!document) return undefined;

  const { temporaryUri, fileName } = document;
  try {
    assertTableFileSize(fileSystem.getByteCount(temporaryUri) ?? 0);
    return { ...(await parseChronographFile(await fileSystem.readBytes(temporaryUri))), fileName };
  } finally {
    attemptCleanup(() => fileSystem.deleteFile(temporaryUri));
  }
};
