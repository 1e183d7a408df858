import { greatest } from "d3-array";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation, useRecords } from "../../hooks";
import { Button } from "../button/Button";
import { EmptyView } from "../empty-view/EmptyView";
import { FirstRunUnits } from "../unit-settings/FirstRunUnits";
import { UnreadableSelectionView } from "./UnreadableSelectionView";

type Props = {
  /** Replaces the solver's reason for adding a rifle. */
  noRifleMessage?: string;
};

/** Leads to the editor of whatever the solver lacks: a rifle, or a load with its zero. */
export const NoProfileView = ({ noRifleMessage }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const loads = useRecords("loads");
  const newestRifle = greatest(useRecords("rifles").values(), (rifle) => rifle.createdAt);

  if (loads.size > 0) return <UnreadableSelectionView />;
  if (!newestRifle) {
    return (
      <>
        <EmptyView
          title={t("rifles.noRifle.title")}
          message={noRifleMessage ?? t("rifles.noRifle.message")}
          action={{
            icon: Plus,
            label: t("rifles.addRifle"),
            onPress: () => navigation.navigate("RifleEditor"),
          }}
        />
        <FirstRunUnits />
      </>
    );
  }

  return (
    <>
      <EmptyView
        title={t("rifles.noLoad.title")}
        message={t("rifles.noLoad.message", { rifle: newestRifle.name })}
        action={{
          icon: Plus,
          label: t("rifles.addLoad"),
          onPress: () => navigation.navigate("LoadEditor", { rifleId: newestRifle.id }),
        }}
      />
      <Button
        variant="subtle"
        label={t("rifles.manage")}
        onPress={() => navigation.navigate("RifleList")}
      />
    </>
  );
};
