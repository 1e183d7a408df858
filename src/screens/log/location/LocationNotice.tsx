import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice, SensorFailureNotice } from "../../../components";
import { type LocationStatus } from "../../../hooks";

type Props = {
  status: LocationStatus;
  /** Selects the wording of what happens without a fix. */
  purpose: "form" | "sorting";
};

/** The progress or failure of a location request. A precise fix needs no notice. */
export const LocationNotice = ({ status, purpose }: Props): ReactElement | null => {
  const { t } = useTranslation();

  if (status === "idle" || status === "located") return null;
  if (status === "pending") return <Notice message={t(`log.location.${purpose}.pending`)} />;
  if (status === "approximate") {
    return <Notice tone="wind" message={t("log.location.approximate")} />;
  }

  const reason = t(`log.location.failures.${status}`);
  return (
    <SensorFailureNotice
      message={t(`log.location.${purpose}.failed`, { reason })}
      isDenied={status === "denied"}
    />
  );
};
