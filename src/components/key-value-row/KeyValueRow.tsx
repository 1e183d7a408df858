import type { ReactElement } from "react";
import { View } from "react-native";

import { NO_VALUE } from "../../units";
import { Text, type Tone } from "../text/Text";

type Props = { label: string; value: string | undefined; tone?: Tone };

export const KeyValueRow = ({ label, value = NO_VALUE, tone }: Props): ReactElement => (
  <View
    accessible
    aria-label={`${label}: ${value}`}
    className="flex-row flex-wrap items-baseline justify-between gap-x-3 border-b border-border/50 py-2.5"
  >
    <Text variant="label" tone="muted">
      {label}
    </Text>
    <Text variant="table" tone={tone} className="shrink grow text-right">
      {value}
    </Text>
  </View>
);
