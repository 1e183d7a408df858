import Ruler from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../hooks";
import type { Rifle } from "../../validation";
import { EmptyView } from "../empty-view/EmptyView";

type Props = { rifle: Rifle };

/** Replaces a zero or a solution until `rifle` has a sight height. */
export const MissingSightHeightView = ({ rifle }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyView
      icon={Ruler}
      title={t("log.sessionImport.noSightHeight.title")}
      message={t("log.sessionImport.noSightHeight.message", { rifle: rifle.name })}
      action={{
        label: t("log.sessionImport.noSightHeight.action"),
        onPress: () => navigation.navigate("RifleEditor", { rifleId: rifle.id }),
      }}
    />
  );
};
