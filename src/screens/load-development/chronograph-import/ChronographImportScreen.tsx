import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../../types";
import { LoadTestGate } from "../shared/LoadTestGate";
import { ImportSteps } from "./ImportSteps";
import { PreviewStep } from "./PreviewStep";

export const ChronographImportScreen = ({
  route,
}: ScreenProps<"ChronographImport">): ReactElement => {
  const { t } = useTranslation();
  const { testId, document } = route.params;

  return (
    <ImportSteps document={document} seriesHint={t("chronograph.series.hint")}>
      {(selection) => (
        <LoadTestGate testId={testId}>
          {({ test, charges }) => <PreviewStep test={test} charges={charges} {...selection} />}
        </LoadTestGate>
      )}
    </ImportSteps>
  );
};
