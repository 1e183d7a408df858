import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, Pressable, Text } from "../../components";

type Props = {
  icon: LucideIcon;
  label: string;
  /** Shows a badge, which screen readers announce with this text. */
  badgeLabel?: string;
  isSelected: boolean;
  onPress: () => void;
};

export const TabButton = ({
  icon,
  label,
  badgeLabel,
  isSelected,
  onPress,
}: Props): ReactElement => (
  <Pressable
    role="tab"
    aria-label={badgeLabel ? `${label}, ${badgeLabel}` : label}
    aria-selected={isSelected}
    onPress={onPress}
    className="flex-1 items-center gap-0.5 pb-1.5 pt-2 active:bg-accent/20"
  >
    <Icon icon={icon} tone={isSelected ? "accent" : "muted"} size={22} />
    {badgeLabel && (
      <View className="absolute left-1/2 top-1 ml-3 w-4 items-center bg-wind">
        <Text variant="caption" tone="background" maxFontSizeMultiplier={1}>
          !
        </Text>
      </View>
    )}
    <View className={`px-0.5 ${isSelected ? "bg-accent" : ""}`}>
      <Text variant="label" tone={isSelected ? "background" : "muted"} maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </View>
  </Pressable>
);
