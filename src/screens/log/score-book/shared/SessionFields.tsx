import type { ReactElement, ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getLocalDateTime } from "../../../../analytics";
import { FormSelectField, VenueField } from "../../../../components";
import { useRecords } from "../../../../hooks";
import { formatDayAndTime, joinSummary } from "../../../../units";
import type { ShootingSession, StringSessionForm } from "../../../../validation";
import { RifleFields } from "../../RifleFields";

type Props = { sessions: readonly ShootingSession[]; dateField: ReactNode };

/** Offers `sessions` and a new session, which has its own date, venue and rifle. */
export const SessionFields = ({ sessions, dateField }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control } = useFormContext<StringSessionForm>();
  const sessionId = useWatch({ control, name: "sessionId" });
  const rifles = useRecords("rifles");
  const options = sessions.map((session) => ({
    value: session.id,
    label: joinSummary([
      formatDayAndTime(getLocalDateTime(session)),
      rifles.get(session.rifleId ?? "")?.name,
    ]),
  }));

  return (
    <>
      {sessions.length > 0 && (
        <FormSelectField
          control={control}
          name="sessionId"
          label={t("log.scoreBook.editor.addTo")}
          options={[...options, { value: "", label: t("log.scoreBook.editor.newSession") }]}
        />
      )}
      {sessionId === "" && (
        <>
          {dateField}
          <VenueField />
          <RifleFields />
        </>
      )}
    </>
  );
};
