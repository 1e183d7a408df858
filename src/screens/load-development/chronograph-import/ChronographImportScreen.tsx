import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components";
import type { ScreenProps } from "../../../types";
import { LoadTestGate } from "../shared/LoadTestGate";
import { TestIdentityCard } from "../shared/TestIdentityCard";

export const ChronographImportScreen = ({
  route,
}: ScreenProps<"ChronographImport">): ReactElement => {
  const { t } = useTranslation();

  return (
    <LoadTestGate testId={route.params.testId}>
      {(records) => (
        <Screen title={t("chronograph.title")} helpArticleId="loadTestRecording">
          <TestIdentityCard {...records} />
        </Screen>
      )}
    </LoadTestGate>
  );
};
