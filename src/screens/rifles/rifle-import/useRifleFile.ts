import { useEffect, useState } from "react";

import { useServices } from "../../../hooks";
import { readRifleFile, type RifleFileResult } from "../../../services/rifle-file";
import type { PickedDocument } from "../../../types/pickedDocument";

type RifleFileState = { result?: RifleFileResult; isBusy: boolean };

/** Reads `document`, if there is one, and each file that `chooseFile` picks. */
export const useRifleFile = (
  document: PickedDocument | undefined,
): RifleFileState & { chooseFile: () => Promise<void> } => {
  const { documentPicker, fileSystem } = useServices();
  const [state, setState] = useState<RifleFileState>({ isBusy: document !== undefined });

  useEffect(() => {
    if (!document) return;
    void readRifleFile(fileSystem, document).then((result) => setState({ result, isBusy: false }));
  }, [document, fileSystem]);

  const chooseFile = async (): Promise<void> => {
    setState({ isBusy: true });
    const result = await documentPicker.pickDocument().then(
      (pickedDocument) => pickedDocument && readRifleFile(fileSystem, pickedDocument),
      () => ({ refusal: "unreadable" }) as const,
    );
    setState({ result, isBusy: false });
  };

  return { ...state, chooseFile };
};
