import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../../../types";
import { ImportSteps } from "../../chronograph-import/ImportSteps";
import { createImportedReadings, findReadingCountError } from "./createImportedReadings";
import { EditorRedirect } from "./EditorRedirect";

export const StringImportScreen = ({
  route,
}: ScreenProps<"VelocityStringImport">): ReactElement => {
  const { t } = useTranslation();
  const { document, returnsToEditor = false } = route.params ?? {};

  return (
    <ImportSteps
      document={document}
      seriesHint={t("velocityStrings.import.seriesHint")}
      findSelectionError={findReadingCountError}
    >
      {({ series }) => (
        <EditorRedirect
          imported={createImportedReadings(series)}
          returnsToEditor={returnsToEditor}
        />
      )}
    </ImportSteps>
  );
};
