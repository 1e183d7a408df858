import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CollapsibleSection, Text } from "../../../components";
import type { RankingChart } from "../../../services/reports";
import { bindUnits } from "../../../units";

export const RankingFindings = ({ title, findings }: RankingChart): ReactElement | null => {
  const { t } = useTranslation();
  if (findings.length === 0) return null;

  return (
    <CollapsibleSection title={t("comparison.findings")} summary={title}>
      {findings.map(({ name, text }, index) => (
        <View key={index} accessible aria-label={`${name}: ${text}`}>
          <Text variant="strong">{name}</Text>
          <Text variant="caption" tone="muted">
            {bindUnits(text)}
          </Text>
        </View>
      ))}
    </CollapsibleSection>
  );
};
