import type { ComponentType } from "react";

import type { RouteName, ScreenProps } from "../../types";

export type ScreenTable<Routes> = {
  [Name in keyof Routes & RouteName]: {
    /** With `inlineRequires`, the module of the screen runs on the first call. */
    getComponent: () => ComponentType<ScreenProps<Name>>;
    /** For editors and other tasks that the user finishes before changing the tab. */
    hidesTabBar?: boolean;
  };
};
