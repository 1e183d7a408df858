import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Pressable } from "../pressable/Pressable";
import { Text } from "../text/Text";

type Props = { label: string; detail?: string; value: boolean; onChange: (value: boolean) => void };

export const SwitchRow = ({ label, detail, value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-3 border-2 border-border bg-surface px-3 py-2 active:bg-accent/20"
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <View
        className={`min-w-16 items-center justify-between gap-1 border-2 p-1 ${value ? "flex-row border-accent bg-accent" : "flex-row-reverse border-border"}`}
      >
        <Text variant="label" tone={value ? "background" : "muted"} className="px-0.5">
          {t(value ? "common.on" : "common.off")}
        </Text>
        <View className={`h-5 w-5 ${value ? "bg-background" : "bg-border"}`} />
      </View>
    </Pressable>
  );
};
