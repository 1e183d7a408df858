import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Pressable, SectionHeader, SwitchRow, Text } from "../../../components";
import { THEME_PREFERENCES } from "../../../validation";
import { ThemePreview } from "./ThemePreview";
import { usePreferenceState } from "./usePreferenceState";

export const ThemeSection = (): ReactElement => {
  const { t } = useTranslation();
  const [selectedTheme, setSelectedTheme] = usePreferenceState("theme");
  const [hasScanlines, setHasScanlines] = usePreferenceState("hasScanlines");

  return (
    <>
      <SectionHeader title={t("more.settings.theme")} />
      <View
        role="radiogroup"
        aria-label={t("more.settings.theme")}
        className="flex-row flex-wrap gap-2"
      >
        {THEME_PREFERENCES.map((theme) => {
          const isSelected = theme === selectedTheme;
          return (
            <Pressable
              key={theme}
              role="radio"
              aria-label={t(`more.settings.themes.${theme}`)}
              aria-checked={isSelected}
              accessibilityHint={t(`more.settings.themeHints.${theme}`)}
              onPress={() => setSelectedTheme(theme)}
              className={`grow basis-2/5 border-2 active:opacity-70 ${isSelected ? "border-accent bg-accent" : "border-border bg-surface"}`}
            >
              <ThemePreview theme={theme} />
              <View className="px-2 py-1">
                <Text variant="heading" tone={isSelected ? "background" : "text"}>
                  {t(`more.settings.themes.${theme}`)}
                </Text>
                <Text variant="caption" tone={isSelected ? "background" : "muted"}>
                  {t(`more.settings.themeHints.${theme}`)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
      <SwitchRow
        label={t("more.settings.scanlines")}
        detail={t("more.settings.scanlinesDetail")}
        value={hasScanlines}
        onChange={setHasScanlines}
      />
    </>
  );
};
