import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, Notice, Text } from "../../../components";
import type { BoxLabel } from "../../../services/reports/rifles";
import { bindSummaryParts, joinSummary } from "../../../units";
import { RecipeLine } from "../RecipeLine";

type Props = { label: BoxLabel };

export const BoxLabelPreview = ({
  label: { title, rifleName, summary, rows, warning, fields },
}: Props): ReactElement => (
  <Card tone="accent" className="gap-3">
    <View>
      <View className="border-b-2 border-border pb-2">
        <Text variant="strong" tone="accent">
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {bindSummaryParts(joinSummary([rifleName, summary]))}
        </Text>
      </View>
      {rows.map((row) => (
        <RecipeLine key={row.label} {...row} />
      ))}
    </View>
    {warning !== undefined && <Notice tone="danger" message={warning} />}
    <View className="flex-row flex-wrap gap-3">
      {fields.map(({ label, value }) => (
        <View key={label} className="grow flex-row items-end gap-2">
          <Text variant="label" tone="muted">
            {label}
          </Text>
          <Text variant="table" className="min-w-10 grow border-b border-muted">
            {value}
          </Text>
        </View>
      ))}
    </View>
  </Card>
);
