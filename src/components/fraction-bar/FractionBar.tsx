import type { ReactElement } from "react";
import { View } from "react-native";

const FILL_CLASSES = { accent: "bg-accent", wind: "bg-wind", muted: "bg-muted" };

type Props = {
  /** The filled part of the width, from 0 to 1. */
  fraction: number;
  tone?: keyof typeof FILL_CLASSES;
  isThin?: boolean;
};

/** Has no accessible value, so the caller states the figure in text. */
export const FractionBar = ({ fraction, tone = "accent", isThin }: Props): ReactElement => (
  <View className={`bg-border/40 ${isThin ? "h-1" : "h-1.5"}`}>
    <View className={`h-full ${FILL_CLASSES[tone]}`} style={{ width: `${fraction * 100}%` }} />
  </View>
);
