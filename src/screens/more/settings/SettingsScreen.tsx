import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen, SectionHeader, SegmentedControl } from "../../../components";
import { usePreference, useWriteOperation } from "../../../hooks";
import { THEME_NAMES } from "../../../theme";
import { UNIT_SYSTEMS } from "../../../units";

export const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();

  return (
    <Screen title={t("more.settings.title")} helpArticleId="settings">
      <SectionHeader title={t("more.settings.units")} />
      <SegmentedControl
        accessibilityLabel={t("more.settings.units")}
        options={UNIT_SYSTEMS.map((value) => ({
          value,
          label: t(`more.settings.unitSystems.${value}`),
        }))}
        value={usePreference("unitSystem")}
        onChange={(unitSystem) =>
          runWrite((database) => database.updatePreferences({ unitSystem }))
        }
      />
      <SectionHeader title={t("more.settings.theme")} />
      <SegmentedControl
        accessibilityLabel={t("more.settings.theme")}
        options={THEME_NAMES.map((value) => ({ value, label: t(`more.settings.themes.${value}`) }))}
        value={usePreference("theme")}
        onChange={(theme) => runWrite((database) => database.updatePreferences({ theme }))}
      />
    </Screen>
  );
};
