import { ChronographDestinationScreen } from "../../screens/load-development/chronograph-destination/ChronographDestinationScreen";
import { AboutScreen } from "../../screens/more/about/AboutScreen";
import { BackupScreen } from "../../screens/more/backup/BackupScreen";
import { GuidanceScreen } from "../../screens/more/guidance/GuidanceScreen";
import { HelpArticleScreen } from "../../screens/more/help-article/HelpArticleScreen";
import { MoreMenuScreen } from "../../screens/more/more-menu/MoreMenuScreen";
import { SettingsScreen } from "../../screens/more/settings/SettingsScreen";
import { SupportScreen } from "../../screens/more/support/SupportScreen";
import type { MoreRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const MORE_SCREENS: ScreenTable<MoreRoutes> = {
  MoreMenu: { getComponent: () => MoreMenuScreen },
  Settings: { getComponent: () => SettingsScreen },
  Guidance: { getComponent: () => GuidanceScreen },
  HelpArticle: { getComponent: () => HelpArticleScreen },
  Support: { getComponent: () => SupportScreen },
  About: { getComponent: () => AboutScreen },
  Backup: { getComponent: () => BackupScreen, hidesTabBar: true },
  ChronographDestination: { getComponent: () => ChronographDestinationScreen, hidesTabBar: true },
};
