import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { useServices } from "../../../hooks";
import { i18n } from "../../../i18n";
import type { Services } from "../../../services/device";
import {
  parseShotMarkerFile,
  type ShotMarkerFile,
  ShotMarkerFileError,
} from "../../../services/shot-marker";
import { attemptCleanup } from "../../../services/storage";
import { assertTableFileSize, TableFileError } from "../../../services/tables";
import type { PickedDocument } from "../../../types/pickedDocument";

export type NamedFile = ShotMarkerFile & { fileName: string };

type FileState = { isBusy?: boolean; file?: NamedFile; errorMessage?: string };

const reportFailure = (error: unknown): FileState => {
  const isRefusal = error instanceof TableFileError || error instanceof ShotMarkerFileError;
  const errorMessage = isRefusal ? error.message : i18n.t("log.shotMarker.file.unreadable");
  // iOS has no live regions.
  AccessibilityInfo.announceForAccessibility(errorMessage);
  return { errorMessage };
};

/** Deletes the temporary copy, also if it is refused. */
const readDocument = async (
  fileSystem: Services["fileSystem"],
  { temporaryUri, fileName }: PickedDocument,
): Promise<FileState> => {
  try {
    assertTableFileSize(fileSystem.getByteCount(temporaryUri) ?? 0);
    const { strings } = await parseShotMarkerFile(await fileSystem.readBytes(temporaryUri));
    return { file: { strings, fileName } };
  } finally {
    attemptCleanup(() => fileSystem.deleteFile(temporaryUri));
  }
};

/** Reads `initialDocument`, if there is one, and each document that the user picks. */
export const useShotMarkerFile = (
  initialDocument: PickedDocument | undefined,
): FileState & { chooseFile: () => Promise<void> } => {
  const { documentPicker, fileSystem } = useServices();
  const [state, setState] = useState<FileState>({ isBusy: initialDocument !== undefined });

  useEffect(() => {
    if (!initialDocument) return;
    void readDocument(fileSystem, initialDocument).catch(reportFailure).then(setState);
  }, [fileSystem, initialDocument]);

  const chooseFile = (): Promise<void> => {
    // Parsing blocks the thread, so the busy state is drawn while the picker is still open.
    setState({ isBusy: true });
    return documentPicker
      .pickDocument()
      .then((document) => (document ? readDocument(fileSystem, document) : state))
      .catch(reportFailure)
      .then(setState);
  };

  return { ...state, chooseFile };
};
