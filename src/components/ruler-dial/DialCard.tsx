import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Card } from "../card/Card";
import { Text } from "../text/Text";

/** `children` is a dial, which announces the label and the value itself. */
type Props = { label: string; valueText: string; children: ReactNode };

export const DialCard = ({ label, valueText, children }: Props): ReactElement => (
  <Card className="gap-1 pt-1">
    <View className="flex-row flex-wrap items-center justify-between" aria-hidden>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="value" tone="accent">
        {valueText}
      </Text>
    </View>
    {children}
  </Card>
);
