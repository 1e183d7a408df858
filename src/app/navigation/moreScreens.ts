import { HelpArticleScreen } from "../../screens/more/help-article/HelpArticleScreen";
import { MoreMenuScreen } from "../../screens/more/more-menu/MoreMenuScreen";
import { SettingsScreen } from "../../screens/more/settings/SettingsScreen";
import type { MoreRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const MORE_SCREENS: ScreenTable<MoreRoutes> = {
  MoreMenu: { component: MoreMenuScreen },
  Settings: { component: SettingsScreen },
  HelpArticle: { component: HelpArticleScreen },
};
