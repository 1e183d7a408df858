import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LegendEntry } from "../../../components";

type Props = { hasVitalZone: boolean; hasEnergyLimit: boolean };

export const HuntingChartLegend = ({ hasVitalZone, hasEnergyLimit }: Props): ReactElement => {
  const { t } = useTranslation();
  const entries = [
    { name: "current", swatchClass: "h-[3px] w-4 bg-accent", isShown: true },
    { name: "optimal", swatchClass: "h-[3px] w-3 border-x-4 border-wind", isShown: hasVitalZone },
    { name: "zone", swatchClass: "h-3 w-4 bg-accent/20", isShown: hasVitalZone },
    {
      name: "energy",
      swatchClass: "h-3 w-4 border-l-2 border-danger bg-muted/20",
      isShown: hasEnergyLimit,
    },
  ] as const;

  return (
    <View className="flex-row flex-wrap gap-x-4" aria-hidden>
      {entries
        .filter((entry) => entry.isShown)
        .map(({ name, swatchClass }) => (
          <LegendEntry
            key={name}
            label={t(`solver.huntingRange.legend.${name}`)}
            swatchClass={swatchClass}
          />
        ))}
    </View>
  );
};
