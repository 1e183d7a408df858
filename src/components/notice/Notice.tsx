import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { bindUnits } from "../../units";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

/** `muted` is information, `wind` a warning and `danger` an error. */
type Props = { message: string; tone?: "muted" | "wind" | "danger" };

export const Notice = ({ message, tone = "muted" }: Props): ReactElement => (
  <View
    className="flex-row gap-1.5"
    aria-live="polite"
    collapsable={false}
    role={tone === "danger" ? "alert" : undefined}
  >
    <View className="pt-px">
      <Icon icon={tone === "muted" ? Info : TriangleAlert} tone={tone} size={16} />
    </View>
    <Text variant="caption" tone={tone} className="flex-1">
      {bindUnits(message)}
    </Text>
  </View>
);
