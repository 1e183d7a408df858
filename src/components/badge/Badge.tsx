import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../text/Text";

const BORDER_CLASSES = {
  muted: "border-muted",
  accent: "border-accent",
  wind: "border-wind",
  danger: "border-danger",
} as const;

type Props = { label: string; tone?: keyof typeof BORDER_CLASSES };

export const Badge = ({ label, tone = "muted" }: Props): ReactElement => (
  <View className={`border px-1.5 ${BORDER_CLASSES[tone]}`}>
    <Text variant="label" tone={tone}>
      {label}
    </Text>
  </View>
);
