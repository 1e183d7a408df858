import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getLocalDateTime } from "../../../../analytics";
import { FormSelectField } from "../../../../components";
import { useRecords } from "../../../../hooks";
import { joinSummary } from "../../../../units";
import type { ShootingSession, StringSessionForm } from "../../../../validation";

type Props = { sessions: readonly ShootingSession[] };

/** Offers `sessions`, which are of one day, and a new session. */
export const SessionSelect = ({ sessions }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control } = useFormContext<StringSessionForm>();
  const rifles = useRecords("rifles");
  const options = sessions.map((session) => ({
    value: session.id,
    label: joinSummary([
      format(getLocalDateTime(session), "HH:mm"),
      rifles.get(session.rifleId ?? "")?.name ?? t("log.noRifle"),
    ]),
  }));

  return (
    <FormSelectField
      control={control}
      name="sessionId"
      label={t("log.shotMarker.details.session")}
      hint={t("log.shotMarker.details.sessionHint")}
      options={[...options, { value: "", label: t("log.shotMarker.details.newSession") }]}
    />
  );
};
