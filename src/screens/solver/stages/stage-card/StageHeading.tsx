import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../../../../components";
import { formatQuantity, joinSummary } from "../../../../units";
import type { AirConditions } from "../../../../validation";

type Props = { name: string; air: AirConditions };

export const StageHeading = ({ name, air }: Props): ReactElement => (
  <View className="-mb-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
    <Text role="heading" variant="strong" className="max-w-full shrink">
      {name}
    </Text>
    <Text variant="caption" tone="muted">
      {joinSummary([air.temperature, air.pressure].map(formatQuantity))}
    </Text>
  </View>
);
