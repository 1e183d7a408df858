import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../hooks";
import { EmptyView } from "../empty-view/EmptyView";
import { Screen } from "./Screen";
import type { ScreenHeaderProps } from "./ScreenHeader";

/** Replaces a screen whose record was deleted while the screen was in a stack. */
export const DeletedRecordScreen = (headerProps: ScreenHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen {...headerProps}>
      <EmptyView
        icon={FileX}
        title={t("common.deletedRecord.title")}
        message={t("common.deletedRecord.message")}
        action={{ label: t("common.deletedRecord.action"), onPress: navigation.goBack }}
      />
    </Screen>
  );
};
