import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ComponentType, type ReactElement, type Ref, useMemo } from "react";

import { useAppTheme } from "../../hooks";
import type { RouteName, TabRoutes } from "../../types";
import { ALL_SCREENS } from "./allScreens";
import { TabBar } from "./TabBar";
import { TABS } from "./tabs";
import { useInitialNavigationState } from "./useInitialNavigationState";

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator();

/**
 * No `freezeOnBlur`: a tab that gains and loses the focus within one timer tick would freeze while
 * active, and stay on screen. `useDatabaseValue` already skips the renders of a hidden tab.
 */
const TAB_OPTIONS = { headerShown: false };
/** From iOS 26, a swipe anywhere goes back by default, which competes with the dials and targets. */
const STACK_OPTIONS = { headerShown: false, freezeOnBlur: true, fullScreenGestureEnabled: false };

const TabStack = ({ initialRouteName }: { initialRouteName: RouteName }): ReactElement => (
  <Stack.Navigator initialRouteName={initialRouteName} screenOptions={STACK_OPTIONS}>
    {Object.entries(ALL_SCREENS).map(([name, { getComponent }]) => (
      <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
    ))}
  </Stack.Navigator>
);

type Props = {
  navigationRef: Ref<NavigationContainerRef<TabRoutes>>;
  /** Called when the navigator is ready, and after each change of its state. */
  onChange: () => void;
};

export const AppNavigator = ({ navigationRef, onChange }: Props): ReactElement | null => {
  const { isReady, initialState } = useInitialNavigationState();
  const { colors, colorScheme } = useAppTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === "dark",
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );

  if (!isReady) return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={onChange}
      onStateChange={onChange}
      initialState={initialState}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Tab.Navigator screenOptions={TAB_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name, initialRouteName }) => (
          <Tab.Screen key={name} name={name}>
            {() => <TabStack initialRouteName={initialRouteName} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
};
