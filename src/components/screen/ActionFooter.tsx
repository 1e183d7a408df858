import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

type Props = { children: ReactNode };

/** A row of actions that stays above the tab bar, the safe area and the keyboard. */
export const ActionFooter = ({ children }: Props): ReactElement => (
  <KeyboardStickyView offset={{ opened: useBottomTabBarHeight() }}>
    <View className="flex-row items-stretch gap-2 border-t-2 border-border bg-background px-4 py-2.5">
      {children}
    </View>
  </KeyboardStickyView>
);
