import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { useAppTheme } from "../../hooks";
import { Icon } from "../icon/Icon";
import { Pressable } from "../pressable/Pressable";
import { Text } from "../text/Text";

const VARIANTS = {
  primary: { tone: "background", containerClass: "border-accent bg-accent active:opacity-70" },
  secondary: { tone: "accent", containerClass: "border-accent active:bg-accent/20" },
  subtle: { tone: "accent", containerClass: "border-border active:bg-accent/20" },
  destructive: {
    tone: "danger",
    containerClass: "border-dashed border-danger active:bg-danger/20",
  },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Accepts rapid taps, for a step button. */
  isRepeatable?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export const Button = ({
  label,
  onPress,
  variant = "secondary",
  icon,
  isDisabled = false,
  isRepeatable,
  isBusy = false,
  accessibilityLabel = label,
  className = "",
}: Props): ReactElement => {
  const { colors } = useAppTheme();
  const { tone, containerClass } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={`min-h-12 flex-row items-center justify-center gap-1.5 border-2 px-1.5 py-1.5 ${containerClass} ${isDisabled ? "opacity-40" : ""} ${className}`}
    >
      {isBusy && <ActivityIndicator color={colors[tone]} />}
      {icon && !isBusy && <Icon icon={icon} tone={tone} size={18} />}
      <Text variant="heading" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
};
