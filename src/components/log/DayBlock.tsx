import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../text/Text";

type Props = { localDateTime: string };

/** The day of the month over the weekday, for a row under a month header. */
export const DayBlock = ({ localDateTime }: Props): ReactElement => (
  <View className="min-w-10 items-center">
    <Text variant="value" tone="accent">
      {format(localDateTime, "dd")}
    </Text>
    <Text variant="label" tone="muted">
      {format(localDateTime, "EEE")}
    </Text>
  </View>
);
