import type { ComponentType } from "react";

import type { RouteName, ScreenProps } from "../../types";

export type ScreenTable<Routes> = {
  [Name in keyof Routes & RouteName]: {
    component: ComponentType<ScreenProps<Name>>;
    /** For editors and other tasks that the user finishes before changing the tab. */
    hidesTabBar?: boolean;
  };
};
