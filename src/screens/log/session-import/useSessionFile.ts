import { useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { useServices } from "../../../hooks";
import { i18n } from "../../../i18n";
import { readSessionTables, type SessionTable } from "../../../services/spreadsheet";
import { describeFileError, parseTableDocument } from "../../../services/tables";
import type { PickedDocument } from "../../../types/pickedDocument";

/** `id` differs for each picked file. */
export type SessionFile = { id: string; fileName: string; tables: SessionTable[] };

type FileState = { isBusy?: boolean; file?: SessionFile; errorMessage?: string };

/** Starts by reading `initialDocument`, if there is one. */
export const useSessionFile = (
  initialDocument: PickedDocument | undefined,
): FileState & { chooseFile: () => Promise<void> } => {
  const { createId, documentPicker, fileSystem } = useServices();
  const [state, setState] = useState<FileState>({ isBusy: initialDocument !== undefined });

  const openDocument = async (document: PickedDocument | undefined): Promise<void> => {
    if (!document) return setState({ file: state.file });

    setState({ isBusy: true });
    const tables = await parseTableDocument(fileSystem, document, readSessionTables);
    setState({ file: { id: createId(), fileName: document.fileName, tables } });
  };

  const showError = (error: unknown): void => {
    const errorMessage = describeFileError(error, i18n.t("log.sessionImport.file.unreadable"));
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
    return documentPicker.pickDocument().then(openDocument).catch(showError);
  };

  return { ...state, chooseFile };
};
