import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../../../components";
import type { RankingChart } from "../../../services/reports";
import { bindUnits } from "../../../units";

export const RankingFindings = ({ findings }: Pick<RankingChart, "findings">): ReactElement => (
  <View>
    {findings.map(({ name, text }, index) => (
      <View
        key={index}
        accessible
        aria-label={`${name}: ${text}`}
        className="border-t border-border/50 py-2"
      >
        <Text variant="strong">{name}</Text>
        <Text variant="caption" tone="muted">
          {bindUnits(text)}
        </Text>
      </View>
    ))}
  </View>
);
