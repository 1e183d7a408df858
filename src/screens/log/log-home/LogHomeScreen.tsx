import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BrandMark, Screen } from "../../../components";

export const LogHomeScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <Screen title={t("log.title")} helpArticleId="solver">
      <BrandMark />
    </Screen>
  );
};
