import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type TextStyle, View } from "react-native";

import type { LoadTestRecords } from "../../../analytics";
import { Card, Notice, Text } from "../../../components";
import type { TestOutcome } from "../../../services/reports";
import { bindSummaryParts, bindUnits, formatQuantity, joinSummary } from "../../../units";

/** The longest range, "100.25–100.75", fits the narrowest screen at this size. */
const LARGE_VALUE_STYLE: TextStyle = { fontSize: 32, lineHeight: 44 };
const MAXIMUM_LARGE_CHARACTER_COUNT = 13;

type Props = TestOutcome & { records: LoadTestRecords };

export const OutcomeCard = ({
  title,
  value,
  emptyText,
  explanation,
  warnings,
  records: { test, rifle },
}: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <Card tone={value ? "accent" : "wind"} className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-6">
        <Text variant="label" tone="muted">
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {t("loadDevelopment.result.shotAt")}{" "}
          <Text variant="strong">{formatQuantity(test.distance)}</Text>
        </Text>
      </View>
      {value ? (
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text
            variant="value"
            tone="accent"
            maxFontSizeMultiplier={1}
            className="shrink"
            style={
              value.text.length <= MAXIMUM_LARGE_CHARACTER_COUNT ? LARGE_VALUE_STYLE : undefined
            }
          >
            {value.text}
          </Text>
          {value.unit && (
            <Text variant="caption" tone="muted">
              {value.unit}
            </Text>
          )}
        </View>
      ) : (
        <Text variant="value" tone="wind">
          {emptyText}
        </Text>
      )}
      <Text variant="caption" tone="muted" numberOfLines={2} className="mb-1">
        {bindSummaryParts(joinSummary([test.powder, rifle.name]))}
      </Text>
      <View className="border-t border-border pt-2">
        <Text variant="caption">{bindUnits(explanation)}</Text>
      </View>
      {warnings.map((warning) => (
        <Notice key={warning} tone="danger" message={warning} />
      ))}
    </Card>
  );
};
