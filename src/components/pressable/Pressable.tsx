import type { ReactElement } from "react";
// eslint-disable-next-line @typescript-eslint/no-restricted-imports
import { Pressable as NativePressable, type PressableProps } from "react-native";

import { guardPosition, isPositionGuarded } from "./doubleTapGuard";

type Props = Omit<PressableProps, "onPress"> & {
  onPress: () => void;
  /** Accepts rapid taps. For a step button, which saves, opens and removes nothing. */
  isRepeatable?: boolean;
};

/** Acts once for a double tap: after a press, every `Pressable` briefly ignores that position. */
export const Pressable = ({ onPress, isRepeatable = false, ...props }: Props): ReactElement => (
  <NativePressable
    {...props}
    onPress={({ nativeEvent }) => {
      if (isPositionGuarded(nativeEvent)) return;
      if (!isRepeatable) guardPosition(nativeEvent);
      onPress();
    }}
  />
);
