import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../../components";
import type { RecipeRow } from "../../services/reports/rifles";

export const RecipeLine = ({ label, value, valueDetail, isStrong }: RecipeRow): ReactElement => (
  <View
    accessible
    aria-label={`${label}: ${[value, valueDetail].filter(Boolean).join(", ")}`}
    className="flex-row flex-wrap items-baseline justify-end gap-x-2 border-b border-border/50 py-2.5"
  >
    <Text variant="label" tone="muted" className="grow">
      {label}
    </Text>
    <Text variant={isStrong ? "strong" : "table"} className="max-w-full text-right">
      {value}
    </Text>
    {valueDetail !== undefined && (
      <Text variant="caption" tone="muted" className="max-w-full text-right">
        {valueDetail}
      </Text>
    )}
  </View>
);
