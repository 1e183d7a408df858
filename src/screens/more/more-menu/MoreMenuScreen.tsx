import BookOpen from "lucide-react-native/icons/book-open";
import DatabaseBackup from "lucide-react-native/icons/database-backup";
import Info from "lucide-react-native/icons/info";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Icon, ListRow, Screen, SectionHeader } from "../../../components";
import {
  useAppNavigation,
  useDisplayUnits,
  useIsExportOverdue,
  usePreference,
} from "../../../hooks";
import { HELP_TOPICS, listHelpArticleIds } from "../../../i18n";
import { joinSummary } from "../../../units";
import { findUnitSystem } from "../../../units/unitSystem";
import { APP_VERSION } from "../appConfig";
import { useLastExportSummary } from "../backup/useLastExportSummary";
import { PrivacyCard } from "./PrivacyCard";

const ARTICLE_COUNT = HELP_TOPICS.flatMap(listHelpArticleIds).length;

export const MoreMenuScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unitSystem = findUnitSystem(useDisplayUnits()) ?? "mixed";
  const theme = usePreference("theme");
  const isAppLockEnabled = usePreference("isAppLockEnabled");
  const lastExportSummary = useLastExportSummary();
  const isExportOverdue = useIsExportOverdue();

  return (
    <Screen title={t("common.tabs.MoreTab")} helpArticleId="moreMenu">
      <PrivacyCard />

      <SectionHeader title={t("more.menu.setup")} />
      <ListRow
        title={t("more.settings.title")}
        detail={joinSummary([
          t(`common.units.systems.${unitSystem}`),
          t(`more.settings.themes.${theme}`),
          isAppLockEnabled && t("more.appLock.enabledSummary"),
        ])}
        leading={<Icon icon={SlidersHorizontal} size={24} />}
        onPress={() => navigation.navigate("Settings")}
      />
      <ListRow
        title={t("backup.title")}
        detail={lastExportSummary}
        badge={isExportOverdue && <Badge tone="wind" label={t("backup.lastExport.overdue")} />}
        leading={<Icon icon={DatabaseBackup} size={24} />}
        onPress={() => navigation.navigate("Backup")}
      />

      <SectionHeader title={t("common.help")} />
      <ListRow
        title={t("more.guidance.title")}
        detail={t("more.menu.guidanceSummary", { count: ARTICLE_COUNT })}
        leading={<Icon icon={BookOpen} size={24} />}
        onPress={() => navigation.navigate("Guidance")}
      />
      <ListRow
        title={t("more.support.title")}
        detail={t("more.menu.supportSummary")}
        leading={<Icon icon={LifeBuoy} size={24} />}
        onPress={() => navigation.navigate("Support")}
      />
      <ListRow
        title={t("more.about.title")}
        detail={t("more.version", { version: APP_VERSION })}
        leading={<Icon icon={Info} size={24} />}
        onPress={() => navigation.navigate("About")}
      />
    </Screen>
  );
};
