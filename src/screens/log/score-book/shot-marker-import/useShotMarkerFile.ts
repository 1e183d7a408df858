import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { useServices } from "../../../../hooks";
import { i18n } from "../../../../i18n";
import type { FileSystem } from "../../../../services/device";
import { parseShotMarkerFile, type ShotMarkerFile } from "../../../../services/shot-marker";
import { describeFileError, parseTableDocument } from "../../../../services/tables";
import type { PickedDocument } from "../../../../types/pickedDocument";

export type NamedFile = ShotMarkerFile & { fileName: string };

type FileState = { isBusy?: boolean; file?: NamedFile; errorMessage?: string };

const reportFailure = (error: unknown): FileState => {
  const errorMessage = describeFileError(error, i18n.t("log.shotMarker.file.unreadable"));
  // iOS has no live regions.
  AccessibilityInfo.announceForAccessibility(errorMessage);
  return { errorMessage };
};

const readDocument = async (
  fileSystem: FileSystem,
  document: PickedDocument,
): Promise<FileState> => {
  const { strings } = await parseTableDocument(fileSystem, document, parseShotMarkerFile);
  return { file: { strings, fileName: document.fileName } };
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
