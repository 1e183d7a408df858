import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findLastZero } from "../../analytics";
import { useAppNavigation, useRecords } from "../../hooks";
import { Button } from "../button/Button";
import { EmptyView } from "../empty-view/EmptyView";

/** Replaces the solution when the selected load, or its last zero, is unreadable. */
export const UnreadableSelectionView = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const zeros = useRecords("zeros");
  const load = [...useRecords("loads").values()].find(
    ({ id }) => !findLastZero(zeros.values(), id),
  );
  const listAction = { label: t("rifles.manage"), onPress: () => navigation.navigate("RifleList") };

  if (!load) {
    return (
      <EmptyView
        icon={FileX}
        title={t("rifles.unreadableLoad.title")}
        message={t("rifles.unreadableLoad.message")}
        action={listAction}
      />
    );
  }
  return (
    <>
      <EmptyView
        icon={FileX}
        title={t("rifles.unreadableZero.title")}
        message={t("rifles.unreadableZero.message", { load: load.name })}
        action={{
          label: t("rifles.unreadableZero.action"),
          onPress: () =>
            navigation.navigate("LoadEditor", { rifleId: load.rifleId, loadId: load.id }),
        }}
      />
      <Button variant="subtle" {...listAction} />
    </>
  );
};
