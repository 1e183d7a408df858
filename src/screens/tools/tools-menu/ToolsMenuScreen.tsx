import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BrandMark, Screen } from "../../../components";

export const ToolsMenuScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <Screen title={t("tools.title")} helpArticleId="solver">
      <BrandMark />
    </Screen>
  );
};
