import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../../../components";
import type { ChargeResult } from "../../../validation";
import { ChargeProgressBar } from "./ChargeProgressBar";
import { describeProgress } from "./describeProgress";

type Props = { charges: readonly ChargeResult[] };

export const RecordingProgress = ({ charges }: Props): ReactElement => (
  <View className="mt-2 gap-1">
    <ChargeProgressBar charges={charges} />
    <Text variant="caption" tone="wind">
      {describeProgress(charges)}
    </Text>
  </View>
);
