import { type ReactElement, useState } from "react";

import { useFileImport } from "../../../../hooks";
import { parseShotMarkerFile, type ShotMarkerString } from "../../../../services/shot-marker";
import { readTableBytes } from "../../../../services/tables";
import type { ScreenProps } from "../../../../types";
import { DetailsStep } from "./DetailsStep";
import { FileStep } from "./FileStep";
import { StringsStep } from "./StringsStep";

export const ShotMarkerImportScreen = ({
  route,
}: ScreenProps<"ShotMarkerImport">): ReactElement => {
  const { content: file, fileStep } = useFileImport({
    initialDocument: route.params?.document,
    readDocuments: async (fileSystem, { temporaryUri, fileName }) => {
      const bytes = await readTableBytes(fileSystem, temporaryUri);
      return { ...(await parseShotMarkerFile(bytes)), fileName };
    },
  });
  const [selection, setSelection] = useState<ShotMarkerString[]>([]);
  const [isConfirmed, setIsConfirmed] = useState(false);
  if (!file) return <FileStep {...fileStep} />;

  // The selection of an earlier file no longer applies.
  const sources = file.strings.filter((source) => selection.includes(source));
  return isConfirmed && sources.length > 0 ? (
    <DetailsStep
      sources={sources}
      target={route.params ?? {}}
      onBack={() => setIsConfirmed(false)}
    />
  ) : (
    <StringsStep
      file={file}
      selection={sources}
      onChange={setSelection}
      onChooseFile={fileStep.onChoose}
      onConfirm={() => setIsConfirmed(true)}
    />
  );
};
