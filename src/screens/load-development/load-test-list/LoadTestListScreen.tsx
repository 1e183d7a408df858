import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BrandMark, Screen } from "../../../components";

export const LoadTestListScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <Screen title={t("loadDevelopment.title")} helpArticleId="solver">
      <BrandMark />
    </Screen>
  );
};
