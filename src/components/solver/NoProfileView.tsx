import { greatest } from "d3-array";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findSelectedZero } from "../../analytics";
import { useAppNavigation, usePreference, useRecord, useRecords } from "../../hooks";
import { isRifleComplete } from "../../validation";
import { Button } from "../button/Button";
import { EmptyView } from "../empty-view/EmptyView";
import { FirstRunUnits } from "../unit-settings/FirstRunUnits";
import { MissingSightHeightView } from "./MissingSightHeightView";
import { UnreadableSelectionView } from "./UnreadableSelectionView";

type Props = {
  /** Replaces the solver's reason for adding a rifle. */
  noRifleMessage?: string;
};

/** Leads to the editor of whatever the solver lacks: a rifle, its sight height, or a load. */
export const NoProfileView = ({ noRifleMessage }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const loads = useRecords("loads");
  const newestRifle = greatest(useRecords("rifles").values(), (rifle) => rifle.createdAt);
  const selectedZero = findSelectedZero(useRecords("zeros"), usePreference("lastZeroId"));
  const selectedRifle = useRecord("rifles", useRecord("loads", selectedZero?.loadId)?.rifleId);
  const rifleListButton = (
    <Button
      variant="subtle"
      label={t("rifles.manage")}
      onPress={() => navigation.navigate("RifleList")}
    />
  );

  if (selectedRifle && !isRifleComplete(selectedRifle)) {
    return (
      <>
        <MissingSightHeightView rifle={selectedRifle} />
        {rifleListButton}
      </>
    );
  }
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
        <Button
          variant="subtle"
          label={t("rifles.file.import.action")}
          onPress={() => navigation.navigate("RifleImport")}
        />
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
      {rifleListButton}
    </>
  );
};
