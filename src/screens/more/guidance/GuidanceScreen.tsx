import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components";
import { ArticleBrowser } from "./ArticleBrowser";

export const GuidanceScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <Screen title={t("more.guidance.title")} helpArticleId="guidance" isScrollable={false}>
      <ArticleBrowser />
    </Screen>
  );
};
