import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { Icon } from "../icon/Icon";
import { Pressable } from "../pressable/Pressable";
import type { Tone } from "../text/Text";

type Props = {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  tone?: Tone;
  hasBorder?: boolean;
  isDisabled?: boolean;
  /** Accepts rapid taps, for a step button. */
  isRepeatable?: boolean;
  className?: string;
};

export const IconButton = ({
  icon,
  accessibilityLabel,
  onPress,
  tone,
  hasBorder = true,
  isDisabled = false,
  isRepeatable,
  className = "",
}: Props): ReactElement => (
  <Pressable
    role="button"
    aria-label={accessibilityLabel}
    disabled={isDisabled}
    isRepeatable={isRepeatable}
    onPress={onPress}
    className={`h-12 w-12 items-center justify-center active:bg-accent/20 ${hasBorder ? "border-2 border-border" : ""} ${isDisabled ? "opacity-40" : ""} ${className}`}
  >
    <Icon icon={icon} tone={tone} size={hasBorder ? 20 : 24} />
  </Pressable>
);
