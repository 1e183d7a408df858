import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { type ReactElement, useContext } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, Text } from "../../components";
import type { RouteName } from "../../types";
import { ALL_SCREENS } from "./allScreens";
import { TABS } from "./tabs";

/** While hidden, it still fills the bottom safe area, so no screen handles that inset itself. */
export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const stackRoutes = state.routes[state.index].state?.routes ?? [];
  const isHidden = stackRoutes.some(({ name }) => ALL_SCREENS[name as RouteName].hidesTabBar);

  const selectTab = (index: number): void => {
    const { key, name } = state.routes[index];
    // The stack of the focused tab answers this event by returning to its first screen.
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(name);
  };

  return (
    <View
      className="bg-background"
      style={{ paddingBottom: insets.bottom }}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      {!isHidden && (
        <View role="tablist" className="flex-row border-t-2 border-border">
          {TABS.map(({ name, icon }, index) => {
            const isSelected = index === state.index;
            return (
              <Pressable
                key={name}
                role="tab"
                aria-label={t(`common.tabs.${name}`)}
                aria-selected={isSelected}
                onPress={() => selectTab(index)}
                className="flex-1 items-center gap-0.5 pb-1.5 pt-2 active:bg-accent/20"
              >
                <Icon icon={icon} tone={isSelected ? "accent" : "muted"} size={22} />
                <View className={`px-0.5 ${isSelected ? "bg-accent" : ""}`}>
                  <Text
                    variant="label"
                    tone={isSelected ? "background" : "muted"}
                    maxFontSizeMultiplier={1}
                  >
                    {t(`common.tabs.${name}`)}
                  </Text>
                </View>
              </Pressable>
            );
          })}
        </View>
      )}
    </View>
  );
};
