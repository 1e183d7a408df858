import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { BarrelHistory } from "../../../../analytics";
import { Text } from "../../../../components";
import { joinSummary } from "../../../../units";

type Props = { part: BarrelHistory["parts"][number] };

export const RoundCountRow = ({
  part: { source, roundCount, duplicateRoundCount },
}: Props): ReactElement => {
  const { t } = useTranslation();
  const label = t(`barrels.parts.${source}`);
  const value = t("log.number", { value: roundCount });
  const note = duplicateRoundCount > 0 && t("barrels.duplicates", { total: duplicateRoundCount });

  return (
    <View
      accessible
      aria-label={joinSummary([`${label}: ${value}`, note])}
      className="border-b border-border/50 py-2"
    >
      <View className="flex-row items-baseline justify-between gap-x-3">
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text variant="strong">{value}</Text>
      </View>
      {note && <Text variant="caption">{note}</Text>}
    </View>
  );
};
