import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Card, Icon, Text } from "../../../components";

type Props = { tone: "wind" | "danger"; title: string; message: string; children: ReactNode };

export const WarningCard = ({ tone, title, message, children }: Props): ReactElement => (
  <Card tone={tone} className="gap-3">
    <View className="flex-row items-center gap-2">
      <Icon icon={TriangleAlert} tone={tone} />
      <Text role="heading" variant="heading" tone={tone} className="flex-1">
        {title}
      </Text>
    </View>
    <Text>{message}</Text>
    {children}
  </Card>
);
