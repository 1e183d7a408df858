import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { type ReactElement, useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsExportOverdue } from "../../hooks";
import { listOpenTasks } from "./listOpenTasks";
import { TabButton } from "./TabButton";
import { TABS } from "./tabs";

/** While hidden, it still fills the bottom safe area, so no screen handles that inset itself. */
export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isExportOverdue = useIsExportOverdue();
  const isHidden = listOpenTasks(state).length > 0;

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
          {TABS.map(({ name, icon }, index) => (
            <TabButton
              key={name}
              icon={icon}
              label={t(`common.tabs.${name}`)}
              badgeLabel={
                name === "MoreTab" && isExportOverdue ? t("backup.lastExport.overdue") : undefined
              }
              isSelected={index === state.index}
              onPress={() => selectTab(index)}
            />
          ))}
        </View>
      )}
    </View>
  );
};
