import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { bindUnits } from "../../units";
import { Card } from "../card/Card";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

type Props = {
  icon: LucideIcon;
  title: string;
  message: string;
  isWarning?: boolean;
  children?: ReactNode;
};

/** Takes the position of a result while an input is missing or refused. */
export const MessageCard = ({ icon, title, message, isWarning, children }: Props): ReactElement => {
  const tone = isWarning ? "wind" : "accent";

  return (
    <Card tone={isWarning ? "wind" : "border"} className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} tone={tone} size={24} />
        <Text role="heading" variant="heading" tone={tone} className="flex-1">
          {title}
        </Text>
      </View>
      <Text tone="muted">{bindUnits(message)}</Text>
      {children}
    </Card>
  );
};
