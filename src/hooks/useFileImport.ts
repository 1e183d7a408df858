import { useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo } from "react-native";

import type { FileSystem } from "../services/device";
import { consumeDocuments } from "../services/storage";
import { describeFileError } from "../services/tables";
import type { PickedDocument } from "../types/pickedDocument";
import { useServices } from "./useServices";

export type FileStepProps = { isBusy?: boolean; errorMessage?: string; onChoose: () => void };

type FileImportOptions<Content> = {
  /** A file that was picked or received before the screen opened. */
  initialDocument: PickedDocument | undefined;
  allowsMultiple?: boolean;
  /** `documents` is not empty. Rejects with a `RefusedFileError` to name the cause of a refusal. */
  readDocuments: (fileSystem: FileSystem, ...documents: PickedDocument[]) => Promise<Content>;
};

type FileImportState<Content> = Omit<FileStepProps, "onChoose"> & { content?: Content };

type FileImport<Content> = {
  content: Content | undefined;
  setContent: (content: Content | undefined) => void;
  fileStep: FileStepProps;
};

/** Picks, reads and deletes the files of an import. A cancelled picker changes nothing. */
export const useFileImport = <Content>({
  initialDocument,
  allowsMultiple,
  readDocuments,
}: FileImportOptions<Content>): FileImport<Content> => {
  const { documentPicker, fileSystem } = useServices();
  const [state, setState] = useState<FileImportState<Content>>({
    isBusy: initialDocument !== undefined,
  });

  const pickDocuments = async (): Promise<PickedDocument[]> => {
    if (allowsMultiple) return documentPicker.pickDocuments();
    const document = await documentPicker.pickDocument();
    return document ? [document] : [];
  };

  const showError = (error: unknown): void => {
    const errorMessage = describeFileError(error);
    setState({ errorMessage });
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(errorMessage);
  };

  const setContent = (content: Content | undefined): void => setState({ content });

  const openDocuments = (documents: PickedDocument[]): Promise<void> =>
    consumeDocuments(fileSystem, documents, () => readDocuments(fileSystem, ...documents))
      .then(setContent)
      .catch(showError);

  const openInitialDocument = useEffectEvent(() => {
    if (initialDocument) void openDocuments([initialDocument]);
  });
  useEffect(() => openInitialDocument(), []);

  const chooseDocuments = (): Promise<void> => {
    // Parsing blocks the thread, so the busy state is drawn while the picker is still open.
    setState({ content: state.content, isBusy: true });
    return pickDocuments()
      .then((documents) => (documents.length > 0 ? openDocuments(documents) : setState(state)))
      .catch(showError);
  };

  const { content, ...status } = state;
  return { content, setContent, fileStep: { ...status, onChoose: chooseDocuments } };
};
