import type { NavigationState } from "@react-navigation/native";

import type { RouteName } from "../../types";
import { ALL_SCREENS } from "./allScreens";

/** The routes with `hidesTabBar` in the focused tab. No other tab can hold one. */
export const listOpenTasks = (tabState: NavigationState | undefined): RouteName[] =>
  (tabState?.routes[tabState.index].state?.routes ?? [])
    .map(({ name }) => name as RouteName)
    .filter((name) => ALL_SCREENS[name].hidesTabBar);
