import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Pressable } from "../pressable/Pressable";

const BORDER_CLASSES = {
  border: "border-border",
  accent: "border-accent",
  wind: "border-wind",
  danger: "border-danger",
} as const;

const VARIANT_CLASSES = { box: "border-2 bg-surface p-3", hairline: "border-b py-2" } as const;

type Props = {
  children: ReactNode;
  tone?: keyof typeof BORDER_CLASSES;
  /** `hairline` is for the rows of a secondary list, in a parent without a gap. */
  variant?: "box" | "hairline";
  /** Makes the whole card a button. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Announced by screen readers. */
  isSelected?: boolean;
  className?: string;
};

export const Card = ({
  children,
  tone = "border",
  variant = "box",
  onPress,
  accessibilityLabel,
  isSelected,
  className = "",
}: Props): ReactElement => {
  const cardClass = `${VARIANT_CLASSES[variant]} ${BORDER_CLASSES[tone]} ${className}`;
  if (!onPress) return <View className={cardClass}>{children}</View>;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      className={`${cardClass} active:bg-accent/20`}
    >
      {children}
    </Pressable>
  );
};
