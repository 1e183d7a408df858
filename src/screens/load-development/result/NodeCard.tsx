import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type TextStyle, View } from "react-native";

import { findNode, type LoadTestRecords } from "../../../analytics";
import { Card, Notice, Text } from "../../../components";
import { useDisplayUnits } from "../../../hooks";
import { describeNode, formatChargeRange, listLimitNotes } from "../../../services/reports";
import { formatQuantity } from "../../../units";

/** The longest range, "100.25–100.75", fits the narrowest screen at this size. */
const RANGE_STYLE: TextStyle = { fontSize: 32, lineHeight: 44 };

export const NodeCard = (records: LoadTestRecords): ReactElement => {
  const { t } = useTranslation();
  const units = useDisplayUnits();
  const { test } = records;
  const node = findNode(records);

  return (
    <Card tone={node ? "accent" : "wind"} className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-6">
        <Text variant="label" tone="muted">
          {t("loadDevelopment.node.title")}
        </Text>
        <Text variant="caption" tone="muted">
          {t("loadDevelopment.result.shotAt")}{" "}
          <Text variant="strong">{formatQuantity(test.distance)}</Text>
        </Text>
      </View>
      {node ? (
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="value" tone="accent" maxFontSizeMultiplier={1} style={RANGE_STYLE}>
            {formatChargeRange(node.charges)}
          </Text>
          <Text variant="caption" tone="muted">
            {test.startCharge.unit}
          </Text>
        </View>
      ) : (
        <Text variant="value" tone="wind">
          {t("loadDevelopment.node.none")}
        </Text>
      )}
      <Text variant="caption" tone="muted">
        {describeNode(records, units)}
      </Text>
      {listLimitNotes(records).map((note) => (
        <Notice key={note} tone="danger" message={note} />
      ))}
    </Card>
  );
};
