import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type LocationStatus, useServices } from "../../hooks";
import { Button } from "../button/Button";
import { Notice } from "../notice/Notice";

type Props = {
  status: LocationStatus;
  /** Selects the wording of what happens without a fix. */
  purpose: "form" | "sorting";
};

/** The progress or failure of a location request. A precise fix needs no notice. */
export const LocationNotice = ({ status, purpose }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { linking } = useServices();

  if (status === "idle" || status === "located") return null;
  if (status === "pending") return <Notice message={t(`log.location.${purpose}.pending`)} />;
  if (status === "approximate") {
    return <Notice tone="wind" message={t("log.location.approximate")} />;
  }

  const reason = t(`log.location.failures.${status}`);
  return (
    <>
      <Notice tone="wind" message={t(`log.location.${purpose}.failed`, { reason })} />
      {status === "denied" && (
        <Button
          variant="subtle"
          label={t("common.openSettings")}
          onPress={linking.openSystemSettings}
        />
      )}
    </>
  );
};
