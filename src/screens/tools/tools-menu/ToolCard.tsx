import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Card, Icon, Text } from "../../../components";

type Props = {
  title: string;
  summary: string;
  thumbnail: ReactNode;
  onPress: () => void;
  /** Under the title, at the full width of the card. */
  children?: ReactNode;
};

export const ToolCard = ({ title, summary, thumbnail, onPress, children }: Props): ReactElement => (
  <Card onPress={onPress} accessibilityLabel={`${title}, ${summary}`} className="gap-2">
    <View className="flex-row items-center gap-3">
      {thumbnail}
      <View className="flex-1">
        <Text variant="heading" tone="accent">
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {summary}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="muted" />
    </View>
    {children}
  </Card>
);
