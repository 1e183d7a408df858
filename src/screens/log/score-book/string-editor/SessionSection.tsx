import type { ReactElement } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getLocalDateTime } from "../../../../analytics";
import { CollapsibleSection, LogTimeField } from "../../../../components";
import { useRecord } from "../../../../hooks";
import { formatDayAndTime, joinSummary } from "../../../../units";
import type { ShootingSession, StringSessionForm } from "../../../../validation";
import { SessionFields } from "../shared/SessionFields";
import { useFormSession } from "./useFormSession";

type Props = { sessions: readonly ShootingSession[] };

export const SessionSection = ({ sessions }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control } = useFormContext<StringSessionForm>();
  const { errors } = useFormState({ control });
  const venueForm = useWatch({ control, name: "venue" });
  const session = useFormSession();
  const rifle = useRecord("rifles", session.rifleId);
  const venue = useRecord("venues", session.id ? session.venueId : venueForm.id);

  return (
    <CollapsibleSection
      title={t("log.scoreBook.editor.session")}
      summary={joinSummary([
        formatDayAndTime(getLocalDateTime(session)),
        !session.id && venueForm.isNew ? venueForm.name : venue?.name,
        rifle?.name,
      ])}
      hasError={errors.venue !== undefined}
    >
      <SessionFields sessions={sessions} dateField={<LogTimeField name="date" />} />
    </CollapsibleSection>
  );
};
