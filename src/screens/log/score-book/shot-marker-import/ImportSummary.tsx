import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, Text } from "../../../../components";
import type { ShotMarkerString } from "../../../../services/shot-marker";
import { bindSummaryParts } from "../../../../units";
import { describeSource } from "./describeSource";

type Props = { sources: readonly ShotMarkerString[] };

export const ImportSummary = ({ sources }: Props): ReactElement => (
  <Card tone="accent" className="gap-2">
    {sources.map(describeSource).map(({ total, scores, detail }, index) => (
      <View key={index} accessible>
        <Text variant={total ? "value" : "strong"} tone="accent">
          {total ?? scores}
        </Text>
        <Text variant="caption" tone="muted">
          {bindSummaryParts(detail)}
        </Text>
      </View>
    ))}
  </Card>
);
