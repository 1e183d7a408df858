import { useTranslation } from "react-i18next";

import { useDatabase, useOverlays, useSelectedProfile } from "../../hooks";
import { getSelectedProfile } from "../../services/storage";

/** Call the result after a deletion. It names the selected load if that has changed since the render. */
export const useSelectionChangeToast = (): (() => void) => {
  const { t } = useTranslation();
  const database = useDatabase();
  const { showToast } = useOverlays();
  const previousLoadId = useSelectedProfile()?.load.id;

  return () => {
    const profile = getSelectedProfile(database);
    if (!profile || profile.load.id === previousLoadId) return;
    showToast(t("rifles.selectionChanged", { load: profile.load.name, rifle: profile.rifle.name }));
  };
};
