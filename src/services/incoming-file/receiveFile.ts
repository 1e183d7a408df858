import { i18n } from "../../i18n";
import type { PickedDocument } from "../../types/pickedDocument";
import type { Services } from "../device";
import { attemptCleanup, INCOMING_DIRECTORY_NAME } from "../storage";
import { TableFileError } from "../tables";
import { type FileKind, identifyFile } from "./identifyFile";

type ReceivedFile =
  | { kind: FileKind; document: PickedDocument }
  /** `message` is translated and can be shown as it is. */
  | { kind: "refused"; message: string };

/** An Android `content:` URI often ends in an id instead of a name. */
const getFileName = (uri: string): string =>
  /[^/:]+\.[a-z]\w{1,7}$/i.exec(decodeURIComponent(uri))?.[0] ?? i18n.t("tables.incoming.unnamed");

/** Copies an incoming file into the cache and identifies it. Deletes the copy of a refused one. */
export const receiveFile = async (
  { createId, fileSystem, incomingFiles }: Services,
  uri: string,
): Promise<ReceivedFile> => {
  const temporaryUri = fileSystem.getCacheUri(INCOMING_DIRECTORY_NAME, createId());
  const refuseFile = (message: string): ReceivedFile => {
    attemptCleanup(() => fileSystem.deleteFile(temporaryUri));
    return { kind: "refused", message };
  };

  try {
    await incomingFiles.copyFile(uri, temporaryUri);
    const kind = await identifyFile(fileSystem, temporaryUri);
    if (!kind) return refuseFile(i18n.t("tables.incoming.kinds"));
    return { kind, document: { temporaryUri, fileName: getFileName(uri) } };
  } catch (error) {
    return refuseFile(
      error instanceof TableFileError ? error.message : i18n.t("tables.incoming.unreadable"),
    );
  }
};
