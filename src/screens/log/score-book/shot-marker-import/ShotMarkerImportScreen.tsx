import { type ReactElement, useState } from "react";

import type { ShotMarkerString } from "../../../../services/shot-marker";
import type { ScreenProps } from "../../../../types";
import { DetailsStep } from "./DetailsStep";
import { FileStep } from "./FileStep";
import { StringsStep } from "./StringsStep";
import { useShotMarkerFile } from "./useShotMarkerFile";

export const ShotMarkerImportScreen = ({
  route,
}: ScreenProps<"ShotMarkerImport">): ReactElement => {
  const { file, isBusy, errorMessage, chooseFile } = useShotMarkerFile(route.params?.document);
  const [selection, setSelection] = useState<ShotMarkerString[]>([]);
  const [isConfirmed, setIsConfirmed] = useState(false);
  if (!file) return <FileStep isBusy={isBusy} errorMessage={errorMessage} onChoose={chooseFile} />;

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
      onChooseFile={chooseFile}
      onConfirm={() => setIsConfirmed(true)}
    />
  );
};
