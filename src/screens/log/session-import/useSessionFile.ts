import { useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { useServices } from "../../../hooks";
import { i18n } from "../../../i18n";
import type { Services } from "../../../services/device";
import {
  readSessionTables,
  SessionFileError,
  type SessionTable,
} from "../../../services/spreadsheet";
import { attemptCleanup } from "../../../services/storage";
import { assertTableFileSize, TableFileError } from "../../../services/tables";
import type { PickedDocument } from "../../../types/pickedDocument";

/** `id` differs for each picked file. */
export type SessionFile = { id: string; fileName: string; tables: SessionTable[] };

type FileState = { isBusy?: boolean; file?: SessionFile; errorMessage?: string };

/** Deletes `document`, also if it is refused. */
const readSessionFile = async (
  { createId, fileSystem }: Services,
  { temporaryUri, fileName }: PickedDocument,
): Promise<SessionFile> => {
  try {
    assertTableFileSize(fileSystem.getByteCount(temporaryUri) ?? 0);
    const tables = await readSessionTables(await fileSystem.readBytes(temporaryUri));
    return { id: createId(), fileName, tables };
  } finally {
    attemptCleanup(() => fileSystem.deleteFile(temporaryUri));
  }
};

const describeError = (error: unknown): string =>
  error instanceof TableFileError || error instanceof SessionFileError
    ? error.message
    : i18n.t("log.sessionImport.file.unreadable");

/** Starts by reading `initialDocument`, if there is one. */
export const useSessionFile = (
  initialDocument: PickedDocument | undefined,
): FileState & { chooseFile: () => Promise<void> } => {
  const services = useServices();
  const [state, setState] = useState<FileState>({ isBusy: initialDocument !== undefined });

  const openDocument = async (document: PickedDocument | undefined): Promise<void> => {
    if (!document) return setState({ file: state.file });

    setState({ isBusy: true });
    setState({ file: await readSessionFile(services, document) });
  };

  const showError = (error: unknown): void => {
    const errorMessage = describeError(error);
    setState({ errorMessage });
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(errorMessage);
  };

  const openInitialDocument = useEffectEvent(() => {
    if (initialDocument) Promise.resolve(initialDocument).then(openDocument).catch(showError);
  });
  useEffect(() => openInitialDocument(), []);

  const chooseFile = (): Promise<void> => {
    // Parsing blocks the thread, so the busy state is drawn while the picker is still open.
    setState({ file: state.file, isBusy: true });
    return services.documentPicker.pickDocument().then(openDocument).catch(showError);
  };

  return { ...state, chooseFile };
};
