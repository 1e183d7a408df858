import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SpeciesTotals } from "../../../analytics";
import { FractionBar, Text } from "../../../components";
import { describeSexes } from "../../../services/reports/log";
import { joinSummary } from "../../../units";

/** `fraction` is the species' share of all animals taken. */
type Props = { totals: SpeciesTotals; fraction: number };

export const SpeciesBar = ({ totals, fraction }: Props): ReactElement => {
  const { t } = useTranslation();
  const name = totals.species ?? t("log.season.noSpecies");
  const counts = joinSummary([
    t("log.number", { value: totals.takenCount }),
    describeSexes(totals),
  ]);

  return (
    <View accessible aria-label={`${name}: ${counts}`} className="gap-0.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong" tone="muted" className="max-w-full shrink">
          {name}
        </Text>
        <Text variant="caption" className="shrink">
          {counts}
        </Text>
      </View>
      <FractionBar fraction={fraction} />
    </View>
  );
};
