import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon, ListRow, Screen } from "../../../components";
import { useAppNavigation } from "../../../hooks";

export const MoreMenuScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen title={t("common.tabs.MoreTab")} helpArticleId="settings">
      <ListRow
        title={t("more.settings.title")}
        detail={t("more.settings.summary")}
        leading={<Icon icon={SlidersHorizontal} size={24} />}
        onPress={() => navigation.navigate("Settings")}
      />
    </Screen>
  );
};
