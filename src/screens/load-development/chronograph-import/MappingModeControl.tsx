import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MappingMode } from "../../../analytics";
import { SegmentedControl, Text } from "../../../components";
import type { ChargeNoun } from "../../../validation";

type Props = {
  mode: MappingMode;
  noun: ChargeNoun;
  shotsPerCharge: number;
  seriesCount: number;
  onChange: (mode: MappingMode) => void;
};

/** Offers only the modes that give different results. */
export const MappingModeControl = ({
  mode,
  noun,
  shotsPerCharge,
  seriesCount,
  onChange,
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const modes: MappingMode[] = ["sequential"];
  if (shotsPerCharge > 1) modes.push("round-robin");
  if (seriesCount > 1) modes.push("per-series");
  if (modes.length === 1) return null;

  return (
    <View className="gap-1">
      <SegmentedControl
        accessibilityLabel={t("chronograph.firingOrder")}
        options={modes.map((value) => ({ value, label: t(`chronograph.modes.${value}.name`) }))}
        value={mode}
        onChange={onChange}
      />
      <Text variant="caption" tone="muted">
        {t(`chronograph.modes.${mode}.hint`, { context: noun })}
      </Text>
    </View>
  );
};
