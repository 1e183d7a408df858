import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components";
import { DataSection } from "../backup/DataSection";
import { AppLockSection } from "./AppLockSection";
import { ClickDefaultSection } from "./ClickDefaultSection";
import { FieldLogSection } from "./FieldLogSection";
import { ThemeSection } from "./ThemeSection";
import { UnitSection } from "./UnitSection";

export const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <Screen title={t("more.settings.title")} helpArticleId="settings">
      <UnitSection />
      <ThemeSection />
      <ClickDefaultSection />
      <FieldLogSection />
      <AppLockSection />
      <DataSection />
    </Screen>
  );
};
