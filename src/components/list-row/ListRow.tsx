import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { bindSummaryParts } from "../../units";
import { Card } from "../card/Card";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

type Props = {
  title: string;
  /** A line in the text colour, above `detail`. */
  subtitle?: string;
  /** A muted line. */
  detail?: string;
  onPress: () => void;
  variant?: "box" | "hairline";
  leading?: ReactNode;
  /** Beside the title, or under it if both do not fit. */
  badge?: ReactNode;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  /** Defaults to the lines of text. */
  accessibilityLabel?: string;
  children?: ReactNode;
};

export const ListRow = ({
  title,
  subtitle,
  detail,
  onPress,
  variant,
  leading,
  badge,
  trailingIcon = ChevronRight,
  isSelected = false,
  accessibilityLabel,
  children,
}: Props): ReactElement => (
  <Card
    variant={variant}
    onPress={onPress}
    accessibilityLabel={accessibilityLabel ?? [title, subtitle, detail].filter(Boolean).join(", ")}
    isSelected={isSelected}
    tone={isSelected ? "accent" : "border"}
    className="min-h-14 flex-row items-center gap-3 py-2"
  >
    {leading}
    <View className="flex-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
        <Text variant="strong" className="max-w-full shrink">
          {title}
        </Text>
        {badge}
      </View>
      {subtitle ? <Text variant="caption">{bindSummaryParts(subtitle)}</Text> : null}
      {detail ? (
        <Text variant="caption" tone="muted">
          {bindSummaryParts(detail)}
        </Text>
      ) : null}
      {children}
    </View>
    <Icon icon={trailingIcon} tone={isSelected ? "accent" : "muted"} />
  </Card>
);
